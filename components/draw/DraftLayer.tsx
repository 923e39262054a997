import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '@/components/map/mapElements';
import { RouteLineLayer } from '@/components/map/RouteLineLayer';
import { MAP_COLORS, RADII, SHADOWS } from '@/constants/theme';
import { endsAtStart, type Draft } from '@/domain/routing/draft';

/** Only the steps that the next few undos would reach are marked: more would hide a zoomed-out line. */
const MAX_STEP_MARK_COUNT = 5;

/** The draft's line, with marks at its start, at its end, and where its latest steps ended. */
export const DraftLayer = memo(function DraftLayer({ draft }: { draft: Draft }) {
  const { line, stepEndIndexes } = draft;
  const { coordinates } = line.geometry;
  const markedIndexes = stepEndIndexes.slice(-1 - MAX_STEP_MARK_COUNT, -1).filter((index) => index > 0);

  return (
    <>
      <RouteLineLayer line={line} />
      {markedIndexes.map((index) => (
        <MapMarker key={index} point={coordinates[index]} isInert>
          <View style={[styles.mark, styles.stepMark]} />
        </MapMarker>
      ))}
      {coordinates.length > 0 && (
        <MapMarker point={coordinates[0]} isInert>
          <View accessible role="img" aria-label="Start of your route" style={[styles.mark, styles.startMark]} />
        </MapMarker>
      )}
      {coordinates.length > 1 && (
        <MapMarker point={coordinates[coordinates.length - 1]} isInert>
          <View
            accessible
            role="img"
            aria-label="End of your route"
            style={[styles.mark, styles.endMark, endsAtStart(draft) && styles.loopEndMark]}
          />
        </MapMarker>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  mark: {
    aspectRatio: 1,
    borderRadius: RADII.pill,
    borderColor: MAP_COLORS.route,
    backgroundColor: MAP_COLORS.casing,
  },
  stepMark: { width: 14, borderWidth: 3 },
  startMark: {
    width: 22,
    borderWidth: 3.5,
    borderColor: MAP_COLORS.casing,
    backgroundColor: MAP_COLORS.success,
    boxShadow: SHADOWS.floating,
  },
  endMark: { width: 22, borderWidth: 5, boxShadow: SHADOWS.floating },
  loopEndMark: { width: 32, backgroundColor: 'transparent' },
});
