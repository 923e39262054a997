import { isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { createPointIndex } from '@/domain/geo/pointIndex';
import type { TerrainGrid } from '@/scripts/sources/types';
import type { Random } from '@/test/support/random';
import Delaunator from 'delaunator';

import type { LandCover } from './landCover';
import { pickPointNear } from './noise';
import { convertToCoordinate, type Point } from './plane';
import { createDistanceField, getCellIndex, getGroundHeightM } from './raster';

const NODE_SPACING_M = 220;
const BUILT_UP_NODE_SPACING_M = 110;

export interface MeshNode extends Point {
  heightM: number;
  isWater: boolean;
  /** A way passes exactly through an anchor, instead of rounding the corner. */
  isAnchor: boolean;
  neighbours: MeshNode[];
}

/** A triangulation of the map. Every way follows its edges, so ways can cross only at a shared node. */
export interface Mesh {
  findNode(point: Point): MeshNode;
}

/** Roughly evenly spaced points within MAP_BOUNDS. */
export function scatterPoints(terrain: TerrainGrid, spacingM: number, random: Random): Point[] {
  const { westEastingM, northNorthingM, cellSizeM, columnCount, rowCount } = terrain;
  const points: Point[] = [];

  for (let y = northNorthingM - rowCount * cellSizeM; y < northNorthingM; y += spacingM) {
    for (let x = westEastingM; x < westEastingM + columnCount * cellSizeM; x += spacingM) {
      points.push(pickPointNear(random, { x, y }, 0.45 * spacingM));
    }
  }

  return points.filter((point) => isWithinBounds(convertToCoordinate(point), MAP_BOUNDS));
}

/** The edges of the Delaunay triangulation, without those of its hull. */
export function triangulatePoints<Item extends Point>(items: Item[]): [Item, Item][] {
  const { triangles, halfedges } = new Delaunator(items.flatMap(({ x, y }) => [x, y]));
  const edges: [Item, Item][] = [];

  halfedges.forEach((oppositeIndex, index) => {
    if (oppositeIndex > index) edges.push([items[triangles[index]], items[triangles[oppositeIndex]]]);
  });

  return edges;
}

export function createMesh(terrain: TerrainGrid, cover: LandCover, anchors: Point[], random: Random): Mesh {
  const anchorDistancesM = createDistanceField(terrain, anchors, NODE_SPACING_M);
  const freePoints = [
    ...scatterPoints(terrain, NODE_SPACING_M, random).filter((point) => !cover.isBuiltUp(point)),
    ...scatterPoints(terrain, BUILT_UP_NODE_SPACING_M, random).filter(cover.isBuiltUp),
  ].filter((point) => anchorDistancesM[getCellIndex(terrain, point)] > NODE_SPACING_M / 2);

  const nodes = [...anchors, ...freePoints].map((point, index): MeshNode => ({
    x: point.x,
    y: point.y,
    heightM: getGroundHeightM(terrain, point),
    isWater: cover.isWater(point),
    isAnchor: index < anchors.length,
    neighbours: [],
  }));

  for (const [first, second] of triangulatePoints(nodes)) {
    first.neighbours.push(second);
    second.neighbours.push(first);
  }

  const dryNodes = nodes.filter((node) => node.isAnchor || !node.isWater);
  const nodeIndex = createPointIndex(dryNodes.map((node) => ({ node, point: convertToCoordinate(node) })));

  return { findNode: (point) => nodeIndex.findNearest(convertToCoordinate(point), Infinity)?.node ?? nodes[0] };
}
