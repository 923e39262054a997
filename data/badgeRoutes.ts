import { METRES_PER_MILE } from '@/domain/format/units';

import { TRAILHEADS } from './walks/trailheads';
import type { EventDefinition, WalkDefinition } from './walks/types';

export { BOUNDARY_WALK_STAGES } from './walks/boundaryWalk';

export const BOUNDARY_WALK_ID = 'boundary-walk';

export const BOUNDARY_WALK = {
  id: BOUNDARY_WALK_ID,
  name: 'Peak District Boundary Walk',
  description:
    'A circuit of the whole National Park, clockwise from Buxton and never far from its boundary. It is divided into 20 stages, and each has a badge of its own.',
};

/** Its line comes from its OpenStreetMap relation, without the spur to Matlock. */
export const LIMESTONE_WAY: WalkDefinition = {
  id: 'limestone-way',
  name: 'Limestone Way',
  description:
    'A waymarked trail down the length of the White Peak, from Castleton to Rocester in the Dove valley. It passes through Miller’s Dale, Monyash, Youlgreave and Tissington.',
  start: TRAILHEADS.castleton,
  waypoints: [
    { name: 'Miller’s Dale', gridReference: 'SK 1409 7330' },
    { name: 'Monyash', gridReference: 'SK 1498 6655' },
    { name: 'Youlgreave', gridReference: 'SK 2089 6400' },
    { name: 'Bonsall', gridReference: 'SK 2727 5834' },
    { name: 'Parwich', gridReference: 'SK 1888 5440' },
    { name: 'Tissington', gridReference: 'SK 1764 5225' },
    { name: 'Thorpe', gridReference: 'SK 1564 5012' },
  ],
  finish: TRAILHEADS.rocester,
};

/** Events with no published line. The waypoints are the checkpoints that participants' reports name. */
export const CHECKPOINT_EVENTS: EventDefinition[] = [
  {
    id: 'white-peak-walk',
    name: 'White Peak Walk',
    publishedLengthM: Math.round(26 * METRES_PER_MILE),
    description:
      'A circular challenge walk from Monyash. Its checkpoints lead by Flagg and Brushfield to the Monsal viaduct and Bakewell, and back by Calton Lees, Rowsley and Harthill Moor.',
    start: TRAILHEADS.monyash,
    waypoints: [
      { name: 'Flagg', gridReference: 'SK 1344 6853' },
      { name: 'Waterloo Hotel', gridReference: 'SK 1321 7140' },
      { name: 'Brushfield', gridReference: 'SK 1591 7150' },
      { name: 'Monsal viaduct', gridReference: 'SK 1817 7163' },
      { name: 'Bakewell', gridReference: 'SK 2224 6900' },
      { name: 'Calton Lees', gridReference: 'SK 2572 6822' },
      { name: 'Rowsley', gridReference: 'SK 2556 6587' },
      { name: 'Stanton Moor', gridReference: 'SK 2474 6300' },
      { name: 'Harthill Moor', gridReference: 'SK 2229 6265' },
      { name: 'Long Rake', gridReference: 'SK 1929 6447' },
    ],
  },
  {
    id: 'grindleford-gallop',
    name: 'Grindleford Gallop',
    publishedLengthM: Math.round(21 * METRES_PER_MILE),
    description:
      'A circular event for runners and walkers from Grindleford. It goes out by Eyam and Longstone Moor to the Monsal Trail, and returns through Chatsworth and along the edges above Baslow and Froggatt.',
    start: TRAILHEADS.grindleford,
    waypoints: [
      { name: 'Froggatt', gridReference: 'SK 2440 7614' },
      { name: 'Riley Graves', gridReference: 'SK 2299 7636' },
      { name: 'Eyam', gridReference: 'SK 2200 7641' },
      { name: 'Tideswell Lane', gridReference: 'SK 2021 7655' },
      { name: 'Longstone Moor', gridReference: 'SK 1946 7351' },
      { name: 'Great Longstone', gridReference: 'SK 1993 7180' },
      { name: 'Monsal Trail', gridReference: 'SK 2019 7113' },
      { name: 'Hassop Station', gridReference: 'SK 2175 7056' },
      { name: 'Bakewell golf course', gridReference: 'SK 2257 6915' },
      { name: 'Edensor', gridReference: 'SK 2506 6993' },
      { name: 'Chatsworth', gridReference: 'SK 2574 7049' },
      { name: 'Baslow', gridReference: 'SK 2585 7217' },
      { name: 'Baslow Edge', gridReference: 'SK 2616 7409' },
      { name: 'Froggatt Edge', gridReference: 'SK 2487 7655' },
    ],
  },
];

/** Too few of its checkpoints are published to route a line through them. */
export const CHATSWORTH_CHALLENGE = {
  id: 'chatsworth-challenge',
  name: 'Chatsworth Challenge',
  description: 'A circular challenge walk from Baslow. It returns by Monyash, Lathkill Dale, Bakewell and Edensor.',
  publishedLengthM: Math.round(22 * METRES_PER_MILE),
};
