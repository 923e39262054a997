import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

import { AREA_STYLES, FEATURE_COLORS } from '@/constants/mapStyle';

import type { BlockScene } from '../blockScene';
import { SHEET_PRODUCTS } from '../rasterSheets';
import { getRangeBox, PIXELS_PER_POINT } from '../worldPlane';
import { fadeMapEdge, fadeOutsidePark } from './drawMapEdge';
import { drawPattern } from './drawPatterns';
import { drawAreas, drawLines, fillShapes } from './drawShapes';
import { clipToSheets, drawSheets } from './drawSheets';
import { createTerrainLayers, drawContours, drawFieldImage, type TerrainLayers } from './drawTerrain';

/** Keeps the dense network of rights of way from hiding the relief when zoomed out. */
const RIGHT_OF_WAY_OPACITIES: Partial<Record<number, number>> = { 11: 0.55, 12: 0.85 };

function drawLand(context: SKRSContext2D, scene: BlockScene, { lowland }: TerrainLayers): void {
  context.fillStyle = FEATURE_COLORS.land;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  drawFieldImage(context, scene, lowland);
}

function drawRightsOfWay(context: SKRSContext2D, scene: BlockScene): void {
  context.save();
  context.globalAlpha = RIGHT_OF_WAY_OPACITIES[scene.range.zoom] ?? 1;
  drawLines(context, scene, ['footpath', 'bridleway']);
  context.restore();
}

function drawVectorMap(context: SKRSContext2D, scene: BlockScene, terrainLayers: TerrainLayers): void {
  drawLand(context, scene, terrainLayers);
  drawAreas(context, scene, ['builtUp', 'parkland', 'accessLand', 'rock', 'wetland', 'wood']);
  drawPattern(context, scene, 'wetland');
  drawPattern(context, scene, 'wood');
  drawFieldImage(context, scene, terrainLayers.relief);
  drawLines(context, scene, ['stream', 'namedStream', 'river']);
  drawAreas(context, scene, ['water', 'building']);
  drawLines(context, scene, ['gridLine', 'parkBoundary']);
  // Roads cover the paths that are their pavements.
  drawLines(context, scene, ['otherPath']);
  drawLines(context, scene, ['track', 'driveway', 'street']);
  // Contours cross streets, which would otherwise hide them in a town.
  drawContours(context, scene, terrainLayers);
  drawLines(context, scene, ['lane', 'throughLane', 'bRoad', 'aRoad', 'motorway']);
  drawLines(context, scene, ['railwayTunnel', 'railway']);
  drawRightsOfWay(context, scene);
}

/** Adds what a VectorMap District sheet lacks. */
function drawWalkingDetail(context: SKRSContext2D, scene: BlockScene, terrainLayers: TerrainLayers): void {
  // 'darken' gives the sheet's white ground the colours of the other zooms, and leaves its ink.
  context.save();
  context.globalCompositeOperation = 'darken';
  drawLand(context, scene, terrainLayers);
  context.fillStyle = AREA_STYLES.accessLand.color;
  fillShapes(context, scene.shapes.accessLand);
  context.restore();

  drawContours(context, scene, terrainLayers);
  drawLines(context, scene, ['parkBoundary']);
  drawLines(context, scene, ['otherPath', 'track']);
  drawRightsOfWay(context, scene);
}

/** Draws everything in a block but its labels. The canvas's context is left scaled to points. */
export async function drawBaseMap(scene: BlockScene): Promise<Canvas> {
  const { minX, minY, maxX, maxY } = getRangeBox(scene.range);
  const canvas = createCanvas((maxX - minX) * PIXELS_PER_POINT, (maxY - minY) * PIXELS_PER_POINT);
  const context = canvas.getContext('2d');
  const terrainLayers = createTerrainLayers(scene);

  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  drawVectorMap(context, scene, terrainLayers);

  for (const product of SHEET_PRODUCTS) {
    const sheets = scene.sheets.filter((sheet) => sheet.product === product);
    if (sheets.length === 0) continue;

    context.save();
    clipToSheets(context, scene.range, sheets);
    await drawSheets(context, scene.range, sheets);
    if (product === 'vectorMapDistrict') drawWalkingDetail(context, scene, terrainLayers);
    drawFieldImage(context, scene, terrainLayers.relief);
    context.restore();
  }

  fadeOutsidePark(context, scene);
  fadeMapEdge(context, scene);

  return canvas;
}
