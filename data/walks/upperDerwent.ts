import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const UPPER_DERWENT_WALKS: WalkDefinition[] = [
  {
    id: 'derwent-edge',
    name: 'Derwent Edge and Back Tor',
    description:
      'Pass Derwent Dam and climb Walker’s Clough to Lost Lad and Back Tor. The path then runs south along the tors of Derwent Edge, and drops to the shore of Ladybower by Grindle Clough.',
    start: TRAILHEADS.fairholmes,
    waypoints: [
      { name: 'Derwent Reservoir', gridReference: 'SK 1730 9050' },
      { name: 'Walker’s Clough', gridReference: 'SK 1757 9113' },
      { name: 'Lost Lad', summitId: '19876' },
      { name: 'Back Tor', summitId: '3637', isSpur: true },
      { name: 'Dovestone Tor', gridReference: 'SK 1972 8989' },
      { name: 'Wheel Stones', gridReference: 'SK 2020 8850' },
      { name: 'Derwent Moors', gridReference: 'SK 2020 8803' },
      { name: 'Grindle Clough', gridReference: 'SK 1893 8849' },
      { name: 'Derwent', gridReference: 'SK 1811 8885' },
    ],
  },
  {
    id: 'derwent-howden-reservoirs',
    name: 'Derwent and Howden Reservoirs',
    description:
      'A long but gentle circuit of the two upper reservoirs, past both of their dams. A track follows the east shore to the packhorse bridge at Slippery Stones, and the valley road returns along the west.',
    start: TRAILHEADS.fairholmes,
    waypoints: [
      { name: 'Derwent Reservoir', gridReference: 'SK 1730 9050' },
      { name: 'Howden dam', gridReference: 'SK 1716 9246' },
      { name: 'Slippery Stones', gridReference: 'SK 1694 9515' },
      { name: 'King’s Tree', gridReference: 'SK 1671 9380' },
      { name: 'Birchinlee', gridReference: 'SK 1662 9149' },
      { name: 'Derwent dam', gridReference: 'SK 1698 9010' },
    ],
  },
  {
    id: 'howden-edge-margery-hill',
    name: 'Howden Edge and Margery Hill',
    description:
      'A long day on the moors at the head of the Derwent. Follow the reservoirs to Slippery Stones, climb Cut Gate to Margery Hill, and return over High Stones on Howden Edge.',
    start: TRAILHEADS.fairholmes,
    waypoints: [
      { name: 'Derwent Reservoir', gridReference: 'SK 1730 9050' },
      { name: 'Slippery Stones', gridReference: 'SK 1696 9519' },
      { name: 'Cut Gate', gridReference: 'SK 1859 9605' },
      { name: 'Margery Hill', summitId: '19131', isSpur: true },
      { name: 'Howden Edge', summitId: '3630' },
      { name: 'Nether Hey', gridReference: 'SK 1833 9301' },
      { name: 'Abbey Brook', gridReference: 'SK 1712 9200' },
    ],
  },
  {
    id: 'alport-castles',
    name: 'Alport Castles',
    description:
      'Climb through the woods to Lockerbrook and cross Rowlee Pasture to Alport Castles, where a landslip has left a tower of rock below the edge. Descend by Ditch Clough and follow the reservoir road back.',
    start: TRAILHEADS.fairholmes,
    waypoints: [
      { name: 'Lockerbrook', gridReference: 'SK 1646 8942' },
      { name: 'Rowlee Pasture', gridReference: 'SK 1527 9001' },
      { name: 'Alport Castles', gridReference: 'SK 1419 9154' },
      { name: 'Ditch Clough', gridReference: 'SK 1469 9235' },
      { name: 'Birchinlee', gridReference: 'SK 1662 9149' },
      { name: 'Derwent dam', gridReference: 'SK 1698 9010' },
    ],
  },
  {
    id: 'alport-moor-bleaklow-stones',
    name: 'Bleaklow Stones and Alport Moor',
    description:
      'Cross Bleaklow Head to Bleaklow Stones, follow the Ridge south to Alport Moor, and return by the head of the Alport. Much of the walk is far from any road, so keep it for a clear day.',
    start: TRAILHEADS.snakeSummit,
    waypoints: [
      { name: 'Devil’s Dike', gridReference: 'SK 0949 9385' },
      { name: 'Hern Clough', gridReference: 'SK 0969 9489' },
      { name: 'Bleaklow Head', summitId: '2808' },
      { name: 'Bleaklow Hill', gridReference: 'SK 1049 9635' },
      { name: 'Bleaklow Stones', gridReference: 'SK 1149 9631' },
      { name: 'The Ridge', gridReference: 'SK 1115 9550' },
      { name: 'Alport Moor', summitId: '7730', isSpur: true },
      { name: 'The Ridge', gridReference: 'SK 1139 9487' },
      { name: 'Grains in the Water', gridReference: 'SK 1059 9494', isOffPath: true },
      { name: 'Hern Clough', gridReference: 'SK 1020 9476', isOffPath: true },
    ],
  },
  {
    id: 'crook-hill',
    name: 'Crook Hill',
    description:
      'Climb to Lockerbrook and follow the ridge between the two arms of Ladybower to the top of Crook Hill. Drop to the shore and return along the valley.',
    start: TRAILHEADS.fairholmes,
    waypoints: [
      { name: 'Lockerbrook', gridReference: 'SK 1646 8942' },
      { name: 'Bridge-end Pasture', gridReference: 'SK 1749 8799' },
      { name: 'Crook Hill pasture', gridReference: 'SK 1795 8730' },
      { name: 'Crook Hill', summitId: '16573', isOffPath: true },
      { name: 'Crookhill Farm', gridReference: 'SK 1860 8700', isOffPath: true },
      { name: 'Toadhole Cote', gridReference: 'SK 1901 8656' },
      { name: 'Bridge End', gridReference: 'SK 1806 8848' },
    ],
  },
  {
    id: 'whinstone-lee-tor',
    name: 'Whinstone Lee Tor',
    description:
      'A gentle climb across the moor to Whinstone Lee Tor, which looks down the length of Ladybower. Descend above Ashopton and return through the woods behind the Ladybower Inn.',
    start: TRAILHEADS.cutthroatBridge,
    waypoints: [
      { name: 'Highshaw Clough', gridReference: 'SK 2098 8753' },
      { name: 'Whinstone Lee Tor', gridReference: 'SK 1979 8739' },
      { name: 'Ashopton', gridReference: 'SK 1965 8663' },
      { name: 'Ladybower Wood', gridReference: 'SK 2081 8687' },
    ],
  },
  {
    id: 'agden-reservoir',
    name: 'Agden Reservoir and High Bradfield',
    description:
      'Circle Agden Reservoir from Low Bradfield, through the woods at its head. The way back climbs to the church at High Bradfield before dropping through the fields.',
    start: TRAILHEADS.lowBradfield,
    waypoints: [
      { name: 'Windy Bank', gridReference: 'SK 2578 9239' },
      { name: 'Agden Bog', gridReference: 'SK 2515 9286' },
      { name: 'Smallfield Lane', gridReference: 'SK 2597 9284' },
      { name: 'Bailey Hill', gridReference: 'SK 2659 9256' },
      { name: 'High Bradfield', gridReference: 'SK 2666 9241' },
    ],
  },
];
