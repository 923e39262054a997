import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/mapElements';
import { MAP_COLORS, RADII, SHADOWS } from '@/constants/theme';
import { getCoordinateAtDistance, measureLine } from '@/domain/geo/line';
import type { LineString } from '@/domain/geo/types';

/** The elevation profile's cursor, as a dot on the route. */
export function CursorMarker({ geometry, fraction }: { geometry: LineString; fraction: number }) {
  const line = useMemo(() => measureLine(geometry.coordinates), [geometry]);

  return (
    <MapMarker point={getCoordinateAtDistance(line, fraction * line.lengthM)} isInert>
      <View accessible role="img" aria-label="Point on the elevation profile" style={styles.dot} />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: MAP_COLORS.casing,
    backgroundColor: MAP_COLORS.text,
    boxShadow: SHADOWS.floating,
  },
});
