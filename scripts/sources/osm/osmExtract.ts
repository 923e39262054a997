import { getBounds, getBoundsCenter, isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/types';
import { createChain } from '@/scripts/common/chains';

import { intersectsMap } from '../mapExtent';
import type { NodedLine, OsmPoint, OsmTags, OsmWay, Rings } from '../types';
import { createNodeTable } from './nodeTable';
import { PackedArea } from './packedArea';
import { type PbfHeader, type PbfNode, type PbfRelation, type PbfWay, readPbfElements } from './pbfElements';
import { assembleRings, isRing } from './rings';
import {
  isAreaFeature,
  isBuilding,
  isFacilityArea,
  isLinearFeature,
  isMainLineRole,
  isPointFeature,
  isWalkingRoute,
} from './tagFilters';

/** Most areas are anonymous buildings, which share one object instead of each keeping its address tags. */
const PLAIN_BUILDING_TAGS: OsmTags = { building: 'yes' };

interface RouteRelation {
  id: number;
  tags: OsmTags;
  mainWayIds: number[];
}

/** The features of one file that reach the map. Each has an id, by which overlapping extracts are merged. */
export interface OsmExtract {
  date: string | null;
  /** Whether the header names a replication feed, as a direct extract of the OpenStreetMap database does. */
  isReplicated: boolean;
  points: OsmPoint[];
  ways: OsmWay[];
  areas: PackedArea[];
  routes: RouteRelation[];
  /** The members of routes. A route that crosses a county border has the rest in another extract. */
  routeWays: (NodedLine & { id: number })[];
}

/** Reads a PBF file in one pass, relying on the standard order: nodes, then ways, then relations. */
export async function readOsmExtract(filePath: string): Promise<OsmExtract> {
  const extract: OsmExtract = {
    date: null,
    isReplicated: false,
    points: [],
    ways: [],
    areas: [],
    routes: [],
    routeWays: [],
  };
  const nodeTable = createNodeTable();
  const nodeIdsByWay = new Map<number, number[]>();

  /** null when the way or any of its nodes is absent from the file. */
  function findWayLine(wayId: number): NodedLine | null {
    const nodeIds = nodeIdsByWay.get(wayId) ?? [];
    const coordinates = nodeIds.map(nodeTable.findCoordinate);

    return nodeIds.length >= 2 && coordinates.every((point) => point !== undefined) ? { nodeIds, coordinates } : null;
  }

  function addPoint(id: string, point: Coordinate, tags: OsmTags): void {
    if (isWithinBounds(point, MAP_BOUNDS)) extract.points.push({ id, point, tags });
  }

  function addArea(id: string, rings: Rings, tags: OsmTags): void {
    const isPlainBuilding = isBuilding(tags) && !tags.name && !tags.amenity;
    const retainedTags = isPlainBuilding ? PLAIN_BUILDING_TAGS : tags;

    if (isAreaFeature(tags)) extract.areas.push(new PackedArea(id, rings, retainedTags));
    if (isFacilityArea(tags)) addPoint(id, getBoundsCenter(getBounds(rings.flat())), tags);
  }

  function visitHeader(header: PbfHeader): void {
    const timestampS = header.osmosis_replication_timestamp;

    extract.date = timestampS ? new Date(timestampS * 1000).toISOString().split('T')[0] : null;
    extract.isReplicated = Boolean(header.osmosis_replication_base_url);
  }

  function visitNode({ id, lon, lat, tags }: PbfNode): void {
    nodeTable.addNode(id, lon, lat);
    if (tags && isPointFeature(tags)) addPoint(`n${id}`, [lon, lat], tags);
  }

  function visitWay({ id, refs, tags }: PbfWay): void {
    nodeIdsByWay.set(id, refs);
    if (!tags) return;

    const line = findWayLine(id);
    if (!line || !intersectsMap(line.coordinates)) return;

    if (isLinearFeature(tags)) extract.ways.push({ id, nodeIds: refs, coordinates: line.coordinates, tags });
    if (isRing(createChain(line))) addArea(`w${id}`, [line.coordinates], tags);
  }

  function visitRelation({ id, members, tags = {} }: PbfRelation): void {
    const wayMembers = members.filter((member) => member.type === 'way');

    if (tags.type === 'multipolygon') {
      const findRings = (isInner: boolean) =>
        assembleRings(
          wayMembers.filter(({ role }) => (role === 'inner') === isInner).flatMap(({ ref }) => findWayLine(ref) ?? []),
        );
      const outerRings = findRings(false);
      if (outerRings.some(intersectsMap)) addArea(`r${id}`, [...outerRings, ...findRings(true)], tags);
    } else if (isWalkingRoute(tags)) {
      const mainWayIds = wayMembers.filter(({ role }) => isMainLineRole(role)).map(({ ref }) => ref);
      extract.routes.push({ id, tags, mainWayIds });

      for (const wayId of mainWayIds) {
        const line = findWayLine(wayId);
        if (line) extract.routeWays.push({ id: wayId, ...line });
      }
    }
  }

  await readPbfElements(filePath, (element) => {
    if (element.type === 'node') visitNode(element);
    else if (element.type === 'way') visitWay(element);
    else if (element.type === 'relation') visitRelation(element);
    else visitHeader(element);
  });

  if (nodeIdsByWay.size === 0) throw new Error('the file holds no ways');
  return extract;
}
