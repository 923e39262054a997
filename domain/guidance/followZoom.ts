import { getMetresPerPoint, MAX_CAMERA_ZOOM } from '@/domain/geo/camera';
import type { ParkManifest } from '@/domain/park/types';
import { clamp } from '@/domain/util/clamp';

import type { Instruction } from './instruction';

/** The length on screen of the way back, at which the route is in view whichever way the map is turned. */
const WAY_BACK_LENGTH_PT = 70;
const MIN_WAY_BACK_ZOOM = 10;
const MAX_WAY_BACK_ZOOM_INCREASE = 0.75;

/** Shows the most detailed tiles at about 1.4 times their size, which reads at arm's length and is still sharp. */
export function getDefaultFollowZoom({ maxZoom, detailZoom }: ParkManifest['tiles']): number {
  return (detailZoom ?? maxZoom) - 0.5;
}

/** followZoom, or, away from the route, the zoom that shows the way back to it. */
export function getInstructionZoom(followZoom: number, instruction: Instruction | undefined): number {
  if (!instruction || !('wayBack' in instruction)) return followZoom;

  const { to, distanceM } = instruction.wayBack;
  const lengthPt = distanceM / getMetresPerPoint({ center: to, zoom: followZoom, headingDeg: 0 });
  const zoomChange = Math.min(MAX_WAY_BACK_ZOOM_INCREASE, Math.log2(WAY_BACK_LENGTH_PT / lengthPt));

  return clamp(followZoom + zoomChange, MIN_WAY_BACK_ZOOM, MAX_CAMERA_ZOOM);
}
