import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const EASTERN_EDGES_WALKS: WalkDefinition[] = [
  {
    id: 'stanage-edge',
    name: 'Stanage Edge from Hathersage',
    description:
      'Walk up the valley past North Lees Hall and climb through the plantation to Stanage Edge. Follow the top of the crags to the trig point at their southern end, and come down past the church.',
    start: TRAILHEADS.hathersage,
    waypoints: [
      { name: 'Baulk Lane', gridReference: 'SK 2333 8216' },
      { name: 'North Lees Hall', gridReference: 'SK 2356 8346' },
      { name: 'Stanage Plantation', gridReference: 'SK 2395 8419' },
      { name: 'Robin Hood’s Cave', gridReference: 'SK 2443 8359' },
      { name: 'White Path Moss', summitId: '16501' },
      { name: 'Hook’s Car', gridReference: 'SK 2490 8291' },
      { name: 'Carr Head', gridReference: 'SK 2399 8230' },
      { name: 'Hathersage church', gridReference: 'SK 2340 8183' },
    ],
  },
  {
    id: 'high-neb-stanedge-pole',
    name: 'High Neb and Stanedge Pole',
    description:
      'The northern half of Stanage. Climb to the edge and follow it over High Neb, its highest point, then take the Long Causeway out to Stanedge Pole and back down.',
    start: TRAILHEADS.dennisKnoll,
    waypoints: [
      { name: 'Below High Neb', gridReference: 'SK 2282 8517' },
      { name: 'High Neb', summitId: '5327' },
      { name: 'Long Causeway', gridReference: 'SK 2390 8450' },
      { name: 'Stanedge Pole', summitId: '19879', isSpur: true },
      { name: 'Long Causeway', gridReference: 'SK 2319 8480' },
    ],
  },
  {
    id: 'higger-tor-carl-wark',
    name: 'Higger Tor and Carl Wark',
    description:
      'Follow the top of Millstone Edge and cross Over Owler Tor to the flat top of Higger Tor. Return past Carl Wark and down beside Burbage Brook.',
    start: TRAILHEADS.surpriseView,
    waypoints: [
      { name: 'Millstone Edge', gridReference: 'SK 2485 8040' },
      { name: 'Over Owler Tor', gridReference: 'SK 2514 8083' },
      { name: 'Higger Tor', summitId: '19875' },
      { name: 'Carl Wark', gridReference: 'SK 2587 8149' },
      { name: 'Burbage Bridge', gridReference: 'SK 2605 8051' },
      { name: 'Burbage Brook', gridReference: 'SK 2576 8011' },
    ],
  },
  {
    id: 'burbage-valley',
    name: 'The Burbage Valley',
    description:
      'Walk out along the top of Burbage Rocks, with Higger Tor and Carl Wark across the valley. The broad track beneath the crags leads back.',
    start: TRAILHEADS.upperBurbage,
    waypoints: [
      { name: 'Burbage Rocks', gridReference: 'SK 2690 8210' },
      { name: 'Burbage South', gridReference: 'SK 2678 8118' },
      { name: 'Burbage Bridge', gridReference: 'SK 2640 8073' },
      { name: 'Green Drive', gridReference: 'SK 2675 8200' },
    ],
  },
  {
    id: 'padley-gorge',
    name: 'Padley Gorge and Longshaw',
    description:
      'Cross the Longshaw estate to Burbage Brook, and follow it down through the woods of Padley Gorge. Turn near Grindleford station and climb back on the other side.',
    start: TRAILHEADS.longshaw,
    waypoints: [
      { name: 'Burbage Bridge', gridReference: 'SK 2618 8053' },
      { name: 'Burbage Brook', gridReference: 'SK 2574 7999' },
      { name: 'Padley Gorge', gridReference: 'SK 2530 7933' },
      { name: 'Upper Padley', gridReference: 'SK 2521 7890' },
      { name: 'Yarncliff Wood', gridReference: 'SK 2542 7885' },
      { name: 'Longshaw Pond', gridReference: 'SK 2609 7958' },
      { name: 'Longshaw Lodge', gridReference: 'SK 2643 7997' },
    ],
  },
  {
    id: 'curbar-froggatt-white-edges',
    name: 'Curbar, Froggatt and White Edges',
    description:
      'Three gritstone edges with little climbing. Go north along Curbar and Froggatt Edges, high above the Derwent, to the Grouse Inn. White Edge leads back along the side of Big Moor.',
    start: TRAILHEADS.curbarGap,
    waypoints: [
      { name: 'Curbar Edge', gridReference: 'SK 2564 7542' },
      { name: 'Froggatt Edge', gridReference: 'SK 2487 7655' },
      { name: 'Hay Wood', gridReference: 'SK 2555 7769' },
      { name: 'The Grouse Inn', gridReference: 'SK 2586 7790' },
      { name: 'White Edge', gridReference: 'SK 2616 7699' },
      { name: 'White Edge trig point', gridReference: 'SK 2637 7585' },
    ],
  },
  {
    id: 'baslow-edge',
    name: 'Baslow Edge',
    description:
      'A short and nearly level walk over the moor to the Eagle Stone and Wellington’s Monument. Return along the rim of Baslow Edge, above the Derwent valley.',
    start: TRAILHEADS.curbarGap,
    waypoints: [
      { name: 'Eagle Stone', gridReference: 'SK 2622 7384' },
      { name: 'Wellington’s Monument', gridReference: 'SK 2625 7366' },
      { name: 'Baslow Edge', gridReference: 'SK 2600 7420' },
    ],
  },
  {
    id: 'birchen-gardoms-edges',
    name: 'Birchen Edge and Gardom’s Edge',
    description:
      'Climb from the hamlet of Robin Hood to Nelson’s Monument on Birchen Edge. Cross the moor and come back along the top of Gardom’s Edge.',
    start: TRAILHEADS.birchenEdge,
    waypoints: [
      { name: 'Birchen Edge', gridReference: 'SK 2808 7259' },
      { name: 'Nelson’s Monument', gridReference: 'SK 2784 7305' },
      { name: 'Gardom’s Edge', gridReference: 'SK 2716 7309' },
      { name: 'Moorside Rocks', gridReference: 'SK 2749 7239' },
    ],
  },
  {
    id: 'blacka-moor-houndkirk',
    name: 'Houndkirk and Blacka Moor',
    description:
      'Follow the Houndkirk Road over the moor towards Sheffield, then drop into the woods of Blacka Moor. A bridleway over the moor leads back to Longshaw.',
    start: TRAILHEADS.longshaw,
    waypoints: [
      { name: 'Houndkirk Road', gridReference: 'SK 2720 8071' },
      { name: 'Houndkirk Moor', gridReference: 'SK 2810 8155' },
      { name: 'Blacka Plantation', gridReference: 'SK 2889 8084' },
      { name: 'Blacka Hill', gridReference: 'SK 2886 8015' },
      { name: 'Totley Moor', gridReference: 'SK 2780 7934' },
      { name: 'Longshaw', gridReference: 'SK 2659 7949' },
    ],
  },
];
