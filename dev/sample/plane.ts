import type { Coordinate } from '@/domain/geo/types';
import { projectFromGrid, projectToGrid } from '@/scripts/sources/gridProjection';
import type { OsmTags } from '@/scripts/sources/types';
import { interpolatePoint } from '@/scripts/tiles/worldPlane';

/** National Grid metres, in which the whole sample is generated. */
export interface Point {
  x: number;
  y: number;
}

export interface SpotHeight extends Point {
  heightM: number;
}

export interface TaggedLine {
  points: Point[];
  tags: OsmTags;
}

export function convertToPoint(coordinate: Coordinate): Point {
  const { eastingM, northingM } = projectToGrid(coordinate);

  return { x: eastingM, y: northingM };
}

export function convertToCoordinate({ x, y }: Point): Coordinate {
  return projectFromGrid(x, y);
}

export function convertFromKilometres([eastingKm, northingKm]: number[]): Point {
  return { x: eastingKm * 1000, y: northingKm * 1000 };
}

export function getSeparationM(first: Point, second: Point): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

export function findNearestItem<Item extends Point>(items: readonly Item[], point: Point): Item {
  return items.reduce((nearest, item) =>
    getSeparationM(item, point) < getSeparationM(nearest, point) ? item : nearest,
  );
}

export function isNearAny(items: readonly Point[], point: Point, radiusM: number): boolean {
  return items.some((item) => getSeparationM(item, point) < radiusM);
}

/** Drops each item that is within spacingM of an earlier, retained one. */
export function thinPoints<Item extends Point>(items: readonly Item[], spacingM: number): Item[] {
  const retainedItems: Item[] = [];
  for (const item of items) if (!isNearAny(retainedItems, item, spacingM)) retainedItems.push(item);

  return retainedItems;
}

/** Each item with its successor. */
export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}

/** The fractions in [0, 1) that divide a segment into equal steps of at most spacingM. */
export function listStepFractions(from: Point, to: Point, spacingM: number): number[] {
  const stepCount = Math.ceil(getSeparationM(from, to) / spacingM);

  return Array.from({ length: stepCount }, (_, index) => index / stepCount);
}

export function densifyLine(line: readonly Point[], spacingM: number): Point[] {
  return listPairs(line)
    .flatMap(([from, to]) => listStepFractions(from, to, spacingM).map((step) => interpolatePoint(from, to, step)))
    .concat(line.slice(-1));
}

/** One round of Chaikin's corner cutting. The ends do not move. */
export function cutCorners(line: readonly Point[]): Point[] {
  const cuts = listPairs(line).flatMap(([from, to]) => [0.25, 0.75].map((cut) => interpolatePoint(from, to, cut)));

  return [line[0], ...cuts.slice(1, -1), line[line.length - 1]];
}
