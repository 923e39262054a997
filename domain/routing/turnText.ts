import type { Feature } from '@/domain/park/types';
import type { TurnDirection } from '@/domain/walks/types';

import type { PathWay } from './pathGraph';
import type { WayKind } from './ways';

export const TURN_BACK_TEXT = 'Turn back';

const DIRECTION_TEXTS: Record<TurnDirection, string> = {
  left: 'Turn left',
  right: 'Turn right',
  straight: 'Go straight on',
  'bear left': 'Bear left',
  'bear right': 'Bear right',
};

const WAY_NOUNS: Record<WayKind, string> = {
  path: 'path',
  bridleway: 'bridleway',
  track: 'track',
  service: 'lane',
  street: 'road',
  lane: 'lane',
  bRoad: 'road',
  aRoad: 'main road',
};

const ROAD_NUMBER_PATTERN = /^[AB]\d+$/;

interface TurnDescription {
  direction: TurnDirection;
  /** The side of the second turn of a staggered junction. */
  secondSide: 'left' | 'right' | null;
  spotName: string | null;
  feature: Feature | null;
  /** Null where the line follows no mapped way. */
  arrivalWay: PathWay | null;
  departureWay: PathWay | null;
  isLeavingPaths: boolean;
}

export function getTurnText(turn: TurnDescription): string {
  const landmark = getLandmarkText(turn);

  return [
    DIRECTION_TEXTS[turn.direction],
    landmark ? ` at ${landmark}` : '',
    turn.secondSide ? `, then ${turn.secondSide}` : '',
    getDepartureText(turn, landmark !== null),
  ].join('');
}

function getLandmarkText({ spotName, feature }: TurnDescription): string | null {
  if (spotName) return spotName;
  if (!feature) return null;

  return feature.kind === 'pub' && feature.name ? feature.name : `the ${feature.kind}`;
}

function getDepartureText(turn: TurnDescription, hasLandmark: boolean): string {
  const { arrivalWay, departureWay } = turn;
  if (!departureWay) return turn.isLeavingPaths ? ' and leave the path' : '';

  const { name, kind } = departureWay;
  const nameText = name && ROAD_NUMBER_PATTERN.test(name) ? `the ${name}` : name;
  if (name && name !== arrivalWay?.name && name !== turn.spotName) return ` onto ${nameText}`;

  // A landmark identifies the junction, and the banner has room for little more.
  if (hasLandmark) return '';
  if (name) return ` to stay on ${nameText}`;

  return arrivalWay && WAY_NOUNS[arrivalWay.kind] === WAY_NOUNS[kind] ? '' : ` onto the ${WAY_NOUNS[kind]}`;
}
