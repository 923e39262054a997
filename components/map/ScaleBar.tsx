import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { MAP_COLORS } from '@/constants/theme';
import { findScaleStep } from '@/domain/format/scale';
import { getMetresPerPoint } from '@/domain/geo/camera';
import { useUnits } from '@/hooks/useUnits';

import type { MapController } from './mapController';
import { mapFooterStyles } from './mapFooterStyles';

const MAX_WIDTH_PT = 72;

export function ScaleBar({ viewport }: Pick<MapController, 'viewport'>) {
  const units = useUnits();
  const { label, widthPt } = useStore(
    viewport,
    useShallow(({ camera }) => {
      const metresPerPoint = getMetresPerPoint(camera);
      const step = findScaleStep(MAX_WIDTH_PT * metresPerPoint, units);

      return { label: step.label, widthPt: Math.round(step.lengthM / metresPerPoint) };
    }),
  );

  return (
    <View aria-hidden style={[mapFooterStyles.plate, styles.plate]}>
      <Text allowFontScaling={false} style={mapFooterStyles.text}>
        {label}
      </Text>
      <View style={[styles.bar, { width: widthPt }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', paddingTop: 1, paddingBottom: 3, pointerEvents: 'none' },
  bar: { height: 3, marginTop: -1, borderWidth: 1, borderTopWidth: 0, borderColor: MAP_COLORS.text },
});
