import type { SKRSContext2D } from '@napi-rs/canvas';

import { FEATURE_COLORS } from '@/constants/mapStyle';

import type { BlockScene } from '../blockScene';
import { SHEET_PRODUCTS, type RasterSheet } from '../rasterSheets';
import { createBlockContext } from './blockCanvas';
import { fadeMapEdge, fadeOutsidePark } from './drawMapEdge';
import { drawPattern } from './drawPatterns';
import { drawAreas, drawLines } from './drawShapes';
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

/** Draws VectorMap District sheets, and what they lack for a walker. */
async function drawDistrictMap(
  context: SKRSContext2D,
  scene: BlockScene,
  terrainLayers: TerrainLayers,
  sheets: RasterSheet[],
): Promise<void> {
  drawLand(context, scene, terrainLayers);
  drawAreas(context, scene, ['accessLand', 'water']);

  // The sheets' white ground takes the colours beneath, and their pale woods stay darker than the ground.
  context.save();
  context.globalCompositeOperation = 'multiply';
  await drawSheets(context, scene.range, sheets);
  context.restore();

  drawContours(context, scene, terrainLayers);
  drawLines(context, scene, ['parkBoundary']);
  drawLines(context, scene, ['otherPath', 'track']);
  drawRightsOfWay(context, scene);
}

/** Draws everything in a block but its labels. */
export async function drawBaseMap(scene: BlockScene): Promise<SKRSContext2D> {
  const context = createBlockContext(scene.range);
  const terrainLayers = createTerrainLayers(scene);

  drawVectorMap(context, scene, terrainLayers);

  for (const product of SHEET_PRODUCTS) {
    const sheets = scene.sheets.filter((sheet) => sheet.product === product);
    if (sheets.length === 0) continue;

    context.save();
    clipToSheets(context, scene.range, sheets);
    if (product === 'vectorMapDistrict') await drawDistrictMap(context, scene, terrainLayers, sheets);
    else await drawSheets(context, scene.range, sheets);
    drawFieldImage(context, scene, terrainLayers.relief);
    context.restore();
  }

  fadeOutsidePark(context, scene);
  fadeMapEdge(context, scene);

  return context;
}
