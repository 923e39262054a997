import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const KINDER_WALKS: WalkDefinition[] = [
  {
    id: 'kinder-scout-jacobs-ladder',
    name: 'Kinder Scout by Jacob’s Ladder',
    description:
      'Follow the Pennine Way through Upper Booth and up Jacob’s Ladder to the plateau, whose highest point is a low mound in the peat. Return along the southern edge past the Wool Packs and Crowden Tower, and down over Grindslow Knoll.',
    start: TRAILHEADS.edale,
    waypoints: [
      { name: 'Pennine Way', gridReference: 'SK 1160 8577' },
      { name: 'Upper Booth', gridReference: 'SK 1029 8532' },
      { name: 'Jacob’s Ladder', gridReference: 'SK 0865 8624' },
      { name: 'Edale Rocks', gridReference: 'SK 0793 8675' },
      { name: 'Kinder Low', gridReference: 'SK 0790 8705' },
      { name: 'Kinder Scout', summitId: '2807', isOffPath: true },
      { name: 'Kinder plateau', gridReference: 'SK 0859 8750', isOffPath: true },
      { name: 'Wool Packs', gridReference: 'SK 0909 8697' },
      { name: 'Crowden Tower', gridReference: 'SK 0942 8709' },
      { name: 'Grindslow Knoll', summitId: '19873' },
    ],
  },
  {
    id: 'grindsbrook-ringing-roger',
    name: 'Grindsbrook and Ringing Roger',
    description:
      'Grindsbrook Clough narrows to a rocky scramble as it reaches the Kinder plateau. Follow the edge east over Upper Tor and Nether Tor to Ringing Roger, and descend by the Nab.',
    start: TRAILHEADS.edale,
    waypoints: [
      { name: 'Grindsbrook Clough', gridReference: 'SK 1150 8722' },
      { name: 'Head of Grindsbrook', gridReference: 'SK 1057 8723' },
      { name: 'Upper Tor', gridReference: 'SK 1139 8762' },
      { name: 'Nether Tor', gridReference: 'SK 1219 8760' },
      { name: 'Ringing Roger', gridReference: 'SK 1260 8729' },
      { name: 'The Nab', gridReference: 'SK 1250 8661' },
    ],
  },
  {
    id: 'rushup-edge-brown-knoll',
    name: 'Rushup Edge and Brown Knoll',
    description:
      'A circuit of the head of the Vale of Edale. Climb Jacob’s Ladder, cross the moor over Brown Knoll and follow Rushup Edge over Lord’s Seat, then drop back into the valley from Mam Nick.',
    start: TRAILHEADS.barberBooth,
    waypoints: [
      { name: 'Upper Booth lane', gridReference: 'SK 1038 8500' },
      { name: 'Jacob’s Ladder', gridReference: 'SK 0865 8624' },
      { name: 'Brown Knoll', summitId: '3628' },
      { name: 'Rushup Edge', gridReference: 'SK 1111 8342' },
      { name: 'Lord’s Seat', summitId: '3632', isOffPath: true },
      { name: 'Mam Nick', gridReference: 'SK 1249 8344' },
      { name: 'Harden Clough', gridReference: 'SK 1238 8429' },
      { name: 'Barber Booth', gridReference: 'SK 1150 8466' },
    ],
  },
  {
    id: 'vale-of-edale',
    name: 'The Booths of Edale',
    description:
      'A low-level walk between the hamlets of the Vale of Edale. Take the first fields of the Pennine Way to Upper Booth, and return along the valley floor through Barber Booth.',
    start: TRAILHEADS.edale,
    waypoints: [
      { name: 'Grindsbrook Booth', gridReference: 'SK 1225 8595' },
      { name: 'Upper Booth', gridReference: 'SK 1040 8535' },
      { name: 'Barber Booth', gridReference: 'SK 1130 8477' },
    ],
  },
  {
    id: 'kinder-downfall',
    name: 'Kinder Downfall from Hayfield',
    description:
      'Pass Kinder Reservoir and climb William Clough, the route of the Mass Trespass. The Pennine Way follows the western edge to Kinder Downfall and Kinder Low, and a track leads back down off the moor.',
    start: TRAILHEADS.bowdenBridge,
    waypoints: [
      { name: 'Kinder Road', gridReference: 'SK 0510 8738' },
      { name: 'Kinder Reservoir', gridReference: 'SK 0559 8841' },
      { name: 'William Clough', gridReference: 'SK 0610 8939' },
      { name: 'Sandy Heys', gridReference: 'SK 0709 8931' },
      { name: 'Kinder Downfall', gridReference: 'SK 0829 8889' },
      { name: 'Kinder Low', gridReference: 'SK 0791 8708' },
      { name: 'Edale Cross', gridReference: 'SK 0769 8609' },
      { name: 'Tunstead Clough', gridReference: 'SK 0560 8674' },
    ],
  },
  {
    id: 'mount-famine-south-head',
    name: 'Mount Famine and South Head',
    description:
      'Two shapely hills that look across the head of the Sett Valley to Kinder Scout. Carry on over the moor towards Brown Knoll, and return down Coldwell Clough.',
    start: TRAILHEADS.bowdenBridge,
    waypoints: [
      { name: 'Elle Bank', gridReference: 'SK 0534 8589' },
      { name: 'Mount Famine', summitId: '16494' },
      { name: 'South Head', summitId: '7735' },
      { name: 'Brown Knoll path', gridReference: 'SK 0757 8495' },
      { name: 'Edale Cross', gridReference: 'SK 0769 8609' },
      { name: 'Coldwell Clough', gridReference: 'SK 0569 8586' },
    ],
  },
  {
    id: 'kinder-reservoir',
    name: 'Kinder Reservoir',
    description:
      'A circuit of the reservoir that lies beneath Kinder’s western edge. The path crosses the foot of William Clough and the River Kinder before returning down the valley.',
    start: TRAILHEADS.bowdenBridge,
    waypoints: [
      { name: 'Kinder Road', gridReference: 'SK 0510 8738' },
      { name: 'White Brow', gridReference: 'SK 0559 8841' },
      { name: 'River Kinder', gridReference: 'SK 0660 8835' },
      { name: 'Broad Clough', gridReference: 'SK 0629 8757' },
      { name: 'Hill Houses', gridReference: 'SK 0530 8729' },
    ],
  },
  {
    id: 'lantern-pike',
    name: 'Lantern Pike',
    description:
      'Leave Hayfield on the Sett Valley Trail and climb to the view indicator on Lantern Pike, which faces Kinder Scout. Field paths lead back above Little Hayfield.',
    start: TRAILHEADS.hayfield,
    waypoints: [
      { name: 'Sett Valley Trail', gridReference: 'SK 0289 8708' },
      { name: 'Lantern Pike', summitId: '16582' },
      { name: 'Blackshaw Farm', gridReference: 'SK 0275 8903' },
      { name: 'Little Hayfield', gridReference: 'SK 0307 8810' },
    ],
  },
  {
    id: 'mill-hill-featherbed-top',
    name: 'Mill Hill and Featherbed Top',
    description:
      'Start high and follow the Pennine Way across the moss to Mill Hill, opposite the north-west corner of Kinder. On the way back, cross pathless ground to Featherbed Top, which has nothing to mark it. Keep it for a clear day.',
    start: TRAILHEADS.snakeSummit,
    waypoints: [
      { name: 'Glead Hill', gridReference: 'SK 0739 9159' },
      { name: 'Mill Hill', summitId: '3635', isSpur: true },
      { name: 'Pennine Way', gridReference: 'SK 0844 9215' },
      { name: 'Featherbed Top', summitId: '3634', isOffPath: true },
      { name: 'Featherbed Moss', gridReference: 'SK 0872 9256', isOffPath: true },
    ],
  },
  {
    id: 'chinley-churn',
    name: 'Chinley Churn and Cracken Edge',
    description:
      'Climb from Chinley to the old quarry terraces of Cracken Edge and the top of Chinley Churn. A bridleway leads back down the western side of the hill.',
    start: TRAILHEADS.chinley,
    waypoints: [
      { name: 'Cracken Edge', gridReference: 'SK 0369 8356' },
      { name: 'Cracken Edge', gridReference: 'SK 0367 8425' },
      { name: 'Chinley Churn', summitId: '5628', isOffPath: true },
      { name: 'Chinley Moor', gridReference: 'SK 0350 8429', isOffPath: true },
      { name: 'Throstle Bank', gridReference: 'SK 0294 8340' },
    ],
  },
  {
    id: 'cown-edge',
    name: 'Cown Edge from Rowarth',
    description:
      'A steady climb from Rowarth to the rocks of Cown Edge, above Glossop. Return down the length of the ridge.',
    start: TRAILHEADS.rowarth,
    waypoints: [
      { name: 'Rowarth fields', gridReference: 'SK 0152 9075' },
      { name: 'Cown Edge Rocks', gridReference: 'SK 0205 9178' },
      { name: 'Cown Edge', summitId: '16531' },
      { name: 'Monk’s Road', gridReference: 'SK 0209 9224' },
      { name: 'Coombes Edge', gridReference: 'SK 0190 9179' },
      { name: 'Cown Edge ridge', gridReference: 'SK 0143 9111' },
    ],
  },
  {
    id: 'edale-crowden',
    name: 'The Pennine Way from Edale to Crowden',
    description:
      'The first day of the Pennine Way, over both Kinder Scout and Bleaklow. It is long and exposed, and the Snake Pass is the only road across the high ground. Arrange a way back from Crowden.',
    start: TRAILHEADS.edale,
    waypoints: [
      { name: 'Pennine Way', gridReference: 'SK 1160 8577' },
      { name: 'Jacob’s Ladder', gridReference: 'SK 0865 8624' },
      { name: 'Kinder Low', gridReference: 'SK 0791 8708' },
      { name: 'Kinder Downfall', gridReference: 'SK 0829 8889' },
      { name: 'Mill Hill', summitId: '3635' },
      { name: 'Snake Pass', gridReference: 'SK 0881 9295' },
      { name: 'Hern Clough', gridReference: 'SK 0969 9489' },
      { name: 'Bleaklow Head', summitId: '2808', isSpur: true },
      { name: 'Clough Edge', gridReference: 'SK 0662 9703' },
      { name: 'Torside dam', gridReference: 'SK 0556 9834' },
    ],
    finish: TRAILHEADS.crowden,
  },
];
