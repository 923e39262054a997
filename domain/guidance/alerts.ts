import type { UnitSystem } from '@/domain/format/units';

import type { GuidanceState } from './guidance';
import type { Instruction } from './instruction';
import { findJumpWording, getInstructionWording, type Wording } from './instructionWording';

/** The events that must reach a walker whose phone is in a pocket. */
export type AlertKind = 'departure' | 'signalLoss' | 'wrongWay' | 'jump';

const INSTRUCTION_ALERTS: Partial<Record<Instruction['kind'], AlertKind>> = {
  offRoute: 'departure',
  notJoined: 'departure',
  weakSignal: 'signalLoss',
  wrongWay: 'wrongWay',
};

/** The most urgent event that began between two states of one walk and has not ended. */
export function findNewAlert(previous: GuidanceState, current: GuidanceState): AlertKind | null {
  if (current.state === 'offRoute' && current.departureCount > previous.departureCount) return 'departure';
  if (current.isSignalWeak && !previous.isSignalWeak) return 'signalLoss';
  if (current.match?.direction.isWrongWay && !previous.match?.direction.isWrongWay) return 'wrongWay';

  const jump = current.match?.lastJump;
  return jump && !jump.isExplained && jump !== previous.match?.lastJump ? 'jump' : null;
}

/** The alert whose cause instruction describes. */
export function findActiveAlert(instruction: Instruction): AlertKind | null {
  if (instruction.kind === 'turn' && instruction.jumpM !== null) return 'jump';

  return INSTRUCTION_ALERTS[instruction.kind] ?? null;
}

export function getAlertWording(kind: AlertKind, instruction: Instruction, units: UnitSystem): Wording {
  if (kind === 'signalLoss') return getInstructionWording({ kind: 'weakSignal' }, units);

  return findJumpWording(instruction, units) ?? getInstructionWording(instruction, units);
}
