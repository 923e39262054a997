import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, tone = 'accent', size = 40, style }: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] };

  return (
    <View style={[styles.tile, shape, style]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
