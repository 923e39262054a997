import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const DOVE_AND_MANIFOLD_WALKS: WalkDefinition[] = [
  {
    id: 'dovedale-milldale',
    name: 'Dovedale and Milldale',
    description:
      'Follow the River Dove through its gorge, past the Stepping Stones, Lover’s Leap and Tissington Spires, to Milldale. Return over the fields by Stanshope and Castern to Ilam.',
    start: TRAILHEADS.dovedale,
    waypoints: [
      { name: 'Stepping Stones', gridReference: 'SK 1514 5138' },
      { name: 'Lover’s Leap', gridReference: 'SK 1454 5185' },
      { name: 'Dove Holes', gridReference: 'SK 1424 5355' },
      { name: 'Milldale', gridReference: 'SK 1390 5467' },
      { name: 'Stanshope', gridReference: 'SK 1279 5420' },
      { name: 'Castern', gridReference: 'SK 1232 5244' },
      { name: 'Ilam', gridReference: 'SK 1344 5088' },
    ],
  },
  {
    id: 'thorpe-cloud',
    name: 'Thorpe Cloud and the Stepping Stones',
    description:
      'Follow the Dove to the Stepping Stones at the mouth of Dovedale, and turn up Lin Dale. The climb to the narrow top of Thorpe Cloud is short but steep.',
    start: TRAILHEADS.dovedale,
    waypoints: [
      { name: 'Stepping Stones', gridReference: 'SK 1515 5136' },
      { name: 'Lin Dale', gridReference: 'SK 1543 5098' },
      { name: 'Thorpe Cloud', summitId: '16656', isSpur: true },
    ],
  },
  {
    id: 'ilam-dovedale',
    name: 'Ilam and the Stepping Stones',
    description:
      'From Ilam Park, walk through the village and cross the fields below Bunster Hill to the Stepping Stones in Dovedale. Go round the back of Thorpe Cloud, and return along the river from Coldwall Bridge.',
    start: TRAILHEADS.ilam,
    waypoints: [
      { name: 'Ilam', gridReference: 'SK 1353 5084' },
      { name: 'Dovedale', gridReference: 'SK 1470 5103' },
      { name: 'Stepping Stones', gridReference: 'SK 1515 5136' },
      { name: 'Lin Dale', gridReference: 'SK 1543 5098' },
      { name: 'Thorpe', gridReference: 'SK 1555 5020' },
      { name: 'Coldwall Bridge', gridReference: 'SK 1489 4975' },
      { name: 'River Manifold', gridReference: 'SK 1402 5064' },
    ],
  },
  {
    id: 'thors-cave-wetton-hill',
    name: 'Thor’s Cave and Wetton Hill',
    description:
      'Drop from Wetton into the Manifold Valley beneath the mouth of Thor’s Cave. Follow the river to Wetton Mill, then a dry valley to the grassy top of Wetton Hill.',
    start: TRAILHEADS.wetton,
    waypoints: [
      { name: 'Thor’s Cave', gridReference: 'SK 1000 5512' },
      { name: 'Manifold Way', gridReference: 'SK 0964 5540' },
      { name: 'Wetton Mill', gridReference: 'SK 0949 5607' },
      { name: 'Manor House', gridReference: 'SK 1044 5662' },
      { name: 'Wetton Hill', summitId: '5333' },
      { name: 'Wetton', gridReference: 'SK 1077 5581' },
    ],
  },
  {
    id: 'ecton-hill',
    name: 'Ecton Hill and the Manifold Way',
    description:
      'Follow the old railway to Ecton and climb past the copper mines to the top of Ecton Hill. Descend by the Sugarloaf to Wetton Mill, and return up the valley.',
    start: TRAILHEADS.hulmeEnd,
    waypoints: [
      { name: 'Manifold Way', gridReference: 'SK 0979 5873' },
      { name: 'Ecton', gridReference: 'SK 0972 5831' },
      { name: 'Ecton Hill', summitId: '16590', isSpur: true },
      { name: 'Sugarloaf', gridReference: 'SK 0982 5683' },
      { name: 'Wetton Mill', gridReference: 'SK 0949 5624' },
      { name: 'Swainsley', gridReference: 'SK 0935 5770' },
    ],
  },
  {
    id: 'wolfscote-biggin-dales',
    name: 'Beresford, Wolfscote and Biggin Dales',
    description:
      'Three limestone dales in one round. Follow the Dove through wooded Beresford Dale and the deeper Wolfscote Dale, then climb gently back up Biggin Dale.',
    start: TRAILHEADS.hartington,
    waypoints: [
      { name: 'Beresford Dale', gridReference: 'SK 1282 5896' },
      { name: 'Wolfscote Dale', gridReference: 'SK 1361 5746' },
      { name: 'Biggin Dale', gridReference: 'SK 1457 5829' },
      { name: 'Dale End', gridReference: 'SK 1459 5942' },
    ],
  },
  {
    id: 'pilsbury-carder-low',
    name: 'Carder Low and Pilsbury Hill',
    description:
      'Follow the limestone shelf above the Dove, with detours over open ground to Carder Low and Pilsbury Hill. Cross the river at Pilsbury and return along the other side of the valley.',
    start: TRAILHEADS.hartington,
    waypoints: [
      { name: 'Carder Low path', gridReference: 'SK 1289 6230' },
      { name: 'Carder Low', summitId: '16574', isOffPath: true },
      { name: 'Carder Low path', gridReference: 'SK 1258 6270', isOffPath: true },
      { name: 'Pilsbury Hill path', gridReference: 'SK 1205 6375' },
      { name: 'Pilsbury Hill', summitId: '16554', isOffPath: true, isSpur: true },
      { name: 'Pilsbury Hill path', gridReference: 'SK 1205 6375', isOffPath: true },
      { name: 'Pilsbury', gridReference: 'SK 1171 6345' },
      { name: 'Harris Close', gridReference: 'SK 1170 6220' },
    ],
  },
  {
    id: 'tissington-parwich',
    name: 'Tissington and Parwich',
    description:
      'Two limestone villages, joined by the Limestone Way across Bletch Brook. Climb back to the Tissington Trail and follow the old railway home.',
    start: TRAILHEADS.tissington,
    waypoints: [
      { name: 'Tissington', gridReference: 'SK 1772 5240' },
      { name: 'Bletch Brook', gridReference: 'SK 1831 5344' },
      { name: 'Parwich', gridReference: 'SK 1860 5436' },
      { name: 'Tissington Trail', gridReference: 'SK 1719 5370' },
      { name: 'Tissington Trail', gridReference: 'SK 1795 5216' },
    ],
  },
  {
    id: 'alstonefield-milldale',
    name: 'Alstonefield and Milldale',
    description:
      'Drop steeply down Gipsy Bank to the River Dove, and follow it downstream to the hamlet of Milldale. A field path climbs back to the village.',
    start: TRAILHEADS.alstonefield,
    waypoints: [
      { name: 'Gipsy Bank', gridReference: 'SK 1409 5664' },
      { name: 'Coldeaton Bridge', gridReference: 'SK 1460 5609' },
      { name: 'Lode Mill', gridReference: 'SK 1463 5513' },
      { name: 'Milldale', gridReference: 'SK 1389 5474' },
    ],
  },
  {
    id: 'hamps-valley-grindon',
    name: 'The Hamps Valley and Grindon',
    description:
      'The Manifold Way follows the winding valley of the Hamps to Beeston Tor. Climb to Grindon, and return over the fields through Waterfall.',
    start: TRAILHEADS.waterhouses,
    waypoints: [
      { name: 'Brownend', gridReference: 'SK 0939 5025' },
      { name: 'Manifold Way', gridReference: 'SK 0939 5200' },
      { name: 'Weag’s Bridge', gridReference: 'SK 0998 5416' },
      { name: 'Grindon', gridReference: 'SK 0869 5430' },
      { name: 'Waterfall', gridReference: 'SK 0815 5155' },
    ],
  },
  {
    id: 'minninglow',
    name: 'Minninglow',
    description:
      'Follow the High Peak Trail along its stone embankments. A concession path leads to the burial mound in the ring of trees on Minninglow Hill.',
    start: TRAILHEADS.minninglow,
    waypoints: [
      { name: 'High Peak Trail', gridReference: 'SK 2030 5790' },
      { name: 'Minninglow Hill', summitId: '16583' },
      { name: 'Gallowlow Lane', gridReference: 'SK 2072 5689' },
    ],
  },
  {
    id: 'harboro-rocks',
    name: 'Harboro Rocks and Carsington Pasture',
    description:
      'Cross old lead-mining ground to Carsington, and climb over its pasture to the High Peak Trail. The limestone crags of Harboro Rocks stand just above the trail.',
    start: TRAILHEADS.brassington,
    waypoints: [
      { name: 'Carsington', gridReference: 'SK 2492 5354' },
      { name: 'King’s Chair', gridReference: 'SK 2513 5399' },
      { name: 'High Peak Trail', gridReference: 'SK 2469 5484' },
      { name: 'Harboro Farm', gridReference: 'SK 2430 5526' },
      { name: 'Harboro Rocks', summitId: '16577', isOffPath: true, isSpur: true },
      { name: 'Harboro Farm', gridReference: 'SK 2430 5526', isOffPath: true },
      { name: 'Limestone Way', gridReference: 'SK 2334 5530' },
    ],
  },
  {
    id: 'black-rocks-bolehill',
    name: 'Black Rocks and Bolehill',
    description:
      'Climb past the gritstone buttresses of Black Rocks to the trig point on Bolehill, above Wirksworth. Loop through the woods of Cromford Moor and return on the High Peak Trail.',
    start: TRAILHEADS.blackRocks,
    waypoints: [
      { name: 'Bolehill', summitId: '5336' },
      { name: 'Cromford Moor', gridReference: 'SK 3019 5570' },
      { name: 'High Peak Trail', gridReference: 'SK 2999 5618' },
    ],
  },
];
