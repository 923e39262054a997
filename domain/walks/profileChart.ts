import { METRES_PER_FOOT, type UnitSystem } from '@/domain/format/units';
import type { ViewSize } from '@/domain/geo/camera';

import type { HeightProfile } from './elevation';

/** A smaller range of heights is centred within this one, so that a level walk looks level. */
const MIN_HEIGHT_RANGE_M = 120;
/** The space above the highest point, and below the lowest. */
const VERTICAL_PADDING_PT = 8;
const OUTLINE_POINT_SPACING_PT = 2;
const MAX_GRIDLINE_COUNT = 3;
const GRIDLINE_STEPS = [50, 100, 200, 250, 500, 1000];

/** Maps a profile onto a view, whose y axis points down. */
interface ProfileScale {
  getX(distanceAlongM: number): number;
  getY(heightM: number): number;
}

/** The heights at the foot and the top of the chart. */
function getChartRange({ minHeightM, maxHeightM }: HeightProfile): { lowM: number; highM: number } {
  const rangeM = Math.max(MIN_HEIGHT_RANGE_M, maxHeightM - minHeightM);
  const lowM = Math.max(0, (minHeightM + maxHeightM - rangeM) / 2);

  return { lowM, highM: lowM + rangeM };
}

export function createProfileScale(profile: HeightProfile, { width, height }: ViewSize): ProfileScale {
  const { lowM, highM } = getChartRange(profile);
  const pointsPerMetre = (height - 2 * VERTICAL_PADDING_PT) / (highM - lowM);

  return {
    getX: (distanceAlongM) => (distanceAlongM <= 0 ? 0 : Math.min(1, distanceAlongM / profile.lengthM) * width),
    getY: (heightM) => height - VERTICAL_PADDING_PT - (heightM - lowM) * pointsPerMetre,
  };
}

/** SVG path data whose size depends on the view's width, not on the route's length. */
export function createOutlinePath(profile: HeightProfile, size: ViewSize): string {
  const { getY } = createProfileScale(profile, size);
  const lastIndex = profile.heightsM.length - 1;
  const intervalCount = Math.max(1, Math.min(lastIndex, Math.round(size.width / OUTLINE_POINT_SPACING_PT)));

  const points = Array.from({ length: intervalCount + 1 }, (_, pointIndex) => {
    const sampleIndex = Math.round((pointIndex / intervalCount) * lastIndex);
    const x = (sampleIndex / lastIndex) * size.width;

    return `${x.toFixed(1)},${getY(profile.heightsM[sampleIndex]).toFixed(1)}`;
  });

  return `M${points.join('L')}`;
}

/** The heights of the gridlines, which are round numbers of metres or feet. */
export function getGridlineHeightsM(profile: HeightProfile, units: UnitSystem): number[] {
  const unitSizeM = units === 'metric' ? 1 : METRES_PER_FOOT;
  const { lowM, highM } = getChartRange(profile);
  const candidates = GRIDLINE_STEPS.map((step) => listMultiples(step * unitSizeM, lowM, highM));

  return candidates.find((heightsM) => heightsM.length <= MAX_GRIDLINE_COUNT) ?? [];
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstFactor = Math.ceil(min / step);

  return Array.from({ length: Math.floor(max / step) - firstFactor + 1 }, (_, index) => (firstFactor + index) * step);
}
