import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const HOPE_VALLEY_WALKS: WalkDefinition[] = [
  {
    id: 'mam-tor-great-ridge',
    name: 'Mam Tor and the Great Ridge',
    description:
      'Climb out of Castleton through Cave Dale and cross the pastures to Mam Tor. The ridge then runs over Hollins Cross and Back Tor to Lose Hill, with Edale on one side and the Hope Valley on the other.',
    start: TRAILHEADS.castleton,
    waypoints: [
      { name: 'Cave Dale', gridReference: 'SK 1480 8230' },
      { name: 'Windy Knoll', gridReference: 'SK 1260 8300' },
      { name: 'Mam Tor', summitId: '3641' },
      { name: 'Hollins Cross', gridReference: 'SK 1360 8452' },
      { name: 'Lose Hill', summitId: '16493' },
      { name: 'Spring House Farm', gridReference: 'SK 1562 8405' },
    ],
  },
];
