import RBush from 'rbush';

import { createCenteredBox, expandBox, type WorldBox, type WorldPoint } from '../worldPlane';
import type { Label } from './types';

/** The labels placed so far at one zoom. */
export interface LabelIndex {
  labels: Label[];
  /** Whether a label with key is within distancePt of point along both axes. */
  hasRepeat(key: string, point: WorldPoint, distancePt: number): boolean;
  /** Whether label is allowed, and is at least clearancePt from every placed label. */
  canAddLabel(label: Label, clearancePt: number): boolean;
  /** Adds and returns the first of candidates that can be added, if there is one. */
  addFirstFitting(candidates: Label[], clearancePt: number): Label | undefined;
}

export function createLabelIndex(isAllowed: (label: Label) => boolean): LabelIndex {
  const labels: Label[] = [];
  const occupiedBoxes = new RBush<WorldBox>();
  const centersByKey = new Map<string, RBush<WorldBox>>();

  function addLabel(label: Label): void {
    const centers = centersByKey.get(label.key) ?? new RBush<WorldBox>();

    centersByKey.set(label.key, centers.insert(createCenteredBox(label.center, 0, 0)));
    for (const box of label.boxes) occupiedBoxes.insert(box);
    labels.push(label);
  }

  function canAddLabel(label: Label, clearancePt: number): boolean {
    return label.boxes.every((box) => !occupiedBoxes.collides(expandBox(box, clearancePt))) && isAllowed(label);
  }

  return {
    labels,
    canAddLabel,

    hasRepeat: (key, point, distancePt) =>
      centersByKey.get(key)?.collides(createCenteredBox(point, 2 * distancePt, 2 * distancePt)) ?? false,

    addFirstFitting(candidates, clearancePt) {
      const label = candidates.find((candidate) => canAddLabel(candidate, clearancePt));
      if (label) addLabel(label);

      return label;
    },
  };
}
