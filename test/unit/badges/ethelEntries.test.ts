import { ETHELS } from '@/data/ethels';
import { listAscents } from '@/domain/badges/ascentHistory';
import { createEthelEntries } from '@/domain/badges/ethelEntries';
import { searchEthels } from '@/domain/badges/ethelSearch';
import { sortEthels } from '@/domain/badges/ethelSorting';
import { findApproachedEthel, findNearestToClimb } from '@/domain/badges/nearestEthel';
import type { EthelEntry } from '@/domain/badges/types';
import { offsetCoordinate } from '@/domain/geo/spherical';
import type { EarnedBadge } from '@/domain/progress/types';
import { createEthelEntry, getEthel } from '@/test/support/ethels';

const MAM_TOR = getEthel('Mam Tor');

function getNames(entries: EthelEntry[]): string[] {
  return entries.map(({ summit }) => summit.name);
}

describe('createEthelEntries', () => {
  const loggedAscents = ['2019-06-01', '2004-08-30'].map((date) => ({ summitId: MAM_TOR.id, date }));

  it('dates a logged Ethel by its earliest ascent', () => {
    expect(createEthelEntries([MAM_TOR], {}, loggedAscents)).toEqual([
      createEthelEntry('Mam Tor', 'logged', '2004-08-30'),
    ]);
  });

  it('keeps the date of an earned badge when an earlier ascent is logged', () => {
    const earnedAt = '2026-06-06T09:00:00.000Z';
    const badge: EarnedBadge = { id: 'badge-1', kind: 'ethel', refId: MAM_TOR.id, earnedAt, sourceWorkoutId: null };

    const entries = createEthelEntries([MAM_TOR], { [MAM_TOR.id]: badge }, loggedAscents);

    expect(entries).toEqual([createEthelEntry('Mam Tor', 'earned', earnedAt)]);
  });
});

describe('sortEthels', () => {
  const entries = [
    createEthelEntry('Gun'),
    createEthelEntry('Lose Hill', 'earned', '2025-01-01T10:00:00.000Z'),
    createEthelEntry('Kinder Scout'),
    createEthelEntry('Shining Tor', 'earned', '2026-01-01T10:00:00.000Z'),
  ];

  it.each([
    ['nearest', ['Lose Hill', 'Kinder Scout', 'Shining Tor', 'Gun']],
    ['height', ['Kinder Scout', 'Shining Tor', 'Lose Hill', 'Gun']],
    ['name', ['Gun', 'Kinder Scout', 'Lose Hill', 'Shining Tor']],
    ['date', ['Shining Tor', 'Lose Hill', 'Kinder Scout', 'Gun']],
  ] as const)('sorts by %s', (order, expectedNames) => {
    expect(getNames(sortEthels(entries, order, MAM_TOR.point))).toEqual(expectedNames);
  });
});

describe('searchEthels', () => {
  const entries = createEthelEntries(ETHELS, {}, []);

  it.each([
    ['the start of any word', 'clou', ['Hen Cloud', 'The Cloud', 'Thorpe Cloud']],
    ['a name in any case and spacing', '  MAM  tor ', ['Mam Tor']],
    ['a name without its apostrophe', 'lords', ["Lord's Seat"]],
    ['an alternative name', 'rushup', ["Lord's Seat"]],
    ['a region', 'eastern', ['High Neb', 'White Path Moss', 'Stanedge Pole', 'Higger Tor', 'Beeley Moor']],
    ['nothing in the middle of a word', 'inder', []],
  ])('matches %s', (_description, query, expectedNames) => {
    expect(getNames(searchEthels(entries, query))).toEqual(expectedNames);
  });

  it('keeps every entry for an empty query', () => {
    expect(searchEthels(entries, '')).toHaveLength(95);
  });
});

describe('findNearestToClimb', () => {
  it.each(['earned', 'logged'] as const)('skips an Ethel that is %s', (status) => {
    const entries = [createEthelEntry('Gun'), createEthelEntry('Mam Tor', status), createEthelEntry('Lose Hill')];

    expect(findNearestToClimb(entries, MAM_TOR.point)?.summit.name).toBe('Lose Hill');
  });

  it('skips an Ethel that is reported private', () => {
    expect(findNearestToClimb([createEthelEntry('Slitherstone Hill')], MAM_TOR.point)).toBeNull();
  });
});

describe('findApproachedEthel', () => {
  it.each([
    ['finds an unclimbed Ethel at 299 m', createEthelEntry('Mam Tor'), 299, true],
    ['ignores an unclimbed Ethel at 301 m', createEthelEntry('Mam Tor'), 301, false],
    ['finds a logged Ethel', createEthelEntry('Mam Tor', 'logged'), 100, true],
    ['ignores an earned Ethel', createEthelEntry('Mam Tor', 'earned'), 100, false],
    ['ignores an Ethel that is reported private', createEthelEntry('Fin Cop'), 100, false],
  ])('%s', (_description, entry, distanceM, isExpected) => {
    const position = offsetCoordinate(entry.summit.point, distanceM, 90);

    expect(findApproachedEthel([entry], position) !== null).toBe(isExpected);
  });
});

describe('listAscents', () => {
  it('merges recorded and logged ascents, newest first', () => {
    const recordedAscent = { workoutId: 'workout-1', climbedAt: '2020-05-05T09:00:00.000Z', sourceName: 'Strava' };
    const loggedAscents = ['2019-06-01', '2021-06-01'].map((date) => ({ summitId: '1', date }));

    const dates = listAscents('1', [recordedAscent], loggedAscents).map(({ climbedAt }) => climbedAt);

    expect(dates).toEqual(['2021-06-01', '2020-05-05T09:00:00.000Z', '2019-06-01']);
  });

  it('omits the logged ascents of other summits', () => {
    expect(listAscents('1', [], [{ summitId: '2', date: '2019-06-01' }])).toEqual([]);
  });
});
