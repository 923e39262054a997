import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createListenerSet } from '@/services/listenerSet';

const TASK_NAME = 'walk-tracking';

export interface TrackingTask {
  name: string;
  /** Returns the unsubscribe function. */
  addListener(onLocations: (locations: LocationObject[]) => void): () => void;
}

/** Defines the background task that receives a walk's fixes, with the screen on or locked. */
export function defineTrackingTask(): TrackingTask {
  const { addListener, emitEvent } = createListenerSet<LocationObject[]>();

  defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // An error carries no fix. Guidance reports the silence as a weak signal.
    if (!error) emitEvent(data.locations);
  });

  return { name: TASK_NAME, addListener };
}
