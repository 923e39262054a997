import { METRES_PER_MILE } from '@/domain/format/units';

import { TRAILHEADS } from './walks/trailheads';
import type { WalkDefinition } from './walks/types';

export interface StageDefinition extends WalkDefinition {
  stageNumber: number;
}

export interface EventDefinition extends WalkDefinition {
  publishedLengthM: number;
}

export const BOUNDARY_WALK_STAGES: StageDefinition[] = [
  {
    id: 'boundary-walk-1',
    stageNumber: 1,
    name: 'Buxton to Peak Forest',
    description: 'From Buxton to Peak Forest.',
    start: TRAILHEADS.buxton,
    waypoints: [],
    finish: TRAILHEADS.peakForest,
  },
  {
    id: 'boundary-walk-2',
    stageNumber: 2,
    name: 'Peak Forest to Hayfield',
    description: 'From Peak Forest to Hayfield.',
    start: TRAILHEADS.peakForest,
    waypoints: [],
    finish: TRAILHEADS.hayfield,
  },
  {
    id: 'boundary-walk-3',
    stageNumber: 3,
    name: 'Hayfield to Old Glossop',
    description: 'From Hayfield to Old Glossop.',
    start: TRAILHEADS.hayfield,
    waypoints: [],
    finish: TRAILHEADS.oldGlossop,
  },
  {
    id: 'boundary-walk-4',
    stageNumber: 4,
    name: 'Old Glossop to Greenfield',
    description: 'From Old Glossop to Greenfield.',
    start: TRAILHEADS.oldGlossop,
    waypoints: [],
    finish: TRAILHEADS.doveStone,
  },
  {
    id: 'boundary-walk-5',
    stageNumber: 5,
    name: 'Greenfield to Marsden',
    description: 'From Greenfield to Marsden.',
    start: TRAILHEADS.doveStone,
    waypoints: [],
    finish: TRAILHEADS.marsden,
  },
  {
    id: 'boundary-walk-6',
    stageNumber: 6,
    name: 'Marsden to Holme',
    description: 'From Marsden to Holme.',
    start: TRAILHEADS.marsden,
    waypoints: [],
    finish: TRAILHEADS.holme,
  },
  {
    id: 'boundary-walk-7',
    stageNumber: 7,
    name: 'Holme to Langsett',
    description: 'From Holme to Langsett.',
    start: TRAILHEADS.holme,
    waypoints: [],
    finish: TRAILHEADS.langsett,
  },
  {
    id: 'boundary-walk-8',
    stageNumber: 8,
    name: 'Langsett to Low Bradfield',
    description: 'From Langsett to Low Bradfield.',
    start: TRAILHEADS.langsett,
    waypoints: [],
    finish: TRAILHEADS.lowBradfield,
  },
  {
    id: 'boundary-walk-9',
    stageNumber: 9,
    name: 'Low Bradfield to Ringinglow',
    description: 'From Low Bradfield to Ringinglow.',
    start: TRAILHEADS.lowBradfield,
    waypoints: [],
    finish: TRAILHEADS.ringinglow,
  },
  {
    id: 'boundary-walk-10',
    stageNumber: 10,
    name: 'Ringinglow to Millthorpe',
    description: 'From Ringinglow to Millthorpe.',
    start: TRAILHEADS.ringinglow,
    waypoints: [],
    finish: TRAILHEADS.millthorpe,
  },
  {
    id: 'boundary-walk-11',
    stageNumber: 11,
    name: 'Millthorpe to Beeley',
    description: 'From Millthorpe to Beeley.',
    start: TRAILHEADS.millthorpe,
    waypoints: [],
    finish: TRAILHEADS.beeley,
  },
  {
    id: 'boundary-walk-12',
    stageNumber: 12,
    name: 'Beeley to Winster',
    description: 'From Beeley to Winster.',
    start: TRAILHEADS.beeley,
    waypoints: [],
    finish: TRAILHEADS.winster,
  },
  {
    id: 'boundary-walk-13',
    stageNumber: 13,
    name: 'Winster to Roystone Grange',
    description: 'From Winster to Roystone Grange.',
    start: TRAILHEADS.winster,
    waypoints: [],
    finish: TRAILHEADS.roystoneGrange,
  },
  {
    id: 'boundary-walk-14',
    stageNumber: 14,
    name: 'Roystone Grange to Thorpe',
    description: 'From Roystone Grange to Thorpe.',
    start: TRAILHEADS.roystoneGrange,
    waypoints: [],
    finish: TRAILHEADS.thorpe,
  },
  {
    id: 'boundary-walk-15',
    stageNumber: 15,
    name: 'Thorpe to Waterfall',
    description: 'From Thorpe to Waterfall.',
    start: TRAILHEADS.thorpe,
    waypoints: [],
    finish: TRAILHEADS.waterfall,
  },
  {
    id: 'boundary-walk-16',
    stageNumber: 16,
    name: 'Waterfall to Tittesworth',
    description: 'From Waterfall to Tittesworth.',
    start: TRAILHEADS.waterfall,
    waypoints: [],
    finish: TRAILHEADS.tittesworth,
  },
  {
    id: 'boundary-walk-17',
    stageNumber: 17,
    name: 'Tittesworth to Wildboarclough',
    description: 'From Tittesworth to Wildboarclough.',
    start: TRAILHEADS.tittesworth,
    waypoints: [],
    finish: TRAILHEADS.wildboarclough,
  },
  {
    id: 'boundary-walk-18',
    stageNumber: 18,
    name: 'Wildboarclough to Bollington',
    description: 'From Wildboarclough to Bollington.',
    start: TRAILHEADS.wildboarclough,
    waypoints: [],
    finish: TRAILHEADS.bollington,
  },
  {
    id: 'boundary-walk-19',
    stageNumber: 19,
    name: 'Bollington to Whaley Bridge',
    description: 'From Bollington to Whaley Bridge.',
    start: TRAILHEADS.bollington,
    waypoints: [],
    finish: TRAILHEADS.whaleyBridge,
  },
  {
    id: 'boundary-walk-20',
    stageNumber: 20,
    name: 'Whaley Bridge to Buxton',
    description: 'From Whaley Bridge to Buxton.',
    start: TRAILHEADS.whaleyBridge,
    waypoints: [],
    finish: TRAILHEADS.buxton,
  },
];

export const LIMESTONE_WAY: WalkDefinition = {
  id: 'limestone-way',
  name: 'Limestone Way',
  description: 'From Castleton to Rocester.',
  start: TRAILHEADS.castleton,
  waypoints: [
    { name: 'Miller’s Dale', gridReference: 'SK 1410 7330' },
    { name: 'Monyash', gridReference: 'SK 1498 6656' },
    { name: 'Youlgreave', gridReference: 'SK 2090 6400' },
    { name: 'Bonsall', gridReference: 'SK 2790 5830' },
    { name: 'Tissington', gridReference: 'SK 1760 5230' },
  ],
  finish: TRAILHEADS.rocester,
};

export const CHECKPOINT_EVENTS: EventDefinition[] = [
  {
    id: 'white-peak-walk',
    name: 'White Peak Walk',
    description: 'From Monyash.',
    publishedLengthM: Math.round(26 * METRES_PER_MILE),
    start: TRAILHEADS.monyash,
    waypoints: [
      { name: 'Flagg', gridReference: 'SK 1350 6850' },
      { name: 'Waterloo Hotel', gridReference: 'SK 1325 7140' },
      { name: 'Brushfield', gridReference: 'SK 1600 7140' },
      { name: 'Monsal viaduct', gridReference: 'SK 1826 7160' },
      { name: 'Bakewell', gridReference: 'SK 2225 6900' },
      { name: 'Calton Lees', gridReference: 'SK 2570 6820' },
      { name: 'Rowsley', gridReference: 'SK 2560 6590' },
      { name: 'Birchover', gridReference: 'SK 2380 6220' },
      { name: 'Harthill Moor', gridReference: 'SK 2200 6280' },
      { name: 'Long Rake', gridReference: 'SK 1900 6440' },
    ],
  },
  {
    id: 'grindleford-gallop',
    name: 'Grindleford Gallop',
    description: 'From Grindleford.',
    publishedLengthM: Math.round(21 * METRES_PER_MILE),
    start: TRAILHEADS.grindleford,
    waypoints: [
      { name: 'Froggatt', gridReference: 'SK 2440 7610' },
      { name: 'Eyam', gridReference: 'SK 2200 7640' },
      { name: 'Longstone Moor', gridReference: 'SK 1950 7350' },
      { name: 'Great Longstone', gridReference: 'SK 2000 7180' },
      { name: 'Hassop Station', gridReference: 'SK 2175 7055' },
      { name: 'Edensor', gridReference: 'SK 2510 6990' },
      { name: 'Baslow', gridReference: 'SK 2580 7210' },
      { name: 'Baslow Edge', gridReference: 'SK 2600 7430' },
      { name: 'Froggatt Edge', gridReference: 'SK 2490 7640' },
    ],
  },
];

export const BOUNDARY_WALK_ID = 'boundary-walk';

export const BOUNDARY_WALK = {
  id: BOUNDARY_WALK_ID,
  name: 'Peak District Boundary Walk',
  description:
    'A circuit of the whole National Park, clockwise from Buxton and never far from its boundary. It is divided into 20 stages, and each has a badge of its own.',
};

/** Too few of its checkpoints are published to route a line through them. */
export const CHATSWORTH_CHALLENGE = {
  id: 'chatsworth-challenge',
  name: 'Chatsworth Challenge',
  description: 'A circular challenge walk from Baslow. It returns by Monyash, Lathkill Dale, Bakewell and Edensor.',
  publishedLengthM: Math.round(22 * METRES_PER_MILE),
};
