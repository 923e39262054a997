import type { MapModel } from '../mapModel';
import { LINE_RULES, type NamedLineKind, type PointKind } from './labelStyles';
import { placeLineNames, placeRoadNumbers, placeTrailSymbols } from './placeLines';
import { createPlacementContext } from './placementContext';
import { placeName, placeSymbol } from './placePoints';
import type { PointFeature } from './pointFeatures';
import type { Label } from './types';

/** Places the labels of the whole map at once, so that tiles agree. An earlier label displaces a later one. */
export function placeLabels(model: MapModel, zoom: number): Label[] {
  const { points, lines, numberedRoads } = model.labelSources;
  const context = createPlacementContext(model, zoom);
  const placedSymbols = new Map<PointFeature, Label | undefined>();
  const listPoints = (kinds: PointKind[]) => points.filter(({ kind }) => kinds.includes(kind));

  function placeSymbols(...kinds: PointKind[]): void {
    for (const feature of listPoints(kinds)) placedSymbols.set(feature, placeSymbol(context, feature));
  }

  function placeNames(...kinds: PointKind[]): void {
    for (const feature of listPoints(kinds)) placeName(context, feature, placedSymbols.get(feature));
  }

  function placeLines(...kinds: NamedLineKind[]): void {
    for (const kind of kinds) {
      for (const line of lines[kind]) placeLineNames(context, line, LINE_RULES[kind]);
    }
  }

  placeSymbols('ethel', 'station');
  placeNames('town', 'village', 'region');
  placeNames('ethel');
  placeSymbols('mainCarPark', 'pub', 'carPark', 'toilets', 'cafe', 'peak');
  placeNames('water', 'landmark', 'hamlet', 'pub', 'peak');
  for (const road of numberedRoads) placeRoadNumbers(context, road);
  placeLines('river', 'trail');
  placeNames('landform', 'locality', 'farm', 'wood');
  placeLines('stream', 'road', 'contour');
  for (const trail of lines.trail) placeTrailSymbols(context, trail);

  return context.index.labels;
}
