import type { SKRSContext2D } from '@napi-rs/canvas';

import { REGION_RAMPS, ROUTE_RAMPS, type ColorRamp } from '@/constants/badgeColors';
import { DEFAULT_ROUTE_AREA, fitLineToBadge } from '@/domain/badges/badgeLine';
import { getGridPosition } from '@/domain/geo/nationalGrid';
import type { Coordinate } from '@/domain/geo/types';
import { BADGE_ART_SIZES_PX } from '@/domain/park/paths';
import type { Summit } from '@/domain/park/types';
import type { BadgeRoute } from '@/domain/walks/types';
import type { StageContext } from '@/scripts/build/types';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import type { TerrainGrid } from '@/scripts/sources/types';
import { BADGE_ROUTES_DATASET, SUMMITS_DATASET } from '@/services/parkDatasets';

import { createBadgeContext, drawContourBands, drawRim, drawSummitTriangle } from './badgeDrawing';
import { writeBadgeFiles } from './badgeFiles';
import { traceContourBands, type HeightSampler } from './contourBands';

const ETHEL_RADIUS_M = 850;
const GRID_SIZE = 80;
/** The terrain grid reads sharp summits up to 20 m low. The difference is restored over about this distance. */
const SUMMIT_CORRECTION_RADIUS_M = 140;
/** Flattens ground above the summit, so that a higher neighbour does not take the palest bands. */
const HIGHER_GROUND_SCALE = 0.1;
/** In radii. A route's badge covers many kilometres, where unsmoothed contours are noise. */
const ROUTE_SMOOTHING_OFFSETS = [-0.105, -0.035, 0.035, 0.105];

function createTerrainSampler(terrain: TerrainGrid, center: Coordinate, radiusM: number): HeightSampler {
  const { eastingM, northingM } = getGridPosition(center);

  return (x, y) => sampleTerrainM(terrain, eastingM + x * radiusM, northingM - y * radiusM);
}

function drawBadge(getHeightM: HeightSampler, ramp: ColorRamp): SKRSContext2D {
  const context = createBadgeContext(BADGE_ART_SIZES_PX.large);
  drawContourBands(context, traceContourBands(getHeightM, ramp.length - 1, GRID_SIZE), ramp);
  drawRim(context, ramp);

  return context;
}

function drawEthelArt({ point, heightM, region }: Summit, terrain: TerrainGrid): SKRSContext2D {
  const getTerrainHeightM = createTerrainSampler(terrain, point, ETHEL_RADIUS_M);
  const summitErrorM = Math.max(0, heightM - getTerrainHeightM(0, 0));

  function getRelativeHeightM(x: number, y: number): number {
    const distanceM = Math.hypot(x, y) * ETHEL_RADIUS_M;
    const correctionM = summitErrorM * Math.exp(-((distanceM / SUMMIT_CORRECTION_RADIUS_M) ** 2));
    const relativeHeightM = getTerrainHeightM(x, y) + correctionM - heightM;

    return relativeHeightM > 0 ? relativeHeightM * HIGHER_GROUND_SCALE : relativeHeightM;
  }

  const context = drawBadge(getRelativeHeightM, REGION_RAMPS[region]);
  drawSummitTriangle(context, REGION_RAMPS[region]);

  return context;
}

/** Draws only the terrain under the route. The app draws the line, which the walker may replace. */
function drawRouteArt({ geometry, kind }: BadgeRoute, terrain: TerrainGrid): SKRSContext2D {
  const { center, radiusM } = geometry ? fitLineToBadge(geometry.coordinates) : DEFAULT_ROUTE_AREA;
  const getTerrainHeightM = createTerrainSampler(terrain, center, radiusM);

  function getSmoothedHeightM(x: number, y: number): number {
    let sumM = 0;
    for (const offsetX of ROUTE_SMOOTHING_OFFSETS) {
      for (const offsetY of ROUTE_SMOOTHING_OFFSETS) sumM += getTerrainHeightM(x + offsetX, y + offsetY);
    }
    return sumM / ROUTE_SMOOTHING_OFFSETS.length ** 2;
  }

  return drawBadge(getSmoothedHeightM, ROUTE_RAMPS[kind]);
}

export async function runBadgeArtStage({
  loadSources,
  parkData,
  outputDirectory,
  abortSignal,
  reportProgress,
}: StageContext): Promise<void> {
  const { terrain } = await loadSources();
  const summits = await parkData.loadDataset(SUMMITS_DATASET);
  const badgeRoutes = await parkData.loadDataset(BADGE_ROUTES_DATASET);
  const subjects = [...summits, ...badgeRoutes];

  for (const [index, subject] of subjects.entries()) {
    abortSignal.throwIfAborted();
    const context = 'region' in subject ? drawEthelArt(subject, terrain) : drawRouteArt(subject, terrain);
    await writeBadgeFiles(context, subject.id, outputDirectory);
    reportProgress((index + 1) / subjects.length);
  }
}
