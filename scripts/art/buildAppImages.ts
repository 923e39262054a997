/* Draws the images in assets/ from an invented hill, so that the repository holds nothing derived from source data. */

import path from 'node:path';

import type { SKRSContext2D } from '@napi-rs/canvas';

import { REGION_RAMPS } from '@/constants/badgeColors';
import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { runCommand } from '@/scripts/build/runCommand';

import { createBadgeContext, createCirclePath, drawContourBands, drawRim, drawSummitTriangle } from './badgeDrawing';
import { createSharpImage } from './badgeFiles';
import { traceContourBands } from './contourBands';

const ASSETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const IMAGE_SIZE_PX = 1024;
const GRID_SIZE = 320;
const RAMP = REGION_RAMPS['Dark Peak'];
/** In radii. Larger than on a badge, so that it is legible on the Home Screen. */
const TRIANGLE_RADIUS = 0.125;

/** A rounded cone whose radius varies with the bearing, which gives it three curved ridges. */
function getInventedHeight(x: number, y: number): number {
  const radius = Math.hypot(x, y);
  const angle = Math.atan2(y, x);
  const ridges = 0.15 * Math.sin(3 * angle + 2.1 * radius - 0.4) + 0.1 * radius * Math.sin(2 * angle - 2.4);
  const gullies = radius * (0.05 * Math.sin(7 * angle - 3 * radius) + 0.02 * Math.sin(12 * angle + 5 * radius));

  return -((radius / (1 + ridges + gullies)) ** 1.25);
}

function drawEmblem(context: SKRSContext2D): SKRSContext2D {
  context.clip(createCirclePath(1));
  drawContourBands(context, traceContourBands(getInventedHeight, RAMP.length - 1, GRID_SIZE), RAMP);
  drawSummitTriangle(context, RAMP, TRIANGLE_RADIUS);
  drawRim(context, RAMP);

  return context;
}

/** diameterFraction is the emblem's share of the icon's width. */
function drawIcon(diameterFraction: number): SKRSContext2D {
  const context = createBadgeContext(IMAGE_SIZE_PX, (IMAGE_SIZE_PX / 2) * diameterFraction);
  const extent = 1 / diameterFraction;
  const background = context.createLinearGradient(0, -extent, 0, extent);
  background.addColorStop(0, RAMP[2]);
  background.addColorStop(1, RAMP[0]);

  context.fillStyle = background;
  context.fillRect(-extent, -extent, 2 * extent, 2 * extent);

  return drawEmblem(context);
}

/** App Store Connect rejects an icon that has an alpha channel. */
async function buildAppImages(): Promise<void> {
  const imagesByFileName = {
    'icon.png': createSharpImage(drawIcon(0.82)).removeAlpha(),
    'watch-icon.png': createSharpImage(drawIcon(0.9)).removeAlpha(),
    'splash.png': createSharpImage(drawEmblem(createBadgeContext(IMAGE_SIZE_PX))),
  };

  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

runCommand(buildAppImages);
