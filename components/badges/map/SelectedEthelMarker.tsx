import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/mapElements';
import { MAP_COLORS, RADII, SHADOWS } from '@/constants/theme';
import type { EthelEntry } from '@/domain/badges/types';

import { EthelSymbol } from './EthelSymbol';

/** A second, larger marker over the selected one. It mounts last, so no neighbour covers it. */
export function SelectedEthelMarker({ entry: { summit, status } }: { entry: EthelEntry }) {
  return (
    <MapMarker point={summit.point} isInert>
      <View aria-hidden style={styles.ring}>
        <EthelSymbol summit={summit} status={status} size={48} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 2,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: MAP_COLORS.route,
    backgroundColor: MAP_COLORS.casing,
    boxShadow: SHADOWS.floating,
  },
});
