import { measureLine } from '@/domain/geo/line';
import { projectLatitude } from '@/domain/geo/planar';
import { createHeightProfile, getAscentM, getProfileHeightM, type HeightProfile } from '@/domain/walks/elevation';
import { createHeightGrid, flagStructure } from '@/domain/walks/heightGrid';
import { createOutlinePath, createProfileScale, getGridlineHeightsM } from '@/domain/walks/profileChart';
import { createPoint, createPoints } from '@/test/support/coordinates';

/** Rises by 1 m in every 20 m northwards. */
const SLOPE_GRID = createHeightGrid(([, latitude]) => projectLatitude(latitude) / 20, 5000);

function createSlopeProfile(...offsetsM: [eastM: number, northM: number][]): HeightProfile {
  return createHeightProfile(measureLine(createPoints(...offsetsM)), SLOPE_GRID);
}

function createProfile(heightsM: number[]): HeightProfile {
  return { lengthM: 1000, heightsM, minHeightM: Math.min(...heightsM), maxHeightM: Math.max(...heightsM) };
}

describe('createHeightProfile', () => {
  it('samples between the vertices of a long segment', () => {
    const profile = createSlopeProfile([0, 0], [0, 2000]);

    expect(getProfileHeightM(profile, 1000) - profile.minHeightM).toBeCloseTo(50, 0);
  });

  it('gives a line of no length a level profile', () => {
    const profile = createSlopeProfile([0, 0], [0, 0]);

    expect(profile.heightsM).toEqual([profile.minHeightM, profile.minHeightM]);
  });
});

describe('a ridge with a tunnel through it', () => {
  const ridgeY = projectLatitude(createPoint(0, 0)[1]);
  // 100 m above the plain, and 1.2 km wide.
  const grid = createHeightGrid(
    ([, latitude]) => (Math.abs(projectLatitude(latitude) - ridgeY) < 600 ? 300 : 200),
    250,
  );
  flagStructure(grid, createPoints([0, -1000], [0, 1000]));

  function getCrossingAscentM(eastM: number): number {
    return getAscentM(createHeightProfile(measureLine(createPoints([eastM, -2000], [eastM, 2000])), grid));
  }

  it('adds no ascent to a route through the tunnel', () => {
    expect(getCrossingAscentM(0)).toBe(0);
  });

  it('adds no ascent to a route that turns around in the tunnel', () => {
    const line = measureLine(createPoints([0, -2000], [0, 0], [0, -2000]));

    expect(getAscentM(createHeightProfile(line, grid))).toBe(0);
  });

  it('adds its height to a route beside the tunnel', () => {
    expect(getCrossingAscentM(300)).toBeCloseTo(100, 0);
  });
});

describe('getAscentM', () => {
  it('counts a steady climb in full', () => {
    expect(getAscentM(createSlopeProfile([0, 0], [0, 2000]))).toBeCloseTo(100, 0);
  });

  it('counts the whole climb to a turnaround', () => {
    expect(getAscentM(createSlopeProfile([0, 0], [0, 2000], [0, 310]))).toBeCloseTo(100, 0);
  });

  it('counts the whole climb from a turnaround', () => {
    expect(getAscentM(createSlopeProfile([0, 1690], [0, 0], [0, 2000]))).toBeCloseTo(100, 0);
  });

  it('counts nothing for a descent', () => {
    expect(getAscentM(createSlopeProfile([0, 2000], [0, 0]))).toBe(0);
  });

  it('sums separate climbs', () => {
    expect(getAscentM(createProfile([100, 160, 120, 150, 100]))).toBe(90);
  });

  it('ignores oscillation along a level path', () => {
    expect(getAscentM(createProfile([200, 203, 199, 203, 200, 202, 199]))).toBe(0);
  });

  it('does not count a small dip within a climb twice', () => {
    expect(getAscentM(createProfile([100, 150, 147, 200]))).toBe(100);
  });

  it('counts only the climbs after startM', () => {
    expect(getAscentM(createProfile([100, 160, 120, 150, 100]), 500)).toBe(30);
  });
});

describe('the profile chart', () => {
  const size = { width: 300, height: 76 };

  it('draws a 300 km route with no more points than a 10 km one', () => {
    const laps = Array.from({ length: 31 }, (_, index): [number, number] => [0, (index % 2) * 10_000]);
    const countPoints = (profile: HeightProfile) => createOutlinePath(profile, size).split('L').length;

    expect(countPoints(createSlopeProfile(...laps))).toBe(countPoints(createSlopeProfile([0, 0], [0, 10_000])));
  });

  it('draws a rise of 10 m as nearly level', () => {
    const { getY } = createProfileScale(createProfile([200, 210]), size);

    expect(getY(200) - getY(210)).toBeLessThan(size.height / 10);
  });

  it('draws a level walk across the middle', () => {
    expect(createProfileScale(createProfile([200, 200]), size).getY(200)).toBe(size.height / 2);
  });

  it('puts gridlines at round heights within the range', () => {
    expect(getGridlineHeightsM(createProfile([180, 430]), 'metric')).toEqual([200, 300, 400]);
  });
});
