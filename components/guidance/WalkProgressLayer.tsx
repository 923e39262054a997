import { memo, useMemo } from 'react';

import { MapLine } from '@/components/map/mapElements';
import { ROUTE_CASING_WIDTH_PT, ROUTE_WIDTH_PT, RouteLineLayer } from '@/components/map/RouteLineLayer';
import { MAP_COLORS } from '@/constants/theme';
import { sliceWalkLine, type WalkLine } from '@/domain/guidance/walkLine';
import { useCompletedM } from '@/hooks/useActiveWalk';

const PROGRESS_STEP_M = 20;
/** Only the section that holds the walker is sent to the renderer at each step, however long the route is. */
const SECTION_LENGTH_M = 1000;

/** The route, paler where it has been walked. What remains is drawn last, so a path to be walked again stays dark. */
export function WalkProgressLayer({ walkLine }: { walkLine: WalkLine }) {
  const completedM = useCompletedM(PROGRESS_STEP_M);
  const sectionStartM = Math.floor(completedM / SECTION_LENGTH_M) * SECTION_LENGTH_M;
  const sectionEndM = sectionStartM + SECTION_LENGTH_M;

  return (
    <>
      <WalkedPart id="walked" walkLine={walkLine} startM={0} endM={sectionStartM} />
      <WalkedPart id="walked-section" walkLine={walkLine} startM={sectionStartM} endM={completedM} />
      <RemainingPart id="remaining" walkLine={walkLine} startM={sectionEndM} endM={Infinity} />
      <RemainingPart id="remaining-section" walkLine={walkLine} startM={completedM} endM={sectionEndM} />
    </>
  );
}

interface PartProps {
  id: string;
  walkLine: WalkLine;
  startM: number;
  endM: number;
}

const WalkedPart = memo(function WalkedPart({ id, walkLine, startM, endM }: PartProps) {
  const { geometry } = useMemo(() => sliceWalkLine(walkLine, startM, endM), [walkLine, startM, endM]);

  return (
    <MapLine
      id={id}
      shape={geometry}
      level="route"
      color={MAP_COLORS.routeWalked}
      widthPt={ROUTE_WIDTH_PT}
      casingWidthPt={ROUTE_CASING_WIDTH_PT}
    />
  );
});

function RemainingPart({ id, walkLine, startM, endM }: PartProps) {
  const line = useMemo(() => sliceWalkLine(walkLine, startM, endM), [walkLine, startM, endM]);

  return <RouteLineLayer id={id} line={line} />;
}
