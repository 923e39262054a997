import fc from 'fast-check';

import { isWithinBounds } from '@/domain/geo/bounds';
import { getCoordinateAtScreenPoint, getScreenPoint, MAX_CAMERA_ZOOM } from '@/domain/geo/camera';
import { getClusteringZoom } from '@/domain/walks/clustering';
import { HOME_CAMERA } from '@/domain/walks/referencePoint';
import {
  createStartMarks,
  getCullingBounds,
  getExpansionZoom,
  groupSharedStarts,
  MARK_SPACING_PT,
} from '@/domain/walks/startMarks';
import { createWalkFrom } from '@/test/support/routes';

const VIEW_SIZE = { width: 393, height: 770 };

function createStarts(...offsetsM: [eastM: number, northM: number][]) {
  return groupSharedStarts(offsetsM.map(([eastM, northM], index) => createWalkFrom(`Walk ${index}`, eastM, northM)));
}

function getRouteCounts(groups: { routes: unknown[] }[]): number[] {
  return groups.map(({ routes }) => routes.length);
}

describe('groupSharedStarts', () => {
  it('joins starts within 50 m', () => {
    expect(getRouteCounts(createStarts([0, 0], [0, 49]))).toEqual([2]);
  });

  it('separates starts beyond 50 m', () => {
    expect(getRouteCounts(createStarts([0, 0], [0, 51]))).toEqual([1, 1]);
  });

  it('joins a chain of starts that are each within 50 m of the next', () => {
    expect(getRouteCounts(createStarts([0, 0], [0, 120], [0, 80], [0, 40]))).toEqual([4]);
  });

  it('returns nothing for no routes', () => {
    expect(createStarts()).toEqual([]);
  });
});

describe('createStartMarks', () => {
  const offsetArbitrary = fc.integer({ min: -8000, max: 8000 });
  const offsetsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 2, maxLength: 40 });
  const zoomArbitrary = fc.integer({ min: 7, max: MAX_CAMERA_ZOOM });

  it('marks a cluster at its busiest start', () => {
    const starts = createStarts([0, 0], [500, 0], [500, 0]);

    expect(createStartMarks(starts, 9)).toMatchObject([{ point: createWalkFrom('', 500, 0).startPt }]);
  });

  it('shows every start separately at the highest zoom', () => {
    expect(createStartMarks(createStarts([0, 0], [0, 51]), MAX_CAMERA_ZOOM)).toHaveLength(2);
  });

  it('puts each route in exactly one mark', () => {
    const property = fc.property(offsetsArbitrary, zoomArbitrary, (offsetsM, zoom) => {
      const routes = createStartMarks(createStarts(...offsetsM), zoom).flatMap((mark) => mark.routes);

      expect([routes.length, new Set(routes).size]).toEqual([offsetsM.length, offsetsM.length]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('never overlaps two marks on the screen', () => {
    const property = fc.property(offsetsArbitrary, zoomArbitrary, (offsetsM, zoom) => {
      const marks = createStartMarks(createStarts(...offsetsM), zoom);
      const points = marks.map(({ point }) => getScreenPoint(point, { ...HOME_CAMERA, zoom }, VIEW_SIZE));
      const gapsPt = points.flatMap((first, index) =>
        points.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
      );

      expect(Math.min(...gapsPt)).toBeGreaterThan(MARK_SPACING_PT - 1);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getExpansionZoom', () => {
  it.each([51, 300, 2000])('separates two starts that are %i m apart', (gapM) => {
    const starts = createStarts([0, 0], [0, gapM]);
    const [cluster] = createStartMarks(starts, 8);

    const reachedZoom = getExpansionZoom(cluster, 8) - 0.001;

    expect(createStartMarks(starts, getClusteringZoom(reachedZoom))).toHaveLength(2);
  });
});

describe('getCullingBounds', () => {
  it('contains marks that are partly outside the corners of the view', () => {
    const bounds = getCullingBounds(HOME_CAMERA, VIEW_SIZE);
    const corners = [
      { x: -MARK_SPACING_PT, y: -MARK_SPACING_PT },
      { x: VIEW_SIZE.width + MARK_SPACING_PT, y: VIEW_SIZE.height + MARK_SPACING_PT },
    ].map((corner) => getCoordinateAtScreenPoint(corner, HOME_CAMERA, VIEW_SIZE));

    expect(corners.filter((corner) => isWithinBounds(corner, bounds))).toEqual(corners);
  });

  it('excludes a start several screens away', () => {
    expect(isWithinBounds([-1.78, 53.05], getCullingBounds(HOME_CAMERA, VIEW_SIZE))).toBe(false);
  });
});
