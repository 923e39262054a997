import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { MAP_COLORS, RADII, SHADOWS } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';
import { useCompass } from '@/hooks/useCompass';

import type { MapController } from './mapController';
import { MapMarker } from './mapElements';

/** The user's position, with an arrow that shows which way the phone points. */
export function UserPositionMarker({ controller }: { controller: MapController }) {
  const point = useAppStore('position', (state) => state.fix?.point);
  useCompass();

  if (!point) return null;

  return (
    <MapMarker point={point} isInert>
      <View accessible role="img" aria-label="Your position" style={styles.marker}>
        <View style={styles.halo} />
        <View style={styles.dot}>
          <CompassArrow controller={controller} />
        </View>
      </View>
    </MapMarker>
  );
}

function CompassArrow({ controller }: { controller: MapController }) {
  const headingDeg = useAppStore('compass', (state) => state.headingDeg);
  const cameraHeadingDeg = useStore(controller.viewport, ({ camera }) => Math.round(camera.headingDeg));

  if (headingDeg === null) return null;

  return (
    <View style={{ transform: [{ rotate: `${headingDeg - cameraHeadingDeg}deg` }] }}>
      <Svg width={18} height={18} viewBox="0 0 18 18">
        <Path d="M9 2 14 14.5 9 11.8 4 14.5Z" fill={MAP_COLORS.casing} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    backgroundColor: MAP_COLORS.location,
    opacity: 0.16,
  },
  dot: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: MAP_COLORS.casing,
    backgroundColor: MAP_COLORS.location,
    boxShadow: SHADOWS.floating,
  },
});
