import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { SKRSContext2D } from '@napi-rs/canvas';
import sharp, { type Sharp } from 'sharp';

import { BADGE_ART_SIZES_PX, getBadgeArtPath, type BadgeArtSize } from '@/domain/park/paths';

const WEBP_OPTIONS = { quality: 90, effort: 0 };

export function createSharpImage(context: SKRSContext2D): Sharp {
  const { width, height } = context.canvas;
  const pixels = Buffer.from(context.getImageData(0, 0, width, height).data);

  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

async function resizeImage(image: Sharp, sizePx: number): Promise<Sharp> {
  const pixels = await image.resize(sizePx).removeAlpha().raw().toBuffer();

  return sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 3 } });
}

/** Writes one drawing at each size, in colour and in greys. The files are opaque squares; the app clips them. */
export async function writeBadgeFiles(context: SKRSContext2D, refId: string, outputDirectory: string): Promise<void> {
  const drawing = createSharpImage(context);

  for (const size of Object.keys(BADGE_ART_SIZES_PX) as BadgeArtSize[]) {
    const earnedPath = path.join(outputDirectory, getBadgeArtPath(refId, 'earned', size));
    const lockedPath = path.join(outputDirectory, getBadgeArtPath(refId, 'locked', size));
    const image = (await resizeImage(drawing, BADGE_ART_SIZES_PX[size])).webp(WEBP_OPTIONS);

    await mkdir(path.dirname(earnedPath), { recursive: true });
    await image.toFile(earnedPath);
    // Green rises along every ramp, and extracting it takes half the time of a conversion to greyscale.
    await image.extractChannel('green').toFile(lockedPath);
  }
}
