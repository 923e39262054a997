import { TRAILHEADS } from './trailheads';
import type { StageDefinition } from './types';

/** Clockwise from Buxton. A stage's line comes from its OpenStreetMap relation, which passes through its waypoints. */
export const BOUNDARY_WALK_STAGES: StageDefinition[] = [
  {
    id: 'boundary-walk-1',
    name: 'Buxton to Peak Forest',
    stageNumber: 1,
    description:
      'Leave Buxton over the fields to Cowdale, and drop through Deep Dale to the River Wye. Climb to Wormhill, then follow Hay Dale and Dam Dale to Peak Forest.',
    start: TRAILHEADS.buxton,
    waypoints: [
      { name: 'Cowdale', gridReference: 'SK 0825 7198' },
      { name: 'Wormhill', gridReference: 'SK 1229 7419' },
      { name: 'Hay Dale', gridReference: 'SK 1209 7690' },
    ],
    finish: TRAILHEADS.peakForest,
  },
  {
    id: 'boundary-walk-2',
    name: 'Peak Forest to Hayfield',
    stageNumber: 2,
    description:
      'Cross to the edge of Chapel-en-le-Frith and climb past Shireoaks to the gap beside South Head. The way then descends the Sett Valley to Hayfield.',
    start: TRAILHEADS.peakForest,
    waypoints: [
      { name: 'Blackbrook', gridReference: 'SK 0704 8058' },
      { name: 'Shireoaks', gridReference: 'SK 0713 8327' },
      { name: 'Hill Houses', gridReference: 'SK 0502 8696' },
    ],
    finish: TRAILHEADS.hayfield,
  },
  {
    id: 'boundary-walk-3',
    name: 'Hayfield to Old Glossop',
    stageNumber: 3,
    description:
      'Take the Sett Valley Trail to Birch Vale, and cross Lantern Pike to Rowarth. Follow the ridge of Cown Edge before dropping into Glossop.',
    start: TRAILHEADS.hayfield,
    waypoints: [
      { name: 'Birch Vale', gridReference: 'SK 0219 8683' },
      { name: 'Rowarth', gridReference: 'SK 0121 8925' },
      { name: 'Charlestown', gridReference: 'SK 0334 9277' },
    ],
    finish: TRAILHEADS.oldGlossop,
  },
  {
    id: 'boundary-walk-4',
    name: 'Old Glossop to Greenfield',
    stageNumber: 4,
    description:
      'Cross Longdendale at Bottoms Reservoir and climb through Tintwistle to Higher Swineshaw Reservoir. Tracks lead round the foot of the moors by Carrbrook to Dove Stone.',
    start: TRAILHEADS.oldGlossop,
    waypoints: [
      { name: 'Padfield', gridReference: 'SK 0298 9631' },
      { name: 'Tintwistle', gridReference: 'SK 0218 9716' },
      { name: 'Carrbrook', gridReference: 'SD 9893 0092' },
    ],
    finish: TRAILHEADS.doveStone,
  },
  {
    id: 'boundary-walk-5',
    name: 'Greenfield to Marsden',
    stageNumber: 5,
    description:
      'Climb from Dove Stone and follow the moor’s western edge above Uppermill and Diggle. Cross the watershed from Standedge, and come down the Wessenden Valley to Marsden.',
    start: TRAILHEADS.doveStone,
    waypoints: [
      { name: 'Dick Hill', gridReference: 'SE 0144 0542' },
      { name: 'Diggle Edge', gridReference: 'SE 0140 0859' },
      { name: 'Wessenden', gridReference: 'SE 0580 0890' },
    ],
    finish: TRAILHEADS.marsden,
  },
  {
    id: 'boundary-walk-6',
    name: 'Marsden to Holme',
    stageNumber: 6,
    description:
      'Climb out of Marsden and follow the edge of the moor above Meltham. Old lanes lead south to Digley Reservoir and Holme.',
    start: TRAILHEADS.marsden,
    waypoints: [
      { name: 'Binn Moor', gridReference: 'SE 0650 1159' },
      { name: 'Calmlands', gridReference: 'SE 1000 1011' },
      { name: 'Digley Reservoir', gridReference: 'SE 1034 0705' },
    ],
    finish: TRAILHEADS.holme,
  },
  {
    id: 'boundary-walk-7',
    name: 'Holme to Langsett',
    stageNumber: 7,
    description:
      'Pass the reservoirs below Holme and climb over the moor to Dunford Bridge. The Trans Pennine Trail follows the Don valley before the way turns south to Langsett.',
    start: TRAILHEADS.holme,
    waypoints: [
      { name: 'Hades', gridReference: 'SE 1366 0493' },
      { name: 'Dunford Bridge', gridReference: 'SE 1576 0237' },
      { name: 'Hazlehead', gridReference: 'SE 1879 0274' },
    ],
    finish: TRAILHEADS.langsett,
  },
  {
    id: 'boundary-walk-8',
    name: 'Langsett to Low Bradfield',
    stageNumber: 8,
    description:
      'Pass Midhope Reservoir and follow the ridge to Bolsterstone. Cross the Ewden Valley, and climb over Spout House Hill to High and Low Bradfield.',
    start: TRAILHEADS.langsett,
    waypoints: [
      { name: 'Bolsterstone', gridReference: 'SK 2705 9674' },
      { name: 'Spout House Hill', gridReference: 'SK 2752 9473' },
      { name: 'High Bradfield', gridReference: 'SK 2676 9256' },
    ],
    finish: TRAILHEADS.lowBradfield,
  },
  {
    id: 'boundary-walk-9',
    name: 'Low Bradfield to Ringinglow',
    stageNumber: 9,
    description:
      'Climb through Ughill and cross to the Rivelin Valley. Follow Wyming Brook up to the edge of the moors, and on to Ringinglow.',
    start: TRAILHEADS.lowBradfield,
    waypoints: [
      { name: 'Ughill', gridReference: 'SK 2577 9039' },
      { name: 'Wyming Brook', gridReference: 'SK 2724 8628' },
    ],
    finish: TRAILHEADS.ringinglow,
  },
  {
    id: 'boundary-walk-10',
    name: 'Ringinglow to Millthorpe',
    stageNumber: 10,
    description:
      'Take the Houndkirk Road onto the moor, and cross Blacka Moor. Descend the Cordwell Valley to Millthorpe.',
    start: TRAILHEADS.ringinglow,
    waypoints: [
      { name: 'Houndkirk Moor', gridReference: 'SK 2769 8163' },
      { name: 'Lenny Hill', gridReference: 'SK 2896 8039' },
      { name: 'Totley Moor', gridReference: 'SK 2856 7829' },
    ],
    finish: TRAILHEADS.millthorpe,
  },
  {
    id: 'boundary-walk-11',
    name: 'Millthorpe to Beeley',
    stageNumber: 11,
    description:
      'Climb back out of the Cordwell Valley and cross the moors to Birchen Edge and the hamlet of Robin Hood. The way continues high above Chatsworth, and drops to Beeley.',
    start: TRAILHEADS.millthorpe,
    waypoints: [
      { name: 'Shillito Wood', gridReference: 'SK 2936 7480' },
      { name: 'Robin Hood', gridReference: 'SK 2797 7211' },
      { name: 'Hell Bank', gridReference: 'SK 2835 6834' },
    ],
    finish: TRAILHEADS.beeley,
  },
  {
    id: 'boundary-walk-12',
    name: 'Beeley to Winster',
    stageNumber: 12,
    description:
      'Follow the side of the Derwent valley to Rowsley, and climb to Stanton Moor. Field paths lead on past Birchover to Winster.',
    start: TRAILHEADS.beeley,
    waypoints: [
      { name: 'Rowsley', gridReference: 'SK 2566 6587' },
      { name: 'Stanton Moor', gridReference: 'SK 2469 6290' },
    ],
    finish: TRAILHEADS.winster,
  },
  {
    id: 'boundary-walk-13',
    name: 'Winster to Roystone Grange',
    stageNumber: 13,
    description:
      'Cross Bonsall Moor to Bonsall, then head west through Ible to Grangemill. The High Peak Trail leads on towards Roystone Grange.',
    start: TRAILHEADS.winster,
    waypoints: [
      { name: 'Bonsall', gridReference: 'SK 2791 5833' },
      { name: 'Grangemill', gridReference: 'SK 2437 5767' },
      { name: 'Longcliffe', gridReference: 'SK 2261 5565' },
    ],
    finish: TRAILHEADS.roystoneGrange,
  },
  {
    id: 'boundary-walk-14',
    name: 'Roystone Grange to Thorpe',
    stageNumber: 14,
    description:
      'Walk down the dale from Roystone Grange and over to Parwich. Fields lead south to Fenny Bentley, and across the Tissington Trail to Thorpe.',
    start: TRAILHEADS.roystoneGrange,
    waypoints: [
      { name: 'Parwich', gridReference: 'SK 1895 5449' },
      { name: 'Fenny Bentley', gridReference: 'SK 1745 5010' },
    ],
    finish: TRAILHEADS.thorpe,
  },
  {
    id: 'boundary-walk-15',
    name: 'Thorpe to Waterfall',
    stageNumber: 15,
    description:
      'Cross the Dove and follow the Manifold to Ilam, then climb over to Calton. The Hamps Valley leads to Waterhouses, just below Waterfall.',
    start: TRAILHEADS.thorpe,
    waypoints: [
      { name: 'Ilam', gridReference: 'SK 1352 5084' },
      { name: 'Calton', gridReference: 'SK 1041 5023' },
      { name: 'Waterhouses', gridReference: 'SK 0838 5022' },
    ],
    finish: TRAILHEADS.waterfall,
  },
  {
    id: 'boundary-walk-16',
    name: 'Waterfall to Tittesworth',
    stageNumber: 16,
    description:
      'Follow the Hamps Valley through Ford and Onecote, and climb to the Morridge ridge. Descend by Upper Hulme to Tittesworth Reservoir.',
    start: TRAILHEADS.waterfall,
    waypoints: [
      { name: 'Onecote', gridReference: 'SK 0494 5511' },
      { name: 'Morridge', gridReference: 'SK 0360 6040' },
      { name: 'Upper Hulme', gridReference: 'SK 0114 6079' },
    ],
    finish: TRAILHEADS.tittesworth,
  },
  {
    id: 'boundary-walk-17',
    name: 'Tittesworth to Wildboarclough',
    stageNumber: 17,
    description:
      'Climb from Meerbrook over the shoulder of Gun, and cross the River Dane. Field paths pass the Wild Boar Inn on the way to Wildboarclough.',
    start: TRAILHEADS.tittesworth,
    waypoints: [
      { name: 'Meerbrook', gridReference: 'SJ 9885 6080' },
      { name: 'River Dane', gridReference: 'SJ 9561 6426' },
      { name: 'Wild Boar Inn', gridReference: 'SJ 9595 6715' },
    ],
    finish: TRAILHEADS.wildboarclough,
  },
  {
    id: 'boundary-walk-18',
    name: 'Wildboarclough to Bollington',
    stageNumber: 18,
    description:
      'A hilly stage that starts over Shutlingsloe and drops through Macclesfield Forest. Cross Tegg’s Nose and Kerridge Hill to reach Bollington.',
    start: TRAILHEADS.wildboarclough,
    waypoints: [
      { name: 'Ridgegate Reservoir', gridReference: 'SJ 9541 7124' },
      { name: 'Tegg’s Nose', gridReference: 'SJ 9479 7259' },
      { name: 'Tower Hill', gridReference: 'SJ 9477 7578' },
    ],
    finish: TRAILHEADS.bollington,
  },
  {
    id: 'boundary-walk-19',
    name: 'Bollington to Whaley Bridge',
    stageNumber: 19,
    description:
      'Climb to Bakestonedale Moor, descend to the Macclesfield Canal and turn east through Lyme Park. Field paths lead down past Toddbrook Reservoir to Whaley Bridge.',
    start: TRAILHEADS.bollington,
    waypoints: [
      { name: 'Bakestonedale Moor', gridReference: 'SJ 9561 7996' },
      { name: 'Wood Lanes', gridReference: 'SJ 9374 8158' },
      { name: 'Lyme Park', gridReference: 'SJ 9628 8239' },
    ],
    finish: TRAILHEADS.whaleyBridge,
  },
  {
    id: 'boundary-walk-20',
    name: 'Whaley Bridge to Buxton',
    stageNumber: 20,
    description:
      'Follow the Goyt Valley from Taxal past Fernilee and Errwood reservoirs. Cross Wild Moor, and descend into Buxton to close the circuit.',
    start: TRAILHEADS.whaleyBridge,
    waypoints: [
      { name: 'Taxal', gridReference: 'SK 0063 7979' },
      { name: 'Errwood Reservoir', gridReference: 'SK 0173 7515' },
      { name: 'Wild Moor', gridReference: 'SK 0251 7455' },
    ],
    finish: TRAILHEADS.buxton,
  },
];
