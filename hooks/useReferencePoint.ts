import type { ReferencePoint } from '@/domain/walks/referencePoint';
import { selectReferencePoint } from '@/store/referencePointStore';

import { useAppStore } from './useAppStore';

/** The searched or tapped point, else the user's position, else the map's centre. It does not change with each fix. */
export function useReferencePoint(): ReferencePoint {
  return useAppStore('referencePoint', selectReferencePoint);
}
