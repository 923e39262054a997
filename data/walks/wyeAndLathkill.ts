import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const WYE_AND_LATHKILL_WALKS: WalkDefinition[] = [
  {
    id: 'monsal-dale',
    name: 'Monsal Dale and the Viaduct',
    description:
      'Cross the Headstone Viaduct and climb the track towards Brushfield. Drop through the woods to the River Wye, and follow it back up Monsal Dale past the weir.',
    start: TRAILHEADS.monsalHead,
    waypoints: [
      { name: 'Headstone Viaduct', gridReference: 'SK 1815 7163' },
      { name: 'Putwell Hill', gridReference: 'SK 1739 7173' },
      { name: 'Brushfield Hough', gridReference: 'SK 1671 7124' },
      { name: 'Lees Bottom', gridReference: 'SK 1704 7075' },
      { name: 'Monsal Dale', gridReference: 'SK 1729 7151' },
    ],
  },
  {
    id: 'ashford-monsal-head',
    name: 'Ashford in the Water and Monsal Head',
    description:
      'Climb Pennyunk Lane to the view from Monsal Head, and walk down Monsal Dale beside the Wye. Great Shacklow Wood leads back to the Sheepwash Bridge.',
    start: TRAILHEADS.ashford,
    waypoints: [
      { name: 'Pennyunk Lane', gridReference: 'SK 1847 7067' },
      { name: 'Monsal Head', gridReference: 'SK 1844 7154', isSpur: true },
      { name: 'Monsal Dale', gridReference: 'SK 1699 7097' },
      { name: 'Great Shacklow Wood', gridReference: 'SK 1761 6981' },
      { name: 'Sheepwash Bridge', gridReference: 'SK 1943 6962' },
    ],
  },
  {
    id: 'monsal-trail',
    name: 'The Monsal Trail from Bakewell',
    description:
      'An easy first taste of the old railway, from Bakewell past Hassop Station. A bridleway over the fields leads back to the River Wye and the town.',
    start: TRAILHEADS.bakewellStation,
    waypoints: [
      { name: 'Hassop Station', gridReference: 'SK 2173 7052' },
      { name: 'Toll Bar House', gridReference: 'SK 2132 7060' },
      { name: 'Holme Hall', gridReference: 'SK 2149 6909' },
      { name: 'Bakewell Bridge', gridReference: 'SK 2188 6892' },
      { name: 'Station Road', gridReference: 'SK 2216 6890' },
    ],
  },
  {
    id: 'chee-dale',
    name: 'Chee Dale',
    description:
      'Follow the River Wye into the gorge of Chee Dale, where the path uses stepping stones beneath the cliffs and can flood after rain. Climb out at Blackwell Mill, and return by Wormhill.',
    start: TRAILHEADS.millersDale,
    waypoints: [
      { name: 'River Wye', gridReference: 'SK 1338 7324' },
      { name: 'Wormhill Springs', gridReference: 'SK 1259 7346' },
      { name: 'Chee Tor', gridReference: 'SK 1229 7324' },
      { name: 'Chee Dale', gridReference: 'SK 1218 7289' },
      { name: 'Blackwell Mill', gridReference: 'SK 1148 7274' },
      { name: 'Mosley Farm', gridReference: 'SK 1155 7299' },
      { name: 'Wormhill', gridReference: 'SK 1229 7392' },
    ],
  },
  {
    id: 'monks-dale-wormhill',
    name: 'Monk’s Dale and Wormhill',
    description:
      'Monk’s Dale is narrow and wooded, and its path is rough and rocky. Climb out at its head, and return through Wormhill to the River Wye.',
    start: TRAILHEADS.millersDale,
    waypoints: [
      { name: 'Monk’s Dale', gridReference: 'SK 1348 7439' },
      { name: 'Wormhill Hill', gridReference: 'SK 1272 7460' },
      { name: 'Wormhill', gridReference: 'SK 1229 7425' },
      { name: 'River Wye', gridReference: 'SK 1278 7344' },
    ],
  },
  {
    id: 'tideswell-cressbrook-dales',
    name: 'Tideswell Dale and Cressbrook Dale',
    description:
      'Walk down Tideswell Dale to the Wye at Litton Mill, and climb over to Cressbrook. Go up Cressbrook Dale and Tansley Dale to the village of Litton.',
    start: TRAILHEADS.tideswellDale,
    waypoints: [
      { name: 'Litton Mill', gridReference: 'SK 1596 7307' },
      { name: 'Cressbrook', gridReference: 'SK 1676 7314' },
      { name: 'Cressbrook Dale', gridReference: 'SK 1717 7410' },
      { name: 'Tansley Dale', gridReference: 'SK 1699 7474' },
      { name: 'Litton', gridReference: 'SK 1639 7515' },
      { name: 'Litton Dale', gridReference: 'SK 1570 7487' },
    ],
  },
  {
    id: 'wardlow-hay-cop-longstone-moor',
    name: 'Wardlow Hay Cop and Longstone Moor',
    description:
      'Two grassy tops north of Monsal Head. Wardlow Hay Cop stands above Cressbrook Dale and is reached over open ground. Cross Longstone Moor, and come back through Little Longstone.',
    start: TRAILHEADS.monsalHead,
    waypoints: [
      { name: 'Upperdale', gridReference: 'SK 1777 7214' },
      { name: 'Hay Dale track', gridReference: 'SK 1760 7372' },
      { name: 'Wardlow Hay Cop', summitId: '16588', isOffPath: true, isSpur: true },
      { name: 'Hay Dale track', gridReference: 'SK 1760 7372', isOffPath: true },
      { name: 'Castlegate Lane', gridReference: 'SK 1848 7393' },
      { name: 'Longstone Moor north', gridReference: 'SK 1896 7407' },
      { name: 'Longstone Moor', summitId: '5331' },
      { name: 'Chertpit Lane', gridReference: 'SK 1896 7283' },
      { name: 'Little Longstone', gridReference: 'SK 1911 7176' },
    ],
  },
  {
    id: 'eyam-moor',
    name: 'Eyam Moor and Sir William Hill',
    description:
      'Climb from Eyam past Mompesson’s Well and cross the heather of Eyam Moor. Drop to Stoke Ford in Bretton Clough, and return over Sir William Hill.',
    start: TRAILHEADS.eyam,
    waypoints: [
      { name: 'Mompesson’s Well', gridReference: 'SK 2230 7719' },
      { name: 'Eyam Moor', gridReference: 'SK 2296 7857' },
      { name: 'Highlow Brook', gridReference: 'SK 2219 7970' },
      { name: 'Stoke Ford', gridReference: 'SK 2114 7947' },
      { name: 'Eyam Moor', gridReference: 'SK 2172 7815' },
      { name: 'Sir William Hill', summitId: '5329', isOffPath: true },
      { name: 'Highcliffe', gridReference: 'SK 2120 7745' },
    ],
  },
  {
    id: 'eyam-stoney-middleton',
    name: 'Eyam and Stoney Middleton',
    description:
      'Walk through Eyam and over the fields past the Boundary Stone to Stoney Middleton. Climb back through the woods and along Riley Lane, past the Riley Graves.',
    start: TRAILHEADS.eyam,
    waypoints: [
      { name: 'Boundary Stone', gridReference: 'SK 2266 7582' },
      { name: 'Stoney Middleton', gridReference: 'SK 2308 7548' },
      { name: 'Riley Graves', gridReference: 'SK 2299 7636' },
    ],
  },
  {
    id: 'lathkill-dale',
    name: 'Lathkill Dale from Monyash',
    description:
      'Enter Lathkill Dale at its dry, rocky head and follow it past the cave where the river rises. Climb out by Cales Dale, and return on the Limestone Way through One Ash Grange.',
    start: TRAILHEADS.monyash,
    waypoints: [
      { name: 'Lathkill Dale', gridReference: 'SK 1629 6608' },
      { name: 'Lathkill Head Cave', gridReference: 'SK 1710 6590' },
      { name: 'Cales Dale', gridReference: 'SK 1736 6542' },
      { name: 'One Ash Grange', gridReference: 'SK 1684 6522' },
      { name: 'Fern Dale', gridReference: 'SK 1579 6567' },
    ],
  },
  {
    id: 'bradford-lathkill-dales',
    name: 'Bradford Dale and Lower Lathkill Dale',
    description:
      'A riverside round of Youlgreave. Follow the Bradford to Alport, then the Lathkill upstream past Conksbury Bridge and its weirs. Return over the fields from Meadow Place Grange.',
    start: TRAILHEADS.youlgreave,
    waypoints: [
      { name: 'Bradford Dale', gridReference: 'SK 2137 6397' },
      { name: 'Alport', gridReference: 'SK 2200 6454' },
      { name: 'Conksbury Bridge', gridReference: 'SK 2118 6561' },
      { name: 'Lathkill Lodge', gridReference: 'SK 2034 6615' },
      { name: 'Meadow Place Grange', gridReference: 'SK 2009 6571' },
    ],
  },
  {
    id: 'stanton-moor',
    name: 'Stanton Moor and the Nine Ladies',
    description:
      'A short circuit of the heather plateau above Birchover. Pass the Cork Stone and the trig point on the way to the Nine Ladies stone circle, and return along the eastern edge.',
    start: TRAILHEADS.birchover,
    waypoints: [
      { name: 'Cork Stone', gridReference: 'SK 2434 6277' },
      { name: 'Stanton Moor', summitId: '5335' },
      { name: 'Nine Ladies', gridReference: 'SK 2490 6349' },
      { name: 'Earl Grey Tower', gridReference: 'SK 2516 6335' },
      { name: 'Stanton Moor Edge', gridReference: 'SK 2500 6286' },
      { name: 'Barn Farm', gridReference: 'SK 2439 6224' },
    ],
  },
  {
    id: 'robin-hoods-stride',
    name: 'Robin Hood’s Stride from Winster',
    description:
      'Take the Limestone Way from Winster to the twin pinnacles of Robin Hood’s Stride. Cross the valley to Birchover, and return through the fields.',
    start: TRAILHEADS.winster,
    waypoints: [
      { name: 'Limestone Way', gridReference: 'SK 2318 6052' },
      { name: 'Robin Hood’s Stride', gridReference: 'SK 2251 6230', isSpur: true },
      { name: 'Birchover', gridReference: 'SK 2360 6214' },
      { name: 'Birchover Lane', gridReference: 'SK 2420 6136' },
    ],
  },
  {
    id: 'chatsworth-edensor',
    name: 'Chatsworth and Edensor',
    description:
      'Follow the Derwent through the park, with Chatsworth House across the river. Visit the estate village of Edensor, and return over the pastures above it.',
    start: TRAILHEADS.caltonLees,
    waypoints: [
      { name: 'River Derwent', gridReference: 'SK 2575 6940' },
      { name: 'Paine’s Bridge', gridReference: 'SK 2566 7013' },
      { name: 'Edensor', gridReference: 'SK 2500 6987' },
      { name: 'New Piece Wood', gridReference: 'SK 2469 6889' },
      { name: 'Calton Houses', gridReference: 'SK 2459 6844' },
    ],
  },
  {
    id: 'bakewell-chatsworth',
    name: 'Bakewell to Baslow through Chatsworth',
    description:
      'Climb through the woods above Bakewell and cross the pastures to Edensor. Cross the Derwent below Chatsworth House, and follow the park north to Baslow. Arrange a way back from there.',
    start: TRAILHEADS.bakewellStation,
    waypoints: [
      { name: 'Bakewell golf course', gridReference: 'SK 2289 6874' },
      { name: 'Calton Pastures', gridReference: 'SK 2381 6877' },
      { name: 'Edensor', gridReference: 'SK 2500 6987' },
      { name: 'Paine’s Bridge', gridReference: 'SK 2570 7016' },
      { name: 'Chatsworth Park', gridReference: 'SK 2577 7100' },
    ],
    finish: TRAILHEADS.baslow,
  },
  {
    id: 'beeley-moor',
    name: 'Beeley Moor and Hell Bank',
    description:
      'Climb beside Beeley Brook through Hell Bank Plantation to the moor. The top of Harland Edge is reached over pathless heather. Return by the track past Beeley Hilltop.',
    start: TRAILHEADS.beeley,
    waypoints: [
      { name: 'Beeley Brook', gridReference: 'SK 2762 6777' },
      { name: 'Hell Bank', gridReference: 'SK 2834 6837' },
      { name: 'Rabbit Warren', gridReference: 'SK 2859 6910' },
      { name: 'Beeley Moor', summitId: '16585', isOffPath: true },
      { name: 'Beeley Lane', gridReference: 'SK 2868 6817', isOffPath: true },
      { name: 'Beeley Hilltop', gridReference: 'SK 2705 6845' },
    ],
  },
  {
    id: 'deep-dale-magpie-mine',
    name: 'Deep Dale and Magpie Mine',
    description:
      'Climb the dry valley of Deep Dale to the plateau and the remains of Magpie Mine. Return through Sheldon and down the edge of Great Shacklow Wood.',
    start: TRAILHEADS.whiteLodge,
    waypoints: [
      { name: 'Deep Dale', gridReference: 'SK 1627 6966' },
      { name: 'Magpie Mine', gridReference: 'SK 1726 6819', isSpur: true },
      { name: 'Sheldon', gridReference: 'SK 1740 6879' },
      { name: 'Great Shacklow Wood', gridReference: 'SK 1701 6971' },
    ],
  },
  {
    id: 'long-dale-gratton-dale',
    name: 'Long Dale and Gratton Dale',
    description:
      'Two dry limestone dales south of Middleton. Follow Long Dale to its meeting with Gratton Dale, and return from Dale End over the fields.',
    start: TRAILHEADS.middleton,
    waypoints: [
      { name: 'Long Dale', gridReference: 'SK 1917 6007' },
      { name: 'Gratton Dale', gridReference: 'SK 2055 6048' },
      { name: 'Dale End', gridReference: 'SK 2112 6146' },
      { name: 'Rowlow Brook', gridReference: 'SK 2017 6259' },
    ],
  },
];
