import { HOPE_VALLEY_WALKS } from './hopeValley';
import { KINDER_WALKS } from './kinder';
import type { WalkDefinition } from './types';

/** The day walks. Their waypoints and descriptions are model-labelled from map data, and not checked on foot. */
export const WALK_DEFINITIONS: WalkDefinition[] = [...HOPE_VALLEY_WALKS, ...KINDER_WALKS];
