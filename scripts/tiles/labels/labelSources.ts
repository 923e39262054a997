import { INDEX_CONTOUR_INTERVAL_M, type LineKind } from '@/constants/mapStyle';
import type { Bounds, Coordinate } from '@/domain/geo/types';
import { groupByKeys } from '@/scripts/common/groupByKeys';
import { getTrailName } from '@/scripts/common/placeNames';
import type { OsmHikingRoute, OsmWay, ParkSources, TerrainGrid } from '@/scripts/sources/types';

import { traceContours } from '../contours';
import { getLineKinds } from '../features/classifyFeatures';
import { joinWaysByKey } from '../features/joinWays';
import { sampleHeightField } from '../heightField';
import { projectBounds, unprojectFromWorld } from '../worldPlane';
import type { NamedLineKind } from './labelStyles';
import { collectPointFeatures, type MapRecords, type PointFeature } from './pointFeatures';

/** One point at this zoom is about one cell of the terrain grid. */
const CONTOUR_TRACING_ZOOM = 11;

/** OpenStreetMap's international, national and regional walking networks. */
const LONG_DISTANCE_NETWORKS = ['iwn', 'nwn', 'rwn'];

const NUMBERED_ROAD_KINDS = ['motorway', 'aRoad', 'bRoad'] as const;

export interface NamedLine {
  name: string;
  coordinates: Coordinate[];
}

export interface NumberedRoad extends NamedLine {
  kind: (typeof NUMBERED_ROAD_KINDS)[number];
}

/** Everything that can be labelled, independent of zoom. */
export interface LabelSources {
  points: PointFeature[];
  lines: Record<NamedLineKind, NamedLine[]>;
  numberedRoads: NumberedRoad[];
  trailheads: Coordinate[];
}

function collectNamedWays(ways: OsmWay[], nameTag: 'name' | 'ref'): NamedLine[] {
  // A semicolon separates the values of a tag that has several.
  const linesByName = joinWaysByKey(ways, ({ tags }) => tags[nameTag]?.split(';', 1) ?? []);

  return [...linesByName].flatMap(([name, lines]) => lines.map((coordinates) => ({ name, coordinates })));
}

function collectTrails(routes: OsmHikingRoute[]): NamedLine[] {
  return routes.flatMap(({ tags, coordinates }) => {
    const name = getTrailName(tags.name ?? '');
    const isWaymarkedTrail = LONG_DISTANCE_NETWORKS.includes(tags.network ?? '') || / (Trail|Way)$/.test(name);

    return name && isWaymarkedTrail ? [{ name, coordinates }] : [];
  });
}

function collectIndexContours(terrain: TerrainGrid, bounds: Bounds): NamedLine[] {
  const field = sampleHeightField(terrain, CONTOUR_TRACING_ZOOM, projectBounds(bounds, CONTOUR_TRACING_ZOOM), 1);

  return traceContours(field, INDEX_CONTOUR_INTERVAL_M).flatMap(({ heightM, lines }) =>
    lines.map((line) => ({
      name: String(heightM),
      coordinates: line.map((point) => unprojectFromWorld(point, CONTOUR_TRACING_ZOOM)),
    })),
  );
}

export function collectLabelSources(sources: ParkSources, records: MapRecords, bounds: Bounds): LabelSources {
  const waysByKind = groupByKeys(sources.ways, ({ tags }) => getLineKinds(tags));
  const listWays = (...kinds: LineKind[]) => kinds.flatMap((kind) => waysByKind.get(kind) ?? []);

  return {
    points: collectPointFeatures(sources, records),
    trailheads: records.trailheads,
    lines: {
      river: collectNamedWays(listWays('river'), 'name'),
      trail: collectTrails(sources.hikingRoutes),
      stream: collectNamedWays(listWays('namedStream'), 'name'),
      road: collectNamedWays(listWays('aRoad', 'bRoad', 'throughLane', 'lane', 'track', 'street'), 'name'),
      contour: collectIndexContours(sources.terrain, bounds),
    },
    numberedRoads: NUMBERED_ROAD_KINDS.flatMap((kind) =>
      collectNamedWays(listWays(kind), 'ref').map((road) => ({ ...road, kind })),
    ),
  };
}
