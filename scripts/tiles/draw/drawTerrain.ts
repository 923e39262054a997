import { createCanvas, ImageData, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

import {
  CONTOUR_INTERVAL_M,
  CONTOUR_STROKE,
  INDEX_CONTOUR_INTERVAL_M,
  INDEX_CONTOUR_STROKE,
  LOWLAND_TINT,
  RELIEF_HIGHLIGHT,
  RELIEF_SHADOW,
  type Tint,
} from '@/constants/mapStyle';

import type { BlockScene } from '../blockScene';
import { traceContours, type Contour } from '../contours';
import { sampleHeightField, type HeightField } from '../heightField';
import { expandBox, getPointSizeM, getRangeBox, unprojectFromWorld } from '../worldPlane';
import { getZoomStyle } from '../zoomStyles';
import { addShapeToPath, setStroke } from './drawShapes';

/** Samples beyond the block, which keep the one-sided slopes and contour ends at the field's edge out of sight. */
const MARGIN_SAMPLE_COUNT = 4;

/** A unit vector towards a light 45° above the north-west horizon, with y increasing southwards. */
const SUN_DIRECTION = { x: -0.5, y: -0.5, z: Math.SQRT1_2 };
const SHADOW_CONTRAST = 2.4;

/** The lowland tint is full below the first height and absent above the second. */
const LOWLAND_HEIGHTS_M = { full: 100, none: 380 };

/** The relief and contours of one block. */
export interface TerrainLayers {
  /** Both images have one pixel for each height sample, margin included. */
  lowland: Canvas;
  relief: Canvas;
  contours: Contour[];
}

export function createTerrainLayers({ terrain, range }: BlockScene): TerrainLayers {
  const { sampleStepPt, reliefExaggeration, contourIntervalM } = getZoomStyle(range.zoom);
  const box = expandBox(getRangeBox(range), MARGIN_SAMPLE_COUNT * sampleStepPt);
  const field = sampleHeightField(terrain, range.zoom, box, sampleStepPt);

  return {
    lowland: tintLowland(field),
    relief: shadeRelief(field, reliefExaggeration),
    contours: traceContours(field, contourIntervalM),
  };
}

function getSampleSpacingM({ zoom, box, stepPt }: HeightField, row: number): number {
  const y = box.minY + (row + 0.5) * stepPt;

  return stepPt * getPointSizeM(unprojectFromWorld({ x: box.minX, y }, zoom), zoom);
}

function setPixel(pixels: Uint8ClampedArray, index: number, { rgb, maxOpacity }: Tint, strength: number): void {
  pixels[4 * index] = rgb[0];
  pixels[4 * index + 1] = rgb[1];
  pixels[4 * index + 2] = rgb[2];
  pixels[4 * index + 3] = 255 * maxOpacity * Math.min(1, strength);
}

function createFieldImage({ columnCount, rowCount }: HeightField, pixels: Uint8ClampedArray): Canvas {
  const canvas = createCanvas(columnCount, rowCount);
  canvas.getContext('2d').putImageData(new ImageData(pixels, columnCount, rowCount), 0, 0);

  return canvas;
}

function tintLowland(field: HeightField): Canvas {
  const { full, none } = LOWLAND_HEIGHTS_M;
  const pixels = new Uint8ClampedArray(4 * field.heightsM.length);
  field.heightsM.forEach((heightM, index) => setPixel(pixels, index, LOWLAND_TINT, (none - heightM) / (none - full)));

  return createFieldImage(field, pixels);
}

/** Level ground is transparent, so it keeps the colour of its land cover. */
function shadeRelief(field: HeightField, exaggeration: number): Canvas {
  const { columnCount, rowCount, heightsM } = field;
  const pixels = new Uint8ClampedArray(4 * heightsM.length);

  for (let row = 1; row < rowCount - 1; row++) {
    const slopeScale = exaggeration / (2 * getSampleSpacingM(field, row));

    for (let column = 1; column < columnCount - 1; column++) {
      const index = row * columnCount + column;
      const slopeX = (heightsM[index + 1] - heightsM[index - 1]) * slopeScale;
      const slopeY = (heightsM[index + columnCount] - heightsM[index - columnCount]) * slopeScale;
      const illumination =
        (SUN_DIRECTION.z - slopeX * SUN_DIRECTION.x - slopeY * SUN_DIRECTION.y) /
        Math.sqrt(1 + slopeX ** 2 + slopeY ** 2);
      const brightening = illumination - SUN_DIRECTION.z;

      if (brightening > 0) setPixel(pixels, index, RELIEF_HIGHLIGHT, brightening / (1 - SUN_DIRECTION.z));
      else setPixel(pixels, index, RELIEF_SHADOW, Math.tanh(-SHADOW_CONTRAST * brightening));
    }
  }

  return createFieldImage(field, pixels);
}

export function drawFieldImage(context: SKRSContext2D, { range }: BlockScene, image: Canvas): void {
  const { sampleStepPt } = getZoomStyle(range.zoom);
  const marginPt = MARGIN_SAMPLE_COUNT * sampleStepPt;

  context.drawImage(image, -marginPt, -marginPt, image.width * sampleStepPt, image.height * sampleStepPt);
}

export function drawContours(context: SKRSContext2D, { range, shapes }: BlockScene, { contours }: TerrainLayers): void {
  const { contourIntervalM, contourOpacity, lineScale } = getZoomStyle(range.zoom);
  const { minX, minY } = getRangeBox(range);

  context.save();
  context.globalAlpha = contourOpacity;

  // The terrain is too coarse to follow a shore, so water is clipped out.
  context.beginPath();
  context.rect(0, 0, context.canvas.width, context.canvas.height);
  addShapeToPath(context, shapes.water?.flat() ?? []);
  context.clip('evenodd');

  for (const { heightM, lines } of contours) {
    const isIndex = contourIntervalM === CONTOUR_INTERVAL_M && heightM % INDEX_CONTOUR_INTERVAL_M === 0;
    setStroke(context, isIndex ? INDEX_CONTOUR_STROKE : CONTOUR_STROKE, isIndex ? lineScale : Math.max(1, lineScale));

    for (const line of lines) {
      context.beginPath();
      for (const { x, y } of line) context.lineTo(x - minX, y - minY);
      context.stroke();
    }
  }

  context.restore();
}
