import type { CarPark, Feature, ParkManifest, RightOfWay, Summit } from '@/domain/park/types';
import { decodePathGraph } from '@/domain/routing/pathGraph';
import { decodeHeightGrid } from '@/domain/walks/heightGrid';
import type { BadgeRoute, Walk } from '@/domain/walks/types';

import { defineBinaryDataset, defineJsonDataset } from './parkData';

export const MANIFEST_DATASET = defineJsonDataset<ParkManifest>('manifest.json');
export const WALKS_DATASET = defineJsonDataset<Walk[]>('walks.json');
export const SUMMITS_DATASET = defineJsonDataset<Summit[]>('summits.json');
export const CAR_PARKS_DATASET = defineJsonDataset<CarPark[]>('car-parks.json');
export const FEATURES_DATASET = defineJsonDataset<Feature[]>('features.json');
export const RIGHTS_OF_WAY_DATASET = defineJsonDataset<RightOfWay[]>('rights-of-way.json');
export const BADGE_ROUTES_DATASET = defineJsonDataset<BadgeRoute[]>('badge-routes.json');
export const HEIGHT_GRID_DATASET = defineBinaryDataset('height-grid.bin', decodeHeightGrid);
export const PATH_GRAPH_DATASET = defineBinaryDataset('path-graph.bin', decodePathGraph);
