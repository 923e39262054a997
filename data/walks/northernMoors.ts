import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const NORTHERN_MOORS_WALKS: WalkDefinition[] = [
  {
    id: 'bleaklow-old-glossop',
    name: 'Bleaklow from Old Glossop',
    description:
      'Climb the edge of Yellow Slacks to Bleaklow Head, the second-highest summit in the park. Cross the peat by Hern Stones to Higher Shelf Stones, and return down Doctor’s Gate. The plateau has few landmarks in mist.',
    start: TRAILHEADS.oldGlossop,
    waypoints: [
      { name: 'Lightside', gridReference: 'SK 0583 9525' },
      { name: 'Yellow Slacks', gridReference: 'SK 0702 9563' },
      { name: 'Dowstone Clough', gridReference: 'SK 0850 9555' },
      { name: 'Wain Stones', gridReference: 'SK 0922 9592', isOffPath: true },
      { name: 'Bleaklow Head', summitId: '2808', isSpur: true },
      { name: 'Hern Stones', gridReference: 'SK 0923 9535' },
      { name: 'Higher Shelf Stones', summitId: '2809' },
      { name: 'Crooked Clough', gridReference: 'SK 0930 9399' },
      { name: 'Doctor’s Gate', gridReference: 'SK 0800 9407' },
      { name: 'Mossy Lea', gridReference: 'SK 0604 9465' },
    ],
  },
  {
    id: 'higher-shelf-stones',
    name: 'Higher Shelf Stones',
    description:
      'The shortest way onto Bleaklow, from the top of the Snake Pass. Follow the Pennine Way up Hern Clough, then turn south to the trig point at Higher Shelf Stones. Though short, it crosses high moor where it is easy to get lost in mist.',
    start: TRAILHEADS.snakeSummit,
    waypoints: [
      { name: 'Devil’s Dike', gridReference: 'SK 0949 9385' },
      { name: 'Hern Clough', gridReference: 'SK 0969 9489' },
      { name: 'Hern Stones', gridReference: 'SK 0923 9535' },
      { name: 'Higher Shelf Stones', summitId: '2809' },
      { name: 'Crooked Clough', gridReference: 'SK 0930 9399' },
    ],
  },
  {
    id: 'black-hill-laddow-rocks',
    name: 'Black Hill and Laddow Rocks',
    description:
      'Follow the Pennine Way over Laddow Rocks and up Crowden Great Brook to Black Hill. The return crosses the open moor of Tooleyshaw Moss and White Low, and comes down by Hey Edge.',
    start: TRAILHEADS.crowden,
    waypoints: [
      { name: 'Pennine Way', gridReference: 'SK 0663 9976' },
      { name: 'Laddow Rocks', gridReference: 'SE 0568 0150' },
      { name: 'Black Hill', summitId: '2810', isSpur: true },
      { name: 'Tooleyshaw Moss', gridReference: 'SE 0844 0364' },
      { name: 'White Low path', gridReference: 'SE 0860 0227' },
      { name: 'White Low', summitId: '7731', isOffPath: true },
      { name: 'Westend Moss', gridReference: 'SE 0840 0216', isOffPath: true },
      { name: 'Hey Edge', gridReference: 'SE 0794 0050' },
    ],
  },
  {
    id: 'black-chew-head-featherbed-moss',
    name: 'Black Chew Head and Featherbed Moss',
    description:
      'Climb to Laddow Rocks, then leave the Pennine Way for Black Chew Head and the trig point on Featherbed Moss. The middle of this walk is pathless moor, so keep it for a clear day. Come down by Millstone Rocks.',
    start: TRAILHEADS.crowden,
    waypoints: [
      { name: 'Pennine Way', gridReference: 'SK 0663 9976' },
      { name: 'Laddow Rocks', gridReference: 'SE 0580 0184' },
      { name: 'Black Chew Head', summitId: '3636', isOffPath: true },
      { name: 'Laddow Moss', gridReference: 'SE 0509 0169', isOffPath: true },
      { name: 'Featherbed Moss', summitId: '5610', isOffPath: true },
      { name: 'Mount Skip', gridReference: 'SE 0509 0049', isOffPath: true },
      { name: 'Millstone Rocks', gridReference: 'SK 0526 9982', isOffPath: true },
      { name: 'Lad’s Leap', gridReference: 'SK 0591 9966' },
    ],
  },
  {
    id: 'dove-stone-edges',
    name: 'Dove Stone Edges',
    description:
      'Climb the Chew Road to Chew Reservoir, and follow the edge of the moor north above Dove Stone. A short pathless detour reaches Ashway Moss before the descent to the shore.',
    start: TRAILHEADS.doveStone,
    waypoints: [
      { name: 'Chew Road', gridReference: 'SE 0254 0229' },
      { name: 'Chew Reservoir', gridReference: 'SE 0350 0195' },
      { name: 'Dove Stone Moss', gridReference: 'SE 0274 0298' },
      { name: 'Dove Stone Rocks', gridReference: 'SE 0262 0383' },
      { name: 'Ashway Stone', gridReference: 'SE 0309 0429' },
      { name: 'Ashway Moss', summitId: '19869', isOffPath: true },
      { name: 'Raven Stones', gridReference: 'SE 0329 0479', isOffPath: true },
      { name: 'Ashway Rocks', gridReference: 'SE 0290 0470' },
      { name: 'Ashway Gap', gridReference: 'SE 0225 0447' },
    ],
  },
  {
    id: 'dove-stone-reservoir',
    name: 'Dove Stone Reservoir',
    description:
      'A short circuit of the reservoir, with gritstone edges above on the east and south. It crosses the Yeoman Hey dam at the far end.',
    start: TRAILHEADS.doveStone,
    waypoints: [
      { name: 'Chew Brook', gridReference: 'SE 0191 0315' },
      { name: 'Ashway Gap', gridReference: 'SE 0226 0428' },
      { name: 'Yeoman Hey dam', gridReference: 'SE 0209 0457' },
      { name: 'Dove Stone dam', gridReference: 'SE 0135 0370' },
    ],
  },
  {
    id: 'alphin-pike-chew-valley',
    name: 'Alphin Pike and the Chew Valley',
    description:
      'A steep climb to Alphin Pike, on the western rim of the moors. Follow the edge above the Chew Valley to Chew Reservoir, and come down its service road.',
    start: TRAILHEADS.doveStone,
    waypoints: [
      { name: 'Intake Lane', gridReference: 'SE 0020 0351' },
      { name: 'Alphin Pike', summitId: '19880' },
      { name: 'Wimberry Stones', gridReference: 'SE 0149 0242' },
      { name: 'Wilderness', gridReference: 'SE 0280 0154' },
      { name: 'Chew Reservoir', gridReference: 'SE 0354 0179' },
      { name: 'Chew Road', gridReference: 'SE 0254 0229' },
    ],
  },
  {
    id: 'wessenden-valley',
    name: 'The Wessenden Valley',
    description:
      'Walk up the valley from Marsden past Butterley and Blakeley reservoirs. The Pennine Way then climbs west between Swellands and Black Moss reservoirs, and an old road leads back to the town.',
    start: TRAILHEADS.marsden,
    waypoints: [
      { name: 'Butterley Reservoir', gridReference: 'SE 0501 1031' },
      { name: 'Blakeley Reservoir', gridReference: 'SE 0549 0950' },
      { name: 'Blakeley Clough', gridReference: 'SE 0470 0899' },
      { name: 'Black Moss Reservoir', gridReference: 'SE 0302 0892' },
      { name: 'Redbrook Reservoir', gridReference: 'SE 0284 0947' },
      { name: 'Old Mount Road', gridReference: 'SE 0422 1068' },
    ],
  },
  {
    id: 'west-nab',
    name: 'West Nab',
    description:
      'A short walk to the boulders and trig point of West Nab, above Meltham. Follow the moorland road from Wessenden Head, take the path to the top and return the same way.',
    start: TRAILHEADS.wessendenHead,
    waypoints: [{ name: 'West Nab', summitId: '3647', isSpur: true }],
  },
  {
    id: 'digley-reservoir',
    name: 'Digley Reservoir',
    description:
      'A short circuit of Digley Reservoir, in the fields below Black Hill. It crosses the dam of Bilberry Reservoir and visits the village of Holme.',
    start: TRAILHEADS.digley,
    waypoints: [
      { name: 'Digley Wood', gridReference: 'SE 1059 0721' },
      { name: 'Bilberry dam', gridReference: 'SE 1034 0705' },
      { name: 'Holme', gridReference: 'SE 1077 0598' },
      { name: 'Fieldhead Lane', gridReference: 'SE 1092 0658' },
    ],
  },
  {
    id: 'black-hill-holme',
    name: 'Black Hill from Holme',
    description:
      'Cross the dam of Bilberry Reservoir and climb the old lanes to the Pennine Way, which leads over Dean Clough to Black Hill. Return across the moor and down Issues Road.',
    start: TRAILHEADS.holme,
    waypoints: [
      { name: 'Bilberry dam', gridReference: 'SE 1034 0705' },
      { name: 'Nether Lane', gridReference: 'SE 0918 0728' },
      { name: 'Pennine Way', gridReference: 'SE 0770 0690' },
      { name: 'Black Hill', summitId: '2810', isSpur: true },
      { name: 'Issue Edge', gridReference: 'SE 0843 0564' },
      { name: 'Issues Road', gridReference: 'SE 0885 0587', isOffPath: true },
      { name: 'Meal Hill', gridReference: 'SE 1061 0619' },
    ],
  },
  {
    id: 'holme-moss-three-tops',
    name: 'Three Tops from Holme Moss',
    description:
      'A round of Snailsden Pike End, Dead Edge End and Britland Edge Hill from the top of the Holme Moss road. There is little climbing, but most of it is pathless moor. Keep it for dry, clear weather.',
    start: TRAILHEADS.holmeMoss,
    waypoints: [
      { name: 'Lightens Edge', gridReference: 'SE 1049 0368' },
      { name: 'Herbage Hill', gridReference: 'SE 1218 0358' },
      { name: 'Snailsden Pike End', summitId: '19877', isOffPath: true },
      { name: 'Grains Moss', gridReference: 'SE 1234 0274', isOffPath: true },
      { name: 'Dead Edge End', summitId: '7733', isOffPath: true },
      { name: 'Withens Edge', gridReference: 'SE 1159 0284', isOffPath: true },
      { name: 'Britland Edge Hill', summitId: '19870', isOffPath: true },
      { name: 'Lightens Edge', gridReference: 'SE 1030 0370', isOffPath: true },
    ],
  },
  {
    id: 'langsett-reservoir',
    name: 'Langsett Reservoir',
    description:
      'Follow the wooded north shore to Brookhouse Bridge, and climb onto the heather of Hingcliff Common. The way back passes the ruins of North America Farm and crosses the dam.',
    start: TRAILHEADS.langsettBarn,
    waypoints: [
      { name: 'Langsett Bank', gridReference: 'SE 2051 0031' },
      { name: 'Brookhouse Bridge', gridReference: 'SE 1979 0058' },
      { name: 'Hingcliff Common', gridReference: 'SK 1982 9997' },
      { name: 'North America', gridReference: 'SK 2029 9971' },
      { name: 'Thickwoods', gridReference: 'SK 2109 9949' },
      { name: 'Langsett dam', gridReference: 'SE 2136 0022' },
    ],
  },
  {
    id: 'cut-gate-outer-edge',
    name: 'Cut Gate and Outer Edge',
    description:
      'The Cut Gate bridleway climbs along Mickleden Edge to the watershed above the Derwent. Turn north-west over Outer Edge, and come back to Langsett by Hordron Clough.',
    start: TRAILHEADS.langsettBarn,
    waypoints: [
      { name: 'Brookhouse Bridge', gridReference: 'SE 1979 0058' },
      { name: 'Mickleden Edge', gridReference: 'SK 1913 9849' },
      { name: 'Cut Gate', gridReference: 'SK 1870 9616' },
      { name: 'Outer Edge', gridReference: 'SK 1770 9697' },
      { name: 'Near Cat Clough', gridReference: 'SK 1724 9870' },
      { name: 'Hordron Clough', gridReference: 'SK 1745 9939' },
      { name: 'Hordron Road', gridReference: 'SE 1831 0046' },
    ],
  },
];
