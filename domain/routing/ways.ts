/** 'service' is a drive or an access road, 'street' a residential road, and 'lane' any other minor road. */
export const WAY_KINDS = ['path', 'bridleway', 'track', 'service', 'street', 'lane', 'bRoad', 'aRoad'] as const;

export type WayKind = (typeof WAY_KINDS)[number];

/** The cost of a metre of each kind of way, relative to a metre of right of way. */
const DRAWING_COST_FACTORS: Record<WayKind, number> = {
  path: 1.2,
  bridleway: 1.2,
  track: 1.3,
  street: 1.5,
  lane: 1.6,
  service: 1.7,
  bRoad: 2.5,
  aRoad: 3.5,
};

export const MAX_DRAWING_COST_FACTOR = Math.max(...Object.values(DRAWING_COST_FACTORS));

export function getDrawingCostFactor(kind: WayKind, isRightOfWay: boolean): number {
  const isMainRoad = kind === 'aRoad' || kind === 'bRoad';

  return isRightOfWay && !isMainRoad ? 1 : DRAWING_COST_FACTORS[kind];
}
