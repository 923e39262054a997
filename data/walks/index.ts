import { DOVE_AND_MANIFOLD_WALKS } from './doveAndManifold';
import { EASTERN_EDGES_WALKS } from './easternEdges';
import { GOYT_AND_CHESHIRE_WALKS } from './goytAndCheshire';
import { HOPE_VALLEY_WALKS } from './hopeValley';
import { KINDER_WALKS } from './kinder';
import { NORTHERN_MOORS_WALKS } from './northernMoors';
import { STAFFORDSHIRE_MOORLANDS_WALKS } from './staffordshireMoorlands';
import type { WalkDefinition } from './types';
import { UPPER_DERWENT_WALKS } from './upperDerwent';
import { WYE_AND_LATHKILL_WALKS } from './wyeAndLathkill';

/** The day walks. Their waypoints and descriptions are model-labelled from map data, and not checked on foot. */
export const WALK_DEFINITIONS: WalkDefinition[] = [
  ...DOVE_AND_MANIFOLD_WALKS,
  ...EASTERN_EDGES_WALKS,
  ...GOYT_AND_CHESHIRE_WALKS,
  ...HOPE_VALLEY_WALKS,
  ...KINDER_WALKS,
  ...NORTHERN_MOORS_WALKS,
  ...STAFFORDSHIRE_MOORLANDS_WALKS,
  ...UPPER_DERWENT_WALKS,
  ...WYE_AND_LATHKILL_WALKS,
];
