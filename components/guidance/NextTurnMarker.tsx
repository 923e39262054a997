import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/mapElements';
import { MAP_COLORS, RADII, SHADOWS } from '@/constants/theme';
import { useActiveWalk } from '@/hooks/useActiveWalk';

/** Marks the junction that the banner is counting down to, beneath the markers in children. */
export function NextTurnMarker({ children }: { children: ReactNode }) {
  const point = useActiveWalk(({ route, instruction }) => {
    const turnIndex = instruction.kind === 'turn' ? instruction.turn.turnIndex : null;
    const turn = turnIndex === null ? undefined : route.turns.at(turnIndex);

    return turn && route.geometry.coordinates[turn.index];
  });

  return (
    <>
      {point && (
        <MapMarker point={point} isInert>
          <View style={styles.dot} />
        </MapMarker>
      )}
      {/* Markers stack in mount order, so the key remounts children above the dot. */}
      <Fragment key={point ? 'turn' : 'no-turn'}>{children}</Fragment>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADII.pill,
    borderWidth: 3.5,
    borderColor: MAP_COLORS.route,
    backgroundColor: MAP_COLORS.casing,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
});
