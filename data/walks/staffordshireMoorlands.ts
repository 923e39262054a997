import { TRAILHEADS } from './trailheads';
import type { WalkDefinition } from './types';

export const STAFFORDSHIRE_MOORLANDS_WALKS: WalkDefinition[] = [
  {
    id: 'roaches-luds-church',
    name: 'The Roaches and Lud’s Church',
    description:
      'Climb through the crags and follow the Roaches ridge past Doxey Pool to its trig point. Carry on into Back Forest for the chasm of Lud’s Church, and return on the lane below the rocks.',
    start: TRAILHEADS.roachesGate,
    waypoints: [
      { name: 'Doxey Pool', gridReference: 'SK 0036 6284' },
      { name: 'The Roaches', summitId: '3645' },
      { name: 'Roach End', gridReference: 'SJ 9958 6447' },
      { name: 'Back Forest ridge', gridReference: 'SJ 9830 6552' },
      { name: 'Castle Cliff Rocks', gridReference: 'SJ 9829 6579' },
      { name: 'Lud’s Church', gridReference: 'SJ 9872 6562' },
      { name: 'Back Forest', gridReference: 'SJ 9931 6511' },
      { name: 'Roach Road', gridReference: 'SJ 9971 6310' },
    ],
  },
  {
    id: 'hen-cloud-ramshaw-rocks',
    name: 'Hen Cloud and Ramshaw Rocks',
    description:
      'The two gritstone neighbours of the Roaches. A short, steep path climbs Hen Cloud, and fields lead across the valley to the jagged ridge of Ramshaw Rocks.',
    start: TRAILHEADS.roachesGate,
    waypoints: [
      { name: 'Hen Cloud', summitId: '16533', isSpur: true },
      { name: 'Well Farm', gridReference: 'SK 0114 6205' },
      { name: 'Naychurch', gridReference: 'SK 0175 6195' },
      { name: 'Ramshaw Rocks', summitId: '18720' },
      { name: 'Blue Hills', gridReference: 'SK 0176 6277' },
      { name: 'Shaw House', gridReference: 'SK 0104 6259' },
    ],
  },
  {
    id: 'luds-church',
    name: 'Lud’s Church from Gradbach',
    description:
      'Follow the River Dane past Gradbach Mill and climb into Back Forest, where Lud’s Church is a deep, narrow chasm hidden in the trees. Return through the woods above Black Brook.',
    start: TRAILHEADS.gradbach,
    waypoints: [
      { name: 'Gradbach Mill', gridReference: 'SJ 9933 6603' },
      { name: 'Castle Cliff Rocks', gridReference: 'SJ 9855 6581' },
      { name: 'Lud’s Church', gridReference: 'SJ 9872 6562' },
      { name: 'Back Forest', gridReference: 'SJ 9896 6549' },
      { name: 'Black Brook', gridReference: 'SJ 9927 6517' },
    ],
  },
  {
    id: 'three-shire-heads',
    name: 'Three Shire Heads',
    description:
      'Walk up the Dane valley to the packhorse bridge and pools where Cheshire, Derbyshire and Staffordshire meet. The track around Turn Edge leads back.',
    start: TRAILHEADS.gradbach,
    waypoints: [
      { name: 'Dane valley', gridReference: 'SK 0023 6730' },
      { name: 'Cut-thorn', gridReference: 'SK 0030 6805' },
      { name: 'Three Shire Heads', gridReference: 'SK 0094 6852' },
      { name: 'Turn Edge', gridReference: 'SK 0089 6752' },
    ],
  },
  {
    id: 'axe-edge-oliver-hill',
    name: 'Axe Edge and Oliver Hill',
    description:
      'Three moorland tops from the high village of Flash, with little climbing. Cross Oliver Hill and Orchard Common to Cheeks Hill, and go on to the trig point on Axe Edge Moor.',
    start: TRAILHEADS.flash,
    waypoints: [
      { name: 'Flash moor', gridReference: 'SK 0239 6755' },
      { name: 'Oliver Hill', summitId: '3642', isOffPath: true },
      { name: 'Oxenstitch', gridReference: 'SK 0291 6785', isOffPath: true },
      { name: 'Orchard Common', gridReference: 'SK 0226 6908' },
      { name: 'Cheeks Hill', summitId: '19881' },
      { name: 'Axe Edge Moor', gridReference: 'SK 0275 7031' },
      { name: 'Axe Edge Moor', summitId: '3629', isOffPath: true },
      { name: 'Axe Edge', gridReference: 'SK 0324 6930' },
      { name: 'Hilltop', gridReference: 'SK 0294 6835' },
      { name: 'Wolf Edge', gridReference: 'SK 0249 6785' },
    ],
  },
  {
    id: 'whetstone-ridge',
    name: 'Whetstone Ridge and Dane Bower',
    description:
      'Climb to the Cat and Fiddle and cross the moor to Whetstone Ridge, just off the bridleway. Pass the old quarries at Dane Bower and visit Three Shire Heads, then return over Axe Edge Moor.',
    start: TRAILHEADS.derbyshireBridge,
    waypoints: [
      { name: 'Cat and Fiddle', gridReference: 'SK 0005 7170' },
      { name: 'Danebower Hollow', gridReference: 'SJ 9993 7104' },
      { name: 'Whetstone Ridge', summitId: '3633', isOffPath: true },
      { name: 'Danebower Hollow', gridReference: 'SK 0023 7065', isOffPath: true },
      { name: 'Dane Bower', gridReference: 'SK 0089 6980' },
      { name: 'Three Shire Heads', gridReference: 'SK 0095 6854' },
      { name: 'Orchard Common', gridReference: 'SK 0226 6908' },
      { name: 'Axe Edge Moor', gridReference: 'SK 0270 7059' },
    ],
  },
  {
    id: 'merryton-low',
    name: 'Merryton Low and Blake Mere',
    description:
      'Climb from Upper Hulme to the Morridge ridge, which faces the Roaches across the valley. Visit the trig point on Merryton Low and the pool of Blake Mere, and return the same way.',
    start: TRAILHEADS.upperHulme,
    waypoints: [
      { name: 'Hurdlow', gridReference: 'SK 0228 6060' },
      { name: 'Morridge', gridReference: 'SK 0359 6040' },
      { name: 'Morridge lane', gridReference: 'SK 0399 6090' },
      { name: 'Merryton Low', summitId: '16488', isOffPath: true },
      { name: 'Blake Mere', gridReference: 'SK 0404 6125', isOffPath: true },
    ],
  },
  {
    id: 'revidge',
    name: 'Revidge',
    description:
      'A short walk from Warslow onto the heather of Revidge. Its trig point looks over the upper Manifold Valley.',
    start: TRAILHEADS.warslow,
    waypoints: [
      { name: 'Revidge track', gridReference: 'SK 0780 5950' },
      { name: 'Revidge', summitId: '16546', isSpur: true },
      { name: 'Cuckoostones', gridReference: 'SK 0788 6045' },
      { name: 'Hayes', gridReference: 'SK 0827 5989' },
    ],
  },
  {
    id: 'chrome-hill-parkhouse-hill',
    name: 'Chrome Hill and Parkhouse Hill',
    description:
      'Two narrow limestone ridges above the upper Dove, steep and slippery when wet. Cross Parkhouse Hill, go up and down Chrome Hill from the lane, and return by Dowel Dale. The concession path up Chrome Hill is not on the map, so follow its signs.',
    start: TRAILHEADS.earlSterndale,
    waypoints: [
      { name: 'Hitter Hill', gridReference: 'SK 0870 6705' },
      { name: 'Glutton', gridReference: 'SK 0830 6687' },
      { name: 'Parkhouse Hill', summitId: '16581' },
      { name: 'Dowel Dale lane', gridReference: 'SK 0769 6705' },
      { name: 'Chrome Hill east ridge', gridReference: 'SK 0735 6714', isOffPath: true },
      { name: 'Chrome Hill', summitId: '16510', isOffPath: true, isSpur: true, hasUnmappedConcessionPath: true },
      { name: 'Chrome Hill east ridge', gridReference: 'SK 0735 6714', isOffPath: true },
      { name: 'Dowel Dale lane', gridReference: 'SK 0769 6705', isOffPath: true },
      { name: 'Dowel Dale', gridReference: 'SK 0760 6779' },
      { name: 'Glutton Grange', gridReference: 'SK 0829 6749' },
    ],
  },
  {
    id: 'hollins-hill-high-edge',
    name: 'Hollins Hill and High Edge',
    description:
      'Cross the young River Dove and climb to the burial mound on Hollins Hill, opposite Chrome Hill. Lanes lead on to the limestone knoll of High Edge, and the way home is down Dowel Dale.',
    start: TRAILHEADS.hollinsclough,
    waypoints: [
      { name: 'River Dove', gridReference: 'SK 0625 6690' },
      { name: 'Booth Farm', gridReference: 'SK 0581 6793' },
      { name: 'Hollins Hill', summitId: '16505', isOffPath: true, isSpur: true },
      { name: 'Booth Farm', gridReference: 'SK 0581 6793', isOffPath: true },
      { name: 'High Edge path', gridReference: 'SK 0618 6879' },
      { name: 'High Edge', summitId: '16499', isOffPath: true, isSpur: true },
      { name: 'High Edge path', gridReference: 'SK 0618 6879', isOffPath: true },
      { name: 'Dowel Dale', gridReference: 'SK 0741 6801' },
      { name: 'Stannery', gridReference: 'SK 0729 6685' },
    ],
  },
  {
    id: 'high-wheeldon',
    name: 'High Wheeldon from Longnor',
    description:
      'Cross the Dove by Beggar’s Bridge to the steep limestone cone of High Wheeldon. Follow the hillside south, and return through Crowdicote.',
    start: TRAILHEADS.longnor,
    waypoints: [
      { name: 'Beggar’s Bridge', gridReference: 'SK 0935 6569' },
      { name: 'Wheeldon Trees', gridReference: 'SK 1017 6620' },
      { name: 'High Wheeldon', summitId: '16523', isOffPath: true },
      { name: 'Crowdicote', gridReference: 'SK 1007 6519' },
    ],
  },
  {
    id: 'gun-meerbrook',
    name: 'Gun and Meerbrook',
    description:
      'Cross the head of Tittesworth Reservoir to Meerbrook, and climb through the fields to the heather of Gun. Its trig point faces the whole length of the Roaches.',
    start: TRAILHEADS.tittesworth,
    waypoints: [
      { name: 'Meerbrook', gridReference: 'SJ 9879 6083' },
      { name: 'Old Hay Top', gridReference: 'SJ 9760 6199' },
      { name: 'Gun', summitId: '2823' },
      { name: 'Gun Road', gridReference: 'SJ 9681 6094' },
      { name: 'Franklins', gridReference: 'SJ 9796 6073' },
    ],
  },
];
