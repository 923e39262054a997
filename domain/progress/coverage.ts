import type { RightOfWay } from '@/domain/park/types';

import type { LineMatch } from './lineMatcher';
import { getUpdatedProgress } from './lineProgress';
import type { Coverage, CoverageTotals, LineProgress } from './types';

/** The share of a right of way at which all of it counts as walked. */
export const RIGHT_OF_WAY_FRACTION = 0.8;

export type LengthsByKind = Record<RightOfWay['kind'], number>;

type WalkedByRowId = ReadonlyMap<string, LineProgress>;

export function isWalked(rightOfWay: RightOfWay, walkedByRowId: WalkedByRowId): boolean {
  return Boolean(walkedByRowId.get(rightOfWay.id)?.firstWalkedAt);
}

export function getCoverage(totalM: LengthsByKind, walked: readonly RightOfWay[]): Coverage {
  const walkedM = sumLengthsByKind(walked);

  return {
    all: createTotals(walkedM.footpath + walkedM.bridleway, totalM.footpath + totalM.bridleway),
    footpath: createTotals(walkedM.footpath, totalM.footpath),
    bridleway: createTotals(walkedM.bridleway, totalM.bridleway),
  };
}

export function sumLengthsByKind(rightsOfWay: readonly RightOfWay[]): LengthsByKind {
  const lengthsM = { footpath: 0, bridleway: 0 };
  for (const { kind, lengthM } of rightsOfWay) lengthsM[kind] += lengthM;

  return lengthsM;
}

function createTotals(walkedLengthM: number, totalLengthM: number): CoverageTotals {
  return { walkedLengthM, totalLengthM, fraction: totalLengthM > 0 ? walkedLengthM / totalLengthM : 0 };
}

/** The length that coverage would gain from a walk with these matches. */
export function getPotentialGainM(matches: readonly LineMatch<RightOfWay>[], walkedByRowId: WalkedByRowId): number {
  const updates = getUpdatedProgress(walkedByRowId, {
    matches: matches.filter(({ line }) => !isWalked(line, walkedByRowId)),
    walkedAtMs: 0,
    requiredFraction: RIGHT_OF_WAY_FRACTION,
  });

  return sumLengthsM(updates.filter(({ progress }) => progress.firstWalkedAt !== null).map(({ line }) => line));
}

/** To one decimal place. It is 100 only when nothing is left to walk. */
export function getCoveragePercent(fraction: number): number {
  return fraction < 1 ? Math.min(99.9, Math.round(fraction * 1000) / 10) : 100;
}

/** "2.4%" */
export function formatCoveragePercent(fraction: number): string {
  return `${getCoveragePercent(fraction).toFixed(1)}%`;
}

export function sumLengthsM(lines: readonly { lengthM: number }[]): number {
  return lines.reduce((sum, { lengthM }) => sum + lengthM, 0);
}
