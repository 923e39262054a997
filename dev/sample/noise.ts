import type { Random } from '@/test/support/random';
import { createNoise2D } from 'simplex-noise';

import type { Point } from './plane';

/** Fractal noise of roughly -1 to 1. Each octave has half the wavelength and half the amplitude of the one before. */
export function createNoise(random: Random, wavelengthM: number, octaveCount = 1): (point: Point) => number {
  const octaves = Array.from({ length: octaveCount }, () => createNoise2D(random));

  return ({ x, y }) => {
    let sum = 0;
    let scale = 1;

    for (const getOctave of octaves) {
      sum += getOctave((x * scale) / wavelengthM, (y * scale) / wavelengthM) / scale;
      scale *= 2;
    }

    return sum;
  };
}

/** A smooth random displacement, which makes straight lines wind. */
export function createWarp(random: Random, wavelengthM: number, amplitudeM: number): (point: Point) => Point {
  const getOffsetX = createNoise(random, wavelengthM, 2);
  const getOffsetY = createNoise(random, wavelengthM, 2);

  return (point) => ({ x: point.x + getOffsetX(point) * amplitudeM, y: point.y + getOffsetY(point) * amplitudeM });
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

/** Uniformly distributed over the disc of radiusM around center. */
export function pickPointNear(random: Random, center: Point, radiusM: number): Point {
  const angleRad = random() * 2 * Math.PI;
  const distanceM = Math.sqrt(random()) * radiusM;

  return { x: center.x + Math.cos(angleRad) * distanceM, y: center.y + Math.sin(angleRad) * distanceM };
}
