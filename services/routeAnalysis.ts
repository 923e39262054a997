import { findTurns } from '@/domain/routing/turns';
import { analyseRoute } from '@/domain/walks/analyseRoute';
import { reverseRouteLine } from '@/domain/walks/routeLine';
import type { FollowableRoute, RouteAnalysis, RouteLine } from '@/domain/walks/types';

import type { ParkData } from './parkData';
import {
  CAR_PARKS_DATASET,
  FEATURES_DATASET,
  HEIGHT_GRID_DATASET,
  PATH_GRAPH_DATASET,
  SUMMITS_DATASET,
} from './parkDatasets';
import { yieldToInterface } from './yieldToInterface';

export async function analyseRouteLine(parkData: ParkData, line: RouteLine): Promise<RouteAnalysis> {
  const [carParks, features, graph, heightGrid, summits] = await Promise.all([
    parkData.loadDataset(CAR_PARKS_DATASET),
    parkData.loadDataset(FEATURES_DATASET),
    parkData.loadDataset(PATH_GRAPH_DATASET),
    parkData.loadDataset(HEIGHT_GRID_DATASET),
    parkData.loadDataset(SUMMITS_DATASET),
  ]);
  // On first use, the datasets have just been parsed.
  await yieldToInterface();

  const figures = analyseRoute(line, { carParks, features, heightGrid, summits });
  await yieldToInterface();

  return { ...figures, turns: findTurns(line, graph, features) };
}

/** The same route, with the same id, walked from its finish to its start. */
export async function reverseRoute<Reversed extends FollowableRoute>(
  parkData: ParkData,
  route: Reversed,
): Promise<Reversed> {
  return { ...route, ...(await analyseRouteLine(parkData, reverseRouteLine(route))) };
}
