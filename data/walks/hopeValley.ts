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
    id: 'win-hill-hope-cross',
    name: 'Win Hill and Hope Cross',
    description:
      'A steep climb past Twitchill Farm leads to the rocky top of Win Hill, above Ladybower Reservoir. Follow the broad ridge north-west towards Hope Cross, and come back down the Roman road.',
    start: TRAILHEADS.hope,
    waypoints: [
      { name: 'Twitchill Farm', gridReference: 'SK 1773 8461' },
      { name: 'Win Hill', summitId: '2818', isSpur: true },
      { name: 'Wooler Knoll', gridReference: 'SK 1720 8609' },
      { name: 'Hope Cross', gridReference: 'SK 1613 8738', isSpur: true },
      { name: 'Roman road', gridReference: 'SK 1697 8609' },
      { name: 'Fullwood Stile Farm', gridReference: 'SK 1709 8488' },
    ],
  },
  {
    id: 'cave-dale-winnats',
    name: 'Cave Dale and the Caverns',
    description:
      'A circuit of the limestone above Castleton. Go up Cave Dale beneath Peveril Castle, then return past Blue John and Treak Cliff caverns to the foot of Winnats Pass.',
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
      'Two grassy tops on the limestone plateau above Peak Forest, each reached over open ground. Keep to the line on Eldon Hill, which has a quarry on one side and an open pothole on the other. The Limestone Way then leads south over Old Moor.',
    start: TRAILHEADS.peakForest,
    waypoints: [
      { name: 'Old Dam', gridReference: 'SK 1157 7968' },
      { name: 'Conies Dale', gridReference: 'SK 1220 8065' },
      { name: 'Eldon Hill', summitId: '19812', isOffPath: true },
      { name: 'Eldon Hill path', gridReference: 'SK 1224 8105', isOffPath: true },
      { name: 'Old Moor', gridReference: 'SK 1348 8120' },
      { name: 'Limestone Way', gridReference: 'SK 1311 8024' },
      { name: 'Bradwell Moor', summitId: '16495', isOffPath: true },
      { name: 'Limestone Way', gridReference: 'SK 1303 8009', isOffPath: true },
      { name: 'Oxlow Rake', gridReference: 'SK 1230 7984' },
    ],
  },
  {
    id: 'shatton-edge',
    name: 'Shatton Edge from Bradwell',
    description:
      'Climb out of Bradwell to the track around the head of Over Dale, and cross the heather to the top of Shatton Edge. Descend to Shatton and return through Brough.',
    start: TRAILHEADS.bradwell,
    waypoints: [
      { name: 'Bradwell Edge', gridReference: 'SK 1800 8050' },
      { name: 'Shatton Moor', gridReference: 'SK 1939 8055' },
      { name: 'Shatton Edge', summitId: '16525', isOffPath: true },
      { name: 'Shatton Lane', gridReference: 'SK 1936 8127', isOffPath: true },
      { name: 'Shatton', gridReference: 'SK 1990 8231' },
      { name: 'Townfield Lane', gridReference: 'SK 1899 8238' },
      { name: 'Brough', gridReference: 'SK 1824 8246' },
      { name: 'Grey Ditch', gridReference: 'SK 1778 8168' },
    ],
  },
  {
    id: 'bamford-edge',
    name: 'Bamford Edge',
    description:
      'Climb out of the village to the gritstone of Bamford Edge, which looks over Ladybower Reservoir to Win Hill. Follow the edge past Great Tor, and return across the moor behind it.',
    start: TRAILHEADS.bamford,
    waypoints: [
      { name: 'Bamford Clough', gridReference: 'SK 2115 8382' },
      { name: 'Great Tor', gridReference: 'SK 2110 8458' },
      { name: 'Bamford Edge', gridReference: 'SK 2074 8497', isSpur: true },
      { name: 'Bamford Moor', gridReference: 'SK 2154 8470' },
    ],
  },
  {
    id: 'win-hill-ladybower',
    name: 'Win Hill and Ladybower',
    description:
      'Climb from Thornhill along the hillside to the top of Win Hill. Drop north through the plantations to Ladybower Reservoir, and return past the dam on the old railway.',
    start: TRAILHEADS.thornhill,
    waypoints: [
      { name: 'Thornhill Carrs', gridReference: 'SK 1930 8440' },
      { name: 'Win Hill', summitId: '2818' },
      { name: 'Thornhill Brink', gridReference: 'SK 1838 8514' },
      { name: 'Winhill Plantation', gridReference: 'SK 1886 8559' },
      { name: 'Ladybower shore', gridReference: 'SK 1939 8613' },
      { name: 'Thornhill Trail', gridReference: 'SK 1970 8469' },
    ],
  },
  {
    id: 'hope-edale-ridge',
    name: 'Hope to Edale over Lose Hill',
    description:
      'A one-way walk between two villages on the Hope Valley railway. Climb the nose of Lose Hill, follow the ridge over Back Tor, and descend from Hollins Cross.',
    start: TRAILHEADS.hope,
    waypoints: [
      { name: 'Lose Hill path', gridReference: 'SK 1664 8456' },
      { name: 'Lose Hill', summitId: '16493' },
      { name: 'Back Tor', gridReference: 'SK 1455 8499' },
      { name: 'Hollins Cross', gridReference: 'SK 1359 8452' },
      { name: 'Hollins', gridReference: 'SK 1313 8480' },
    ],
    finish: TRAILHEADS.edale,
  },
];
