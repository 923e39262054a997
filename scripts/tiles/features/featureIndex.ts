import Flatbush from 'flatbush';

import { AREA_STYLES, LINE_STYLES, type AreaKind, type LineKind } from '@/constants/mapStyle';
import { getBounds, getBoundsCenter } from '@/domain/geo/bounds';
import { simplifyLine } from '@/domain/geo/simplifyLine';
import type { Bounds } from '@/domain/geo/types';
import type { OsmArea, ParkSources } from '@/scripts/sources/types';

import { getPointSizeM, projectLineToWorld, unprojectBox, type WorldBox, type WorldPoint } from '../worldPlane';
import { getAreaKind, getLineKinds } from './classifyFeatures';
import { createGridLines } from './gridLines';
import { joinWaysByKey } from './joinWays';

const SIMPLIFY_TOLERANCE_PT = 0.15;
const FEATURE_STYLES = { ...AREA_STYLES, ...LINE_STYLES };

export type FeatureKind = AreaKind | LineKind;

/** parts holds one line, or the rings of one area. */
interface ProjectedFeature {
  kind: FeatureKind;
  parts: WorldPoint[][];
}

/** Refers to an area instead of its rings, which stay packed until they are read. A line is a single open ring. */
interface SourceFeature {
  kind: FeatureKind;
  geometry: Pick<OsmArea, 'rings'>;
}

export interface FeatureIndex {
  /** The features visible at zoom that may reach box. They are not clipped, so a line's dashes fall alike in every box. */
  findFeatures(zoom: number, box: WorldBox, isIncluded?: (kind: FeatureKind) => boolean): Iterable<ProjectedFeature>;
}

function collectFeatures(sources: ParkSources, bounds: Bounds): SourceFeature[] {
  const linesByKind = joinWaysByKey(sources.ways, (way) => getLineKinds(way.tags));
  linesByKind.set('gridLine', createGridLines(bounds));
  linesByKind.set('parkBoundary', sources.parkBoundary);

  const features: SourceFeature[] = sources.accessLand.map((rings) => ({ kind: 'accessLand', geometry: { rings } }));

  for (const area of sources.areas) {
    const kind = getAreaKind(area.tags);
    if (kind) features.push({ kind, geometry: area });
  }

  for (const [kind, lines] of linesByKind) {
    for (const line of lines) features.push({ kind, geometry: { rings: [line] } });
  }

  return features;
}

export function createFeatureIndex(sources: ParkSources, bounds: Bounds): FeatureIndex {
  const features = collectFeatures(sources, bounds);
  const index = new Flatbush(features.length);

  for (const { geometry } of features) {
    const { rings } = geometry;
    const { west, south, east, north } = getBounds(rings.length === 1 ? rings[0] : rings.flat());
    index.add(west, south, east, north);
  }
  index.finish();

  return {
    *findFeatures(zoom, box, isIncluded = () => true) {
      const { west, south, east, north } = unprojectBox(box, zoom);
      const toleranceM = SIMPLIFY_TOLERANCE_PT * getPointSizeM(getBoundsCenter(bounds), zoom);

      for (const featureIndex of index.search(west, south, east, north)) {
        const { kind, geometry } = features[featureIndex];
        if (zoom < FEATURE_STYLES[kind].minZoom || !isIncluded(kind)) continue;

        yield { kind, parts: geometry.rings.map((part) => projectLineToWorld(simplifyLine(part, toleranceM), zoom)) };
      }
    },
  };
}
