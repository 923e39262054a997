import {
  formatBarrierCounts,
  formatCarParkDetails,
  formatEffort,
  formatGradeFormula,
  formatLengthBands,
  formatRouteSummary,
  formatSharedStart,
} from '@/domain/walks/wording';
import { createCarPark, createUserRoute, createWalk } from '@/test/support/routes';

describe('formatRouteSummary', () => {
  it('gives the shape, start, grade and pub', () => {
    const walk = createWalk({ circular: true, startName: 'Castleton', lengthM: 12_900, ascentM: 510, passesPub: true });

    expect(formatRouteSummary(walk, false)).toBe('Circular from Castleton · Moderate · Passes\u00a0a\u00a0pub');
  });

  it('names the start of a reversed linear walk as its destination', () => {
    expect(formatRouteSummary(createWalk({ startName: 'Edale' }), true)).toBe('Linear to Edale · Easy · Reversed');
  });

  it('gives the source of a user route', () => {
    expect(formatRouteSummary(createUserRoute({ source: 'gpx' }), false)).toBe('Linear · Imported · Easy');
  });
});

describe('formatEffort', () => {
  it.each([
    ['metric', '12.9 km · 510 m up · 4 h 05'],
    ['imperial', '8.0 mi · 1,673 ft up · 4 h 05'],
  ] as const)('uses %s units', (units, expectedText) => {
    expect(formatEffort({ lengthM: 12_900, ascentM: 510 }, units)).toBe(expectedText);
  });
});

describe('formatBarrierCounts', () => {
  it('says that the counts are of mapped barriers', () => {
    expect(formatBarrierCounts({ stiles: 1, gates: 12 })).toBe('1 stile · 12 gates mapped');
  });

  it('does not promise a walk without stiles', () => {
    expect(formatBarrierCounts({ stiles: 0, gates: 0 })).toBe('No stiles or gates mapped');
  });
});

describe('formatCarParkDetails', () => {
  it('gives the operator and the distance from the route', () => {
    const carPark = createCarPark(0, 0, { operator: 'NT' });

    expect(formatCarParkDetails({ carPark, distanceM: 120, routeEnd: 'finish' }, 'metric')).toBe(
      'National Trust · 120 m from the finish',
    );
  });

  it('gives no distance for a car park at the start', () => {
    expect(formatCarParkDetails({ carPark: createCarPark(0, 0), distanceM: 20, routeEnd: 'start' }, 'metric')).toBe(
      'At the start',
    );
  });
});

describe('formatGradeFormula', () => {
  it.each([
    ['Easy', 'Up to 2 h 30 and 250 m of ascent, below 550 m, with at most 200 m off path.'],
    [
      'Moderate',
      'Up to 4 h 30 and 600 m of ascent. An easy walk is up to 2 h 30 and 250 m of ascent, below 550 m, with at most 200 m off path.',
    ],
    ['Hard', 'More than a moderate walk, which is up to 4 h 30 and 600 m of ascent.'],
  ] as const)('states the limits of the %s grade', (grade, expectedText) => {
    expect(formatGradeFormula(grade, 'metric')).toBe(expectedText);
  });
});

describe('formatLengthBands', () => {
  it('uses round figures in miles', () => {
    expect(Object.values(formatLengthBands('imperial'))).toEqual(['Any', 'Under 5 mi', '5–10 mi', 'Over 10 mi']);
  });
});

describe('formatSharedStart', () => {
  it('takes the name of the start from a bundled walk', () => {
    expect(formatSharedStart([createUserRoute(), createWalk({ startName: 'Hope' })])).toBe('2 walks from Hope');
  });

  it('needs no name for a start of user routes alone', () => {
    expect(formatSharedStart([createUserRoute(), createUserRoute()])).toBe('2 walks from here');
  });
});
