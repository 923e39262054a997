import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const GOYT_AND_CHESHIRE_WALKS: WalkDefinition[] = [
  {
    id: 'shining-tor-cats-tor',
    name: 'Shining Tor and Cats Tor',
    description:
      'Climb from Errwood Reservoir to Shining Tor, the highest of the south-western hills, and follow the ridge over Cats Tor to Pym Chair. A detour from the lane back down visits Foxlow Edge.',
    start: TRAILHEADS.errwood,
    waypoints: [
      { name: 'Shooter’s Clough', gridReference: 'SK 0051 7427' },
      { name: 'Shining Tor', summitId: '2812' },
      { name: 'The Tors', gridReference: 'SJ 9972 7480' },
      { name: 'Cats Tor', summitId: '3640' },
      { name: 'Pym Chair', gridReference: 'SJ 9955 7669' },
      { name: 'The Street', gridReference: 'SK 0015 7616' },
      { name: 'Foxlow Edge', summitId: '19872', isSpur: true },
      { name: 'The Street', gridReference: 'SK 0102 7599' },
    ],
  },
  {
    id: 'burbage-edge-wild-moor',
    name: 'Burbage Edge and Wild Moor',
    description:
      'Cross Goyt’s Moss on the old road towards Buxton, and turn north along Burbage Edge. Descend over Wild Moor towards Errwood Reservoir, and return up the Goyt Valley.',
    start: TRAILHEADS.derbyshireBridge,
    waypoints: [
      { name: 'Macclesfield Old Road', gridReference: 'SK 0261 7208' },
      { name: 'Burbage Edge', summitId: '7732' },
      { name: 'Tunnel mouth', gridReference: 'SK 0299 7380' },
      { name: 'Wild Moor', gridReference: 'SK 0230 7475' },
      { name: 'Goyt Valley', gridReference: 'SK 0141 7379' },
      { name: 'Goyt’s Clough', gridReference: 'SK 0160 7235' },
    ],
  },
  {
    id: 'combs-moss',
    name: 'Combs Moss and Black Edge',
    description:
      'Climb to Castle Naze and follow the rim of Combs Moss. The circuit takes in Black Edge and Combs Head before dropping back to the village.',
    start: TRAILHEADS.combs,
    waypoints: [
      { name: 'Castle Naze', gridReference: 'SK 0526 7848' },
      { name: 'Short Edge', gridReference: 'SK 0587 7821' },
      { name: 'Black Edge', summitId: '3643' },
      { name: 'Flint Clough', gridReference: 'SK 0529 7549' },
      { name: 'Combs Head', summitId: '3646' },
      { name: 'White Hall', gridReference: 'SK 0347 7652' },
    ],
  },
  {
    id: 'corbar-hill',
    name: 'Corbar Hill from Buxton',
    description:
      'Walk out of the middle of Buxton and up through Corbar Woods. The trig point on Corbar Hill looks back over the whole town.',
    start: TRAILHEADS.buxton,
    waypoints: [
      { name: 'Corbar Woods', gridReference: 'SK 0539 7408' },
      { name: 'Corbar Hill', summitId: '19871', isSpur: true },
      { name: 'Corbar Road', gridReference: 'SK 0515 7394' },
      { name: 'The Serpentine', gridReference: 'SK 0524 7327' },
      { name: 'Pavilion Gardens', gridReference: 'SK 0566 7330' },
    ],
  },
  {
    id: 'solomons-temple',
    name: 'Solomon’s Temple',
    description:
      'A short climb through the woods of Grin Low, on the edge of Buxton. The tower of Solomon’s Temple stands on the open top of the hill.',
    start: TRAILHEADS.poolesCavern,
    waypoints: [
      { name: 'Grin Low Woods', gridReference: 'SK 0510 7216' },
      { name: 'Grin Low', summitId: '16517' },
      { name: 'Fern Road', gridReference: 'SK 0555 7224' },
    ],
  },
  {
    id: 'eccles-pike',
    name: 'Eccles Pike and Bugsworth Basin',
    description:
      'Follow the old tramway from the canal basin to Whitehough. Lanes and field paths then cross the small, isolated top of Eccles Pike.',
    start: TRAILHEADS.buxworth,
    waypoints: [
      { name: 'Peak Forest Tramway', gridReference: 'SK 0330 8208' },
      { name: 'Whitehough', gridReference: 'SK 0390 8202' },
      { name: 'Eccles Road', gridReference: 'SK 0400 8121' },
      { name: 'Eccles Pike', summitId: '5334' },
      { name: 'Buxworth fields', gridReference: 'SK 0260 8155' },
    ],
  },
  {
    id: 'lyme-cage',
    name: 'Lyme Park and the Cage',
    description:
      'An easy walk through the parkland at Lyme to the Cage, the tower on the ridge north of the house. Return through Lantern Wood.',
    start: TRAILHEADS.lyme,
    waypoints: [
      { name: 'Main drive', gridReference: 'SJ 9648 8298' },
      { name: 'The Cage', gridReference: 'SJ 9666 8314' },
      { name: 'East Lodge drive', gridReference: 'SJ 9699 8282' },
      { name: 'Lantern Wood', gridReference: 'SJ 9724 8240' },
    ],
  },
  {
    id: 'sponds-hill',
    name: 'Sponds Hill and the Bow Stones',
    description:
      'The Gritstone Trail climbs across the moor to the Bow Stones and on to the view indicator on Sponds Hill. Follow the park wall down to the west, and walk back into Lyme.',
    start: TRAILHEADS.lyme,
    waypoints: [
      { name: 'Park Moor', gridReference: 'SJ 9700 8143' },
      { name: 'Bow Stones', gridReference: 'SJ 9736 8124' },
      { name: 'Sponds Hill', summitId: '16532', isSpur: true },
      { name: 'Dale Top', gridReference: 'SJ 9600 8039' },
      { name: 'West Parkgate', gridReference: 'SJ 9492 8158' },
      { name: 'Four Winds', gridReference: 'SJ 9530 8229' },
    ],
  },
  {
    id: 'whaley-moor',
    name: 'Whaley Moor',
    description:
      'Climb from Toddbrook Reservoir through the fields to the small patch of moor above Whaley Bridge. The top, also called Black Hill, is reached over open ground.',
    start: TRAILHEADS.whaleyBridge,
    waypoints: [
      { name: 'Toddbrook Reservoir', gridReference: 'SK 0028 8109' },
      { name: 'Cornfield', gridReference: 'SJ 9844 8173' },
      { name: 'Whaley Lane', gridReference: 'SJ 9881 8183' },
      { name: 'Whaley Moor', summitId: '5330', isOffPath: true },
      { name: 'Whaley Lane', gridReference: 'SJ 9894 8179', isOffPath: true },
      { name: 'Hockerley', gridReference: 'SK 0070 8206' },
    ],
  },
  {
    id: 'white-nancy',
    name: 'White Nancy and Kerridge Hill',
    description:
      'A short, steep climb from Bollington to the monument of White Nancy. Walk along the ridge of Kerridge Hill, and return through Ingersley Vale.',
    start: TRAILHEADS.bollington,
    waypoints: [
      { name: 'White Nancy', gridReference: 'SJ 9392 7712' },
      { name: 'Kerridge Hill', gridReference: 'SJ 9427 7596', isSpur: true },
      { name: 'Rainow', gridReference: 'SJ 9476 7634' },
      { name: 'Ingersley Vale', gridReference: 'SJ 9429 7709' },
    ],
  },
  {
    id: 'shutlingsloe',
    name: 'Shutlingsloe and Macclesfield Forest',
    description:
      'Climb through Macclesfield Forest and over the moor to the pointed top of Shutlingsloe. Descend to Wildboarclough, and return by Oaken Clough and the Hanging Gate Inn.',
    start: TRAILHEADS.trentabank,
    waypoints: [
      { name: 'Nessit Hill', gridReference: 'SJ 9680 7050' },
      { name: 'Shutlingsloe', summitId: '3644' },
      { name: 'Wildboarclough', gridReference: 'SJ 9822 6880' },
      { name: 'Oaken Clough', gridReference: 'SJ 9629 6900' },
      { name: 'The Hanging Gate Inn', gridReference: 'SJ 9530 6964' },
      { name: 'Ridgegate Reservoir', gridReference: 'SJ 9558 7105' },
    ],
  },
  {
    id: 'teggs-nose',
    name: 'Tegg’s Nose and Macclesfield Forest',
    description:
      'Cross the old quarry on Tegg’s Nose and drop to the reservoirs at Langley. Climb through Macclesfield Forest, and come back by Walker Barn.',
    start: TRAILHEADS.teggsNose,
    waypoints: [
      { name: 'Tegg’s Nose', gridReference: 'SJ 9474 7239' },
      { name: 'Bottoms Reservoir', gridReference: 'SJ 9458 7170' },
      { name: 'Leather’s Smithy', gridReference: 'SJ 9525 7153' },
      { name: 'Macclesfield Forest', gridReference: 'SJ 9626 7208' },
      { name: 'Walker Barn', gridReference: 'SJ 9555 7360' },
    ],
  },
  {
    id: 'the-cloud',
    name: 'The Cloud',
    description:
      'Climb from Timbersbrook through the woods to the rocky top of the Cloud, the most westerly Ethel. It stands alone, with lowland to the west.',
    start: TRAILHEADS.timbersbrook,
    waypoints: [
      { name: 'Gosberryhole Lane', gridReference: 'SJ 8984 6309' },
      { name: 'The Cloud', summitId: '2825' },
      { name: 'Cloud Side', gridReference: 'SJ 9073 6338' },
    ],
  },
  {
    id: 'croker-hill',
    name: 'Croker Hill and Wincle Minn',
    description:
      'Follow the River Dane downstream, then take the Gritstone Trail along the ridge of Wincle Minn to the mast on Croker Hill. Field paths lead back through Wincle.',
    start: TRAILHEADS.danebridge,
    waypoints: [
      { name: 'River Dane', gridReference: 'SJ 9565 6424' },
      { name: 'Hawkslee', gridReference: 'SJ 9392 6521' },
      { name: 'Wincle Minn', gridReference: 'SJ 9415 6659' },
      { name: 'Croker Hill', summitId: '7736', isSpur: true },
      { name: 'Nabbs Hill', gridReference: 'SJ 9472 6666' },
      { name: 'Wincle', gridReference: 'SJ 9584 6604' },
    ],
  },
];
