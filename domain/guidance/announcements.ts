import type { UnitSystem } from '@/domain/format/units';

import type { Instruction } from './instruction';
import { findJumpWording, getInstructionWording } from './instructionWording';
import { AT_TURN_DISTANCE_M } from './upcomingTurns';

/** A turn is announced when it becomes the next one, and again on coming within each of these distances. */
const ANNOUNCEMENT_DISTANCES_M = [200, 50, AT_TURN_DISTANCE_M];

/** Whether a screen reader should speak instruction, given the last one that it spoke. */
export function shouldAnnounce(instruction: Instruction, announced: Instruction | null): boolean {
  if (instruction.kind !== 'turn' || announced?.kind !== 'turn') return instruction.kind !== announced?.kind;

  const { turn, jumpM } = instruction;
  const hasPassedThreshold = ANNOUNCEMENT_DISTANCES_M.some(
    (thresholdM) => turn.distanceM < thresholdM && announced.turn.distanceM >= thresholdM,
  );

  return (
    hasPassedThreshold || turn.turnIndex !== announced.turn.turnIndex || (jumpM !== null && jumpM !== announced.jumpM)
  );
}

export function formatAnnouncement(instruction: Instruction, units: UnitSystem): string {
  const { title, body } = getInstructionWording(instruction, units);
  if (instruction.kind !== 'turn') return `${title}. ${body}`;

  const turnText = instruction.turn.distanceM < AT_TURN_DISTANCE_M ? `${title}: ${body}` : `In ${title}: ${body}`;
  const jump = findJumpWording(instruction, units);

  return jump ? `${jump.title}. ${turnText}` : turnText;
}
