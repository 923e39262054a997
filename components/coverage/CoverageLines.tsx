import { useMemo } from 'react';

import { MapLine } from '@/components/map/mapElements';
import { SELECTED_PATH_HALO } from '@/constants/badgeColors';
import { MAP_COLORS } from '@/constants/theme';
import type { RightOfWay } from '@/domain/park/types';
import { createNetworkShape, getWalkedParts, RIGHTS_OF_WAY_SHAPE_PATH } from '@/domain/progress/coverageMap';
import type { LineProgress } from '@/domain/progress/types';
import { useServices } from '@/hooks/useAppStore';
import type { ZoomScaled } from '@/services/mapRenderer';

export const UNWALKED_DASHES: [number, number] = [3, 1.2];

const UNWALKED_WIDTH_PT: ZoomScaled = [
  [8, 0.6],
  [11, 1],
  [15, 2.4],
];
/** Covers the tiles' own dashes, which would show through the gaps. At low zooms it would cut through place names. */
const UNWALKED_CASING_WIDTH_PT: ZoomScaled = [
  [11, 0],
  [12, 3],
  [15, 6],
];
const WALKED_WIDTH_PT: ZoomScaled = [
  [8, 1.8],
  [11, 3],
  [15, 5.5],
];
const WALKED_CASING_WIDTH_PT: ZoomScaled = [
  [8, 2.6],
  [11, 5],
  [15, 9],
];
const SELECTED_WIDTH_PT = 5;
const SELECTED_HALO_WIDTH_PT = 20;

/** The map reads the whole network from its file once. Only the walked lines are sent to it, and they cover the dashes. */
export function CoverageLines({ walkedRightsOfWay }: { walkedRightsOfWay: readonly RightOfWay[] }) {
  const { parkData } = useServices();
  const walkedShape = useMemo(
    () => createNetworkShape(walkedRightsOfWay.map(({ geometry }) => geometry)),
    [walkedRightsOfWay],
  );

  return (
    <>
      <MapLine
        id="rights-of-way"
        shape={parkData.getUri(RIGHTS_OF_WAY_SHAPE_PATH)}
        level="route"
        color={MAP_COLORS.muted}
        opacity={0.8}
        widthPt={UNWALKED_WIDTH_PT}
        casingWidthPt={UNWALKED_CASING_WIDTH_PT}
        dashPattern={UNWALKED_DASHES}
      />
      <MapLine
        id="walked"
        shape={walkedShape}
        level="overlay"
        color={MAP_COLORS.route}
        widthPt={WALKED_WIDTH_PT}
        casingWidthPt={WALKED_CASING_WIDTH_PT}
      />
    </>
  );
}

/** Highlights one right of way, with the parts of it that are done. */
export function SelectedPathLines({ rightOfWay, progress }: { rightOfWay: RightOfWay; progress?: LineProgress }) {
  const walkedShape = useMemo(() => createNetworkShape(getWalkedParts(rightOfWay, progress)), [rightOfWay, progress]);

  return (
    <>
      <MapLine
        id="selected-halo"
        shape={rightOfWay.geometry}
        level="network"
        color={SELECTED_PATH_HALO}
        opacity={0.8}
        widthPt={SELECTED_HALO_WIDTH_PT}
      />
      <MapLine
        id="selected"
        shape={rightOfWay.geometry}
        level="overlay"
        color={MAP_COLORS.route}
        widthPt={SELECTED_WIDTH_PT / 2}
        dashPattern={UNWALKED_DASHES}
      />
      <MapLine
        id="selected-walked"
        shape={walkedShape}
        level="overlay"
        color={MAP_COLORS.route}
        widthPt={SELECTED_WIDTH_PT}
      />
    </>
  );
}
