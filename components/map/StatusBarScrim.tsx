import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

/** Fades the map under the status bar, so that the clock does not compete with place names. */
export function StatusBarScrim() {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View style={[styles.scrim, { height: top * 1.4 }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0.85} />
            <Stop offset={0.45} stopColor={background} stopOpacity={0.6} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
