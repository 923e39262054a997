import { ETHELS } from '@/data/ethels';
import {
  describeAccess,
  describeClosestApproach,
  describeCompletion,
  describeTrigPillar,
  formatHeightRank,
} from '@/domain/badges/ethelWording';
import { formatWholePercent } from '@/domain/progress/wording';
import { createEthelEntry, getEthel } from '@/test/support/ethels';

describe('formatHeightRank', () => {
  it.each([
    ['Kinder Scout', 'Highest'],
    ['Bleaklow Head', '2nd highest'],
    ['Higher Shelf Stones', '3rd highest'],
    ["Lord's Seat", 'Joint 9th highest'],
    ['Whetstone Ridge', '11th highest'],
    ['Cats Tor', '21st highest'],
    ['Harthill Moor', '95th highest'],
  ])('ranks %s as "%s"', (name, expected) => {
    expect(formatHeightRank(getEthel(name), ETHELS)).toBe(expected);
  });
});

describe('describeTrigPillar', () => {
  it('gives the distance of a pillar outside the summit circle', () => {
    expect(describeTrigPillar(getEthel('Black Edge'), 'metric')?.message).toContain('150 m from the top');
  });

  it.each([30, undefined])('is null when trigPillarDistanceM is %s', (trigPillarDistanceM) => {
    expect(describeTrigPillar({ ...getEthel('Mam Tor'), trigPillarDistanceM }, 'metric')).toBeNull();
  });
});

describe('describeAccess', () => {
  it('says that the report is unofficial for all 14 tops reported private', () => {
    expect(ETHELS.filter((summit) => describeAccess(summit).message.includes('not an official record'))).toHaveLength(
      14,
    );
  });

  it('prefers the summit’s own note', () => {
    expect(describeAccess(getEthel('Wolfscote Hill')).message).toContain('October 2022');
  });
});

describe('describeClosestApproach', () => {
  it('never rounds a miss down to the radius that earns the badge', () => {
    const approach = { distanceM: 30.2, walkedAt: '2026-06-06T09:00:00.000Z', sourceName: 'Strava' };

    expect(describeClosestApproach(approach, 'metric').title).toBe('Closest so far: 31 m from the top');
  });
});

describe('describeCompletion', () => {
  it('names the first and last Ethels by date', () => {
    const entries = [
      createEthelEntry('Gun', 'earned', '2025-03-01T10:00:00.000Z'),
      createEthelEntry('Win Hill', 'earned', '2026-03-01T10:00:00.000Z'),
      createEthelEntry('Mam Tor', 'earned', '2024-03-01T10:00:00.000Z'),
    ];

    expect(describeCompletion(entries).message).toBe('From Mam Tor on 1 Mar 2024\nto Win Hill on 1 Mar 2026.');
  });
});

describe('formatWholePercent', () => {
  it.each([
    [0.899, '89%'],
    [0.29, '29%'],
    [1, '100%'],
  ])('formats %d as %s', (fraction, expected) => {
    expect(formatWholePercent(fraction)).toBe(expected);
  });
});
