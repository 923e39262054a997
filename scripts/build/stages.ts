import { RIGHTS_OF_WAY_SHAPE_PATH } from '@/domain/progress/coverageMap';
import { GAZETTEER_DATASET, POSTCODES_DATASET } from '@/services/gazetteerSearch';
import {
  BADGE_ROUTES_DATASET,
  CAR_PARKS_DATASET,
  FEATURES_DATASET,
  HEIGHT_GRID_DATASET,
  PATH_GRAPH_DATASET,
  RIGHTS_OF_WAY_DATASET,
  SUMMITS_DATASET,
  WALKS_DATASET,
} from '@/services/parkDatasets';

import { CREDITS_DATASET, runSourcesStage } from './sourcesStage';
import type { BuildStage } from './types';

/**
 * Each stage comes after its dependencies. Its module is imported only when it runs, because loading them all takes
 * longer than the rest of an up-to-date build.
 */
export const STAGES: BuildStage[] = [
  {
    name: 'sources',
    dependencies: [],
    outputs: [CREDITS_DATASET.fileName],
    entryPaths: ['scripts/build/sourcesStage.ts'],
    runStage: runSourcesStage,
  },
  {
    name: 'summits',
    dependencies: [],
    outputs: [SUMMITS_DATASET.fileName],
    entryPaths: ['scripts/records/summitsStage.ts'],
    runStage: async (context) => (await import('@/scripts/records/summitsStage')).runSummitsStage(context),
  },
  {
    name: 'features',
    dependencies: [],
    outputs: [FEATURES_DATASET.fileName],
    entryPaths: ['scripts/records/featuresStage.ts'],
    runStage: async (context) => (await import('@/scripts/records/featuresStage')).runFeaturesStage(context),
  },
  {
    name: 'carParks',
    dependencies: [],
    outputs: [CAR_PARKS_DATASET.fileName],
    entryPaths: ['scripts/records/carParksStage.ts'],
    runStage: async (context) => (await import('@/scripts/records/carParksStage')).runCarParksStage(context),
  },
  {
    name: 'tiles',
    dependencies: ['summits', 'carParks'],
    outputs: ['tiles', 'thumbnails', 'symbols'],
    entryPaths: ['scripts/tiles/tilesStage.ts', 'scripts/tiles/blockWorker.ts'],
    runStage: async (context) => (await import('@/scripts/tiles/tilesStage')).runTilesStage(context),
  },
  {
    name: 'heightGrid',
    dependencies: [],
    outputs: [HEIGHT_GRID_DATASET.fileName],
    entryPaths: ['scripts/records/heightGridStage.ts'],
    runStage: async (context) => (await import('@/scripts/records/heightGridStage')).runHeightGridStage(context),
  },
  {
    name: 'graph',
    dependencies: [],
    outputs: [PATH_GRAPH_DATASET.fileName],
    entryPaths: ['scripts/graph/graphStage.ts'],
    runStage: async (context) => (await import('@/scripts/graph/graphStage')).runGraphStage(context),
  },
  {
    name: 'walks',
    dependencies: ['graph', 'summits', 'carParks', 'features', 'heightGrid'],
    outputs: [WALKS_DATASET.fileName],
    entryPaths: ['scripts/walks/walksStage.ts'],
    runStage: async (context) => (await import('@/scripts/walks/walksStage')).runWalksStage(context),
  },
  {
    name: 'badgeRoutes',
    dependencies: ['graph', 'summits'],
    outputs: [BADGE_ROUTES_DATASET.fileName],
    entryPaths: ['scripts/walks/badgeRoutesStage.ts'],
    runStage: async (context) => (await import('@/scripts/walks/badgeRoutesStage')).runBadgeRoutesStage(context),
  },
  {
    name: 'badgeArt',
    dependencies: ['summits', 'badgeRoutes'],
    outputs: ['badges'],
    entryPaths: ['scripts/art/badgeArtStage.ts'],
    runStage: async (context) => (await import('@/scripts/art/badgeArtStage')).runBadgeArtStage(context),
  },
  {
    name: 'rightsOfWay',
    dependencies: [],
    outputs: [RIGHTS_OF_WAY_DATASET.fileName, RIGHTS_OF_WAY_SHAPE_PATH],
    entryPaths: ['scripts/coverage/rightsOfWayStage.ts'],
    runStage: async (context) => (await import('@/scripts/coverage/rightsOfWayStage')).runRightsOfWayStage(context),
  },
  {
    name: 'gazetteer',
    dependencies: ['summits', 'carParks', 'walks'],
    outputs: [GAZETTEER_DATASET.fileName, POSTCODES_DATASET.fileName],
    entryPaths: ['scripts/gazetteer/gazetteerStage.ts'],
    runStage: async (context) => (await import('@/scripts/gazetteer/gazetteerStage')).runGazetteerStage(context),
  },
];
