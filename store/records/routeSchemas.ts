import { z } from 'zod';

import type { Coordinate } from '@/domain/geo/types';

function isCoordinate(value: unknown): boolean {
  return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

export const coordinateSchema = z.custom<Coordinate>(isCoordinate);

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  // One check of the whole array: z.array would copy each of a route's thousands of vertices.
  coordinates: z.custom<Coordinate[]>(
    (value) => Array.isArray(value) && value.length >= 2 && value.every(isCoordinate),
  ),
});

export const routeLineSchema = z.object({
  geometry: lineStringSchema,
  offPathRanges: z.array(z.tuple([z.number(), z.number()])),
});

const turnSchema = z.object({
  index: z.number(),
  direction: z.enum(['left', 'right', 'straight', 'bear left', 'bear right']),
  text: z.string(),
  isUTurn: z.boolean().optional(),
});

export const routeSchema = routeLineSchema.extend({
  id: z.string(),
  name: z.string(),
  lengthM: z.number(),
  offPathLengthM: z.number(),
  ascentM: z.number(),
  maxHeightM: z.number(),
  circular: z.boolean(),
  startPt: coordinateSchema,
  endPt: coordinateSchema,
  stiles: z.number(),
  gates: z.number(),
  passesPub: z.boolean(),
  nearNTParking: z.boolean(),
  nearNPParking: z.boolean(),
  summitIds: z.array(z.string()),
  turns: z.array(turnSchema),
});
