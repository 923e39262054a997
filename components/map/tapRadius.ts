import { SIZES } from '@/constants/theme';
import { getMetresPerPoint } from '@/domain/geo/camera';

import type { MapController } from './mapController';

/** The ground distance that gives a thin line or a small marker a full-size touch target. */
export function getTapRadiusM({ viewport }: MapController): number {
  return (SIZES.touchTarget / 2) * getMetresPerPoint(viewport.getState().camera);
}
