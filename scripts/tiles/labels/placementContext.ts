import type { MapModel } from '../mapModel';
import { findSheets, type SheetProduct } from '../rasterSheets';
import {
  containsBox,
  createCenteredBox,
  intersectsBox,
  projectBounds,
  projectToWorld,
  type WorldBox,
} from '../worldPlane';
import { createLabelIndex, type LabelIndex } from './labelIndex';
import { createLineOccupancy, type LineOccupancy } from './lineOccupancy';
import type { Label } from './types';

const START_MARK_SIZE_PT = 42;
/** Below this zoom most start marks are clustered, so their positions depend on the walker's filters. */
const MIN_START_MARK_ZOOM = 11;

/** The state of label placement at one zoom. */
export interface PlacementContext {
  zoom: number;
  index: LabelIndex;
  occupancy: LineOccupancy;
  /** The area of a start mark of the app that covers part of box. */
  findStartMark(box: WorldBox): WorldBox | undefined;
}

/** Explorer sheets lack only the Ethels. VectorMap District has names and stations, but no heights or facilities. */
function isMissingFromSheet(label: Label, product: SheetProduct): boolean {
  if (label.type === 'symbol') return product === 'explorer' ? label.symbol === 'ethel' : label.symbol !== 'station';

  const isHeight = /^\d+( m)?$/.test(label.runs.map(({ text }) => text).join(''));

  return isHeight && product === 'vectorMapDistrict';
}

export function createPlacementContext(
  { bounds, features, sheets, labelSources }: MapModel,
  zoom: number,
): PlacementContext {
  const extent = projectBounds(bounds, zoom);

  const isAllowed = (label: Label) =>
    label.boxes.every(
      (box) =>
        containsBox(extent, box) &&
        findSheets(sheets, zoom, box).every(({ product }) => isMissingFromSheet(label, product)),
    );

  const startMarks = (zoom < MIN_START_MARK_ZOOM ? [] : labelSources.trailheads).map((trailhead) =>
    createCenteredBox(projectToWorld(trailhead, zoom), START_MARK_SIZE_PT, START_MARK_SIZE_PT),
  );

  return {
    zoom,
    findStartMark: (box) => startMarks.find((mark) => intersectsBox(mark, box)),
    index: createLabelIndex(isAllowed),
    occupancy: createLineOccupancy(features, zoom, extent),
  };
}
