import path from 'node:path';

import fc from 'fast-check';
import sharp from 'sharp';

import { REGION_RAMPS, ROUTE_RAMPS } from '@/constants/badgeColors';
import { fitLineToBadge } from '@/domain/badges/badgeLine';
import { BADGE_ART_SIZES_PX, getBadgeArtPath, type BadgeArtSize, type BadgeArtState } from '@/domain/park/paths';
import { createBadgeContext, drawContourBands } from '@/scripts/art/badgeDrawing';
import { writeBadgeFiles } from '@/scripts/art/badgeFiles';
import { traceContourBands } from '@/scripts/art/contourBands';
import { createPoints } from '@/test/support/coordinates';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

const getConeHeight = (x: number, y: number) => -Math.hypot(x, y);

describe('traceContourBands', () => {
  it('traces a cone as rings that shrink with height', () => {
    const radii = traceContourBands(getConeHeight, 3, 80).map(([[point]]) => Math.hypot(...point).toFixed(1));

    expect(radii).toEqual(['0.7', '0.5', '0.2']);
  });

  it('places the top band around an off-centre peak', () => {
    const [topRing] = traceContourBands((x, y) => getConeHeight(x - 0.5, y + 0.5), 8, 80)[7];

    expect(topRing.every(([x, y]) => x > 0 && y < 0)).toBe(true);
  });

  it('returns only finite points for flat ground', () => {
    expect(
      traceContourBands(() => 300, 8, 20)
        .flat(3)
        .every(Number.isFinite),
    ).toBe(true);
  });
});

describe('colour ramps', () => {
  it.each(Object.entries({ ...REGION_RAMPS, ...ROUTE_RAMPS }))(
    '%s rises in green, from which locked art is made',
    (_name, ramp) => {
      const greenValues = ramp.map((color) => color.slice(3, 5));

      expect(greenValues).toEqual([...greenValues].sort());
    },
  );
});

describe('writeBadgeFiles', () => {
  const directory = createTemporaryDirectory();

  const openArt = (state: BadgeArtState, size: BadgeArtSize) =>
    sharp(path.join(directory, getBadgeArtPath('1', state, size)));

  beforeAll(async () => {
    const context = createBadgeContext(BADGE_ART_SIZES_PX.large);
    drawContourBands(context, traceContourBands(getConeHeight, 8, 40), REGION_RAMPS['Dark Peak']);
    await writeBadgeFiles(context, '1', directory);
  });

  it.each([
    ['earned', 'small'],
    ['earned', 'large'],
    ['locked', 'small'],
    ['locked', 'large'],
  ] as const)('writes %s %s art at its size in pixels', async (state, size) => {
    const width = BADGE_ART_SIZES_PX[size];

    expect(await openArt(state, size).metadata()).toMatchObject({ format: 'webp', width, height: width });
  });

  it.each([
    ['earned', 'colour', true],
    ['locked', 'greys', false],
  ] as const)('writes %s art in %s', async (state, _description, isColored) => {
    const [red, green] = (await openArt(state, 'small').stats()).channels;

    expect(Math.abs(red.mean - green.mean) > 2).toBe(isColored);
  });
});

describe('fitLineToBadge', () => {
  it('draws north at the top', () => {
    const [[, startY], [, endY]] = fitLineToBadge(createPoints([0, 0], [0, 5000])).points;

    expect([startY, endY]).toEqual([expect.closeTo(0.62), expect.closeTo(-0.62)]);
  });

  it('keeps any line clear of the rim', () => {
    const offsetM = fc.integer({ min: 1, max: 20_000 });

    fc.assert(
      fc.property(fc.array(fc.tuple(offsetM, offsetM), { minLength: 1, maxLength: 400, size: 'max' }), (offsetsM) => {
        const { points } = fitLineToBadge(createPoints([0, 0], ...offsetsM));

        expect(Math.max(...points.map(([x, y]) => Math.hypot(x, y)))).toBeLessThan(0.7);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
