import { getGrade } from '@/domain/walks/grade';
import { getRoundedWalkingTimeS, getWalkingTimeS } from '@/domain/walks/walkingTime';
import { createWalk } from '@/test/support/routes';

describe('walking time', () => {
  it('is one hour for 4 km', () => {
    expect(getWalkingTimeS({ lengthM: 4000, ascentM: 0 })).toBe(3600);
  });

  it('adds one minute for each 10 m of ascent', () => {
    expect(getWalkingTimeS({ lengthM: 4000, ascentM: 300 })).toBe(3600 + 30 * 60);
  });

  it('rounds to five minutes', () => {
    expect(getRoundedWalkingTimeS({ lengthM: 4200, ascentM: 0 })).toBe(65 * 60);
  });

  it('does not round a very short walk down to nothing', () => {
    expect(getRoundedWalkingTimeS({ lengthM: 100, ascentM: 0 })).toBe(90);
  });
});

describe('getGrade', () => {
  it.each([
    { lengthM: 10_000, ascentM: 0, expectedGrade: 'Easy' },
    { lengthM: 3000, ascentM: 250, expectedGrade: 'Easy' },
    { lengthM: 10_400, ascentM: 0, expectedGrade: 'Moderate' },
    { lengthM: 3000, ascentM: 251, expectedGrade: 'Moderate' },
    { lengthM: 14_000, ascentM: 600, expectedGrade: 'Moderate' },
    { lengthM: 18_400, ascentM: 0, expectedGrade: 'Hard' },
    { lengthM: 8000, ascentM: 601, expectedGrade: 'Hard' },
  ])('grades $lengthM m with $ascentM m of ascent as $expectedGrade', ({ expectedGrade, ...effort }) => {
    expect(getGrade(createWalk(effort))).toBe(expectedGrade);
  });

  it('grades a short walk with over 200 m off path as Moderate', () => {
    expect(getGrade(createWalk({ offPathLengthM: 201 }))).toBe('Moderate');
  });

  it('grades a short walk that rises above 550 m as Moderate', () => {
    expect(getGrade(createWalk({ maxHeightM: 551 }))).toBe('Moderate');
  });
});
