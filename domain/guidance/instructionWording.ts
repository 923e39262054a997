import { formatCompassPoint } from '@/domain/format/text';
import { formatDistance, formatLength, type UnitSystem } from '@/domain/format/units';

import type { Instruction, WayBack } from './instruction';
import { AT_TURN_DISTANCE_M } from './upcomingTurns';

export interface Wording {
  title: string;
  body: string;
}

const FIXED_WORDING = {
  locating: { title: 'Finding your position', body: 'This is quickest under open sky' },
  weakSignal: { title: 'Weak GPS signal', body: 'No guidance until it returns' },
  paused: { title: 'Paused', body: 'No recording and no warnings' },
  wrongWay: { title: 'Wrong way', body: 'Turn round to follow the route' },
  joinedAtFinish: { title: 'This is the finish', body: 'The route starts at its other end' },
  arrived: { title: 'You’ve arrived', body: 'End the walk to save it' },
  ended: { title: 'Walk ended', body: 'Saving your walk' },
};

export function getInstructionWording(instruction: Instruction, units: UnitSystem): Wording {
  switch (instruction.kind) {
    case 'turn':
      return { title: formatTurnDistance(instruction.turn.distanceM, units), body: instruction.turn.text };
    case 'offRoute':
    case 'notJoined':
      return {
        title: instruction.kind === 'offRoute' ? 'Off route' : 'Not on the route yet',
        body: formatWayBack(instruction.wayBack, instruction.isSignalWeak, units),
      };
    default:
      return FIXED_WORDING[instruction.kind];
  }
}

export function formatTurnDistance(distanceM: number, units: UnitSystem): string {
  return distanceM < AT_TURN_DISTANCE_M ? 'Now' : formatDistance(distanceM, units);
}

export function formatDistanceRemaining(distanceM: number, units: UnitSystem): string {
  return `${formatLength(distanceM, units)} to go`;
}

function formatWayBack({ distanceM, bearingDeg }: WayBack, isSignalWeak: boolean, units: UnitSystem): string {
  const offset = `${formatDistance(distanceM, units)} to the ${formatCompassPoint(bearingDeg)}`;

  return isSignalWeak ? `${FIXED_WORDING.weakSignal.title}. The route was ${offset}` : `The route is ${offset}`;
}

/** null unless progress has jumped recently. */
export function findJumpWording(instruction: Instruction, units: UnitSystem): Wording | null {
  if (instruction.kind !== 'turn' || instruction.jumpM === null) return null;

  const distance = formatDistance(Math.abs(instruction.jumpM), units);

  return instruction.jumpM > 0
    ? { title: `Skipped ${distance} of the route`, body: 'You’re on a later part of it. Check the map.' }
    : { title: `Moved ${distance} back along the route`, body: 'You’re on an earlier part of it. Check the map.' };
}
