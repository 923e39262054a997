import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const HOPE_VALLEY_WALKS: WalkDefinition[] = [
  {
    id: 'mam-tor-great-ridge',
    name: 'Mam Tor and the Great Ridge',
    description:
      'Climb out of Castleton through Cave Dale and cross the high pastures to Mam Tor. The ridge then runs over Hollins Cross and Back Tor to Lose Hill, with Edale on one side and the Hope Valley on the other.',
    start: TRAILHEADS.castleton,
    waypoints: [
      { name: 'Cave Dale', gridReference: 'SK 1460 8212' },
      { name: 'Windy Knoll', gridReference: 'SK 1261 8289' },
      { name: 'Mam Tor', summitId: '3641' },
      { name: 'Hollins Cross', gridReference: 'SK 1359 8452' },
      { name: 'Back Tor', gridReference: 'SK 1455 8499' },
      { name: 'Lose Hill', summitId: '16493' },
      { name: 'Losehill Farm', gridReference: 'SK 1570 8458' },
      { name: 'Spring House Farm', gridReference: 'SK 1559 8402' },
    ],
  },
  {
    id: 'mam-tor-short',
    name: 'Mam Tor and the Broken Road',
    description:
      'The shortest way up Mam Tor, from the car park just below it. Follow the ridge to Hollins Cross, drop past Mam Farm and climb back along the old road beneath the landslip.',
    start: TRAILHEADS.mamNick,
    waypoints: [
      { name: 'Mam Nick', gridReference: 'SK 1250 8339' },
      { name: 'Mam Tor', summitId: '3641' },
      { name: 'Hollins Cross', gridReference: 'SK 1357 8451' },
      { name: 'Mam Farm', gridReference: 'SK 1331 8399' },
      { name: 'The Broken Road', gridReference: 'SK 1315 8349' },
      { name: 'Blue John Cavern', gridReference: 'SK 1311 8314' },
    ],
  },
  {
    id: 'cave-dale-winnats',
    name: 'Cave Dale and Winnats Pass',
    description:
      'A short circuit of the limestone above Castleton. Go up Cave Dale beneath Peveril Castle, then return past Blue John and Treak Cliff caverns to the foot of Winnats Pass.',
    start: TRAILHEADS.castleton,
    waypoints: [
      { name: 'Cave Dale', gridReference: 'SK 1460 8212' },
      { name: 'Rowter Farm', gridReference: 'SK 1299 8209' },
      { name: 'Winnats Head Farm', gridReference: 'SK 1310 8286' },
      { name: 'Blue John Cavern', gridReference: 'SK 1324 8322' },
      { name: 'Treak Cliff Cavern', gridReference: 'SK 1364 8310' },
      { name: 'Speedwell Cavern', gridReference: 'SK 1414 8264' },
    ],
  },
  {
    id: 'eldon-hill-bradwell-moor',
    name: 'Eldon Hill and Bradwell Moor',
    description:
      'Two grassy tops on the limestone plateau above Peak Forest. Eldon Hill comes first, then the Limestone Way leads south over Old Moor. Both summits are reached over open ground.',
    start: TRAILHEADS.peakForest,
    waypoints: [
      { name: 'Old Dam', gridReference: 'SK 1157 7968' },
      { name: 'Eldon Lane', gridReference: 'SK 1202 8039' },
      { name: 'Eldon Hill', summitId: '19812', isOffPath: true },
      { name: 'Eldon Hill east side', gridReference: 'SK 1224 8105', isOffPath: true },
      { name: 'Old Moor', gridReference: 'SK 1348 8120' },
      { name: 'Limestone Way', gridReference: 'SK 1311 8024' },
      { name: 'Bradwell Moor', summitId: '16495', isOffPath: true },
      { name: 'Limestone Way', gridReference: 'SK 1303 8009', isOffPath: true },
      { name: 'Oxlow Rake', gridReference: 'SK 1230 7984' },
    ],
  },
];
