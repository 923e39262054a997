/*
 * The 95 Ethels. Numbers, names, heights, positions and summit features are from the Database of British and Irish
 * Hills (DoBIH) v18.5, CC BY 4.0; the summit features are reworded. Regions, access and access notes are
 * model-labelled, from each position and from walkers' reports. They are not a legal record.
 */

import type { Coordinate } from '@/domain/geo/types';
import type { Region, SourceCredit, Summit, SummitAccess } from '@/domain/park/types';

export const ETHELS_CREDIT: SourceCredit = {
  name: 'Database of British and Irish Hills',
  date: null,
  attribution: 'Summits from the Database of British and Irish Hills v18.5, CC BY 4.0',
};

type EthelRow = [
  id: string,
  name: string,
  heightM: number,
  point: Coordinate,
  gridReference: string,
  region: Region,
  access: SummitAccess,
  summitFeature: string,
  trigPillarDistanceM?: number,
];

// prettier-ignore
const ETHEL_ROWS: EthelRow[] = [
  ['2807', 'Kinder Scout', 636.3, [-1.87391, 53.384808], 'SK 08484 87560', 'Dark Peak', 'accessLand', 'Grassy rise on a peat mound', 764],
  ['2808', 'Bleaklow Head', 633, [-1.858959, 53.461267], 'SK 09462 96068', 'Dark Peak', 'accessLand', 'Tiny cairn on a peat hag, 50 m from the large cairn'],
  ['2809', 'Higher Shelf Stones', 621.8, [-1.86761, 53.449816], 'SK 08890 94793', 'Dark Peak', 'accessLand', 'Boulder 4 m W of the trig pillar', 6],
  ['19873', 'Grindslow Knoll', 600.6, [-1.836294, 53.378299], 'SK 10988 86841', 'Dark Peak', 'accessLand', 'Large cairn'],
  ['2810', 'Black Hill', 581.1, [-1.883446, 53.539539], 'SE 07822 04773', 'Dark Peak', 'accessLand', 'Unmarked ground 85 m N of the trig pillar', 86],
  ['3628', 'Brown Knoll', 569, [-1.875708, 53.363003], 'SK 08369 85134', 'Dark Peak', 'accessLand', 'Ground within 6 m of the trig pillar', 2],
  ['2812', 'Shining Tor', 559, [-2.009472, 53.260729], 'SJ 99466 73749', 'South West Peak', 'accessLand', 'Unmarked ground 7 m NNE of the trig pillar', 7],
  ['3629', 'Axe Edge Moor', 551, [-1.948986, 53.232574], 'SK 03503 70618', 'South West Peak', 'accessLand', 'Trig pillar', 2],
  ['3630', 'Howden Edge', 550, [-1.718567, 53.445603], 'SK 18790 94353', 'Dark Peak', 'accessLand', 'Small cairn'],
  ['3632', "Lord's Seat", 550, [-1.833361, 53.348039], 'SK 11191 83475', 'Dark Peak', 'accessLand', 'Unmarked ground 55 m W of the burial mound'],
  ['3633', 'Whetstone Ridge', 547, [-1.998559, 53.234877], 'SK 00194 70873', 'South West Peak', 'accessLand', 'Unmarked grass'],
  ['19131', 'Margery Hill', 546, [-1.716664, 53.457724], 'SK 18911 95702', 'Dark Peak', 'accessLand', 'Rock 4 m from the trig pillar', 4],
  ['3634', 'Featherbed Top', 544, [-1.865233, 53.425508], 'SK 09053 92089', 'Dark Peak', 'accessLand', 'Unmarked ground'],
  ['3635', 'Mill Hill', 544, [-1.909178, 53.410664], 'SK 06135 90433', 'Dark Peak', 'accessLand', 'Unmarked ground 25 m NE of the cairn'],
  ['3636', 'Black Chew Head', 542, [-1.916828, 53.514327], 'SE 05613 01965', 'Dark Peak', 'accessLand', 'Ground 3 m N of a small cairn and post, near the stile'],
  ['5610', 'Featherbed Moss', 541, [-1.931468, 53.507218], 'SE 04643 01173', 'Dark Peak', 'accessLand', 'Trig pillar', 1],
  ['3637', 'Back Tor', 538, [-1.704127, 53.415411], 'SK 19763 90998', 'Dark Peak', 'accessLand', 'Edge of the tor, about 4 m N of the trig pillar', 4],
  ['7730', 'Alport Moor', 535, [-1.820413, 53.447795], 'SK 12025 94575', 'Dark Peak', 'accessLand', 'Unmarked grass and heather'],
  ['7731', 'White Low', 530, [-1.870434, 53.516335], 'SE 08689 02193', 'Dark Peak', 'accessLand', 'Unmarked ground'],
  ['19870', 'Britland Edge Hill', 523.6, [-1.84148, 53.519842], 'SE 10608 02587', 'Dark Peak', 'accessLand', 'Unmarked ground just S of the fence'],
  ['3640', 'Cats Tor', 522, [-2.009266, 53.280073], 'SJ 99480 75901', 'South West Peak', 'accessLand', 'Small pile of stones'],
  ['19881', 'Cheeks Hill', 521.7, [-1.96168, 53.226655], 'SK 02656 69959', 'South West Peak', 'accessLand', 'Unmarked ground'],
  ['19876', 'Lost Lad', 519, [-1.710523, 53.417404], 'SK 19337 91218', 'Dark Peak', 'accessLand', 'Large cairn', 481],
  ['3641', 'Mam Tor', 517, [-1.809666, 53.349262], 'SK 12768 83615', 'Dark Peak', 'accessLand', 'Cobbled ground 3 m NW of the trig pillar', 2],
  ['3642', 'Oliver Hill', 513, [-1.960771, 53.205288], 'SK 02718 67582', 'South West Peak', 'accessLand', 'Tiny cairn near the aerials'],
  ['3643', 'Black Edge', 506.7, [-1.907181, 53.291318], 'SK 06285 77156', 'South West Peak', 'accessLand', 'Ground by the path and wall, 150 m N of the trig pillar', 150],
  ['3644', 'Shutlingsloe', 506, [-2.036663, 53.22332], 'SJ 97650 69588', 'South West Peak', 'accessLand', 'Rock with a plaque', 11],
  ['3645', 'The Roaches', 505, [-1.999862, 53.172124], 'SK 00107 63892', 'South West Peak', 'accessLand', 'Rock with a benchmark', 2],
  ['3646', 'Combs Head', 503, [-1.940517, 53.278503], 'SK 04064 75728', 'South West Peak', 'accessLand', 'Unmarked ground'],
  ['3647', 'West Nab', 501, [-1.886141, 53.575577], 'SE 07637 08782', 'Dark Peak', 'accessLand', 'Tor 15 m SSW of the trig pillar', 14],
  ['7732', 'Burbage Edge', 500.2, [-1.957097, 53.256119], 'SK 02960 73237', 'South West Peak', 'accessLand', 'Ground 15 m S of the trig pillar', 14],
  ['7733', 'Dead Edge End', 499, [-1.813793, 53.512108], 'SE 12446 01731', 'Dark Peak', 'accessLand', 'Trig pillar', 1],
  ['19869', 'Ashway Moss', 496.9, [-1.95126, 53.537788], 'SE 03328 04573', 'Dark Peak', 'accessLand', 'Unmarked ground'],
  ['7735', 'South Head', 494, [-1.909816, 53.357847], 'SK 06100 84557', 'Dark Peak', 'accessLand', 'Large cairn'],
  ['16488', 'Merryton Low', 489, [-1.939639, 53.146131], 'SK 04135 61002', 'South West Peak', 'accessLand', 'Trig pillar', 1],
  ['16492', 'Slitherstone Hill', 477.5, [-1.817616, 53.334389], 'SK 12243 81959', 'White Peak', 'reportedPrivate', 'Unmarked ground'],
  ['19877', 'Snailsden Pike End', 477.2, [-1.807632, 53.527289], 'SE 12850 03421', 'Dark Peak', 'accessLand', 'Large cairn', 365],
  ['16493', 'Lose Hill', 476, [-1.771441, 53.364907], 'SK 15307 85363', 'Dark Peak', 'accessLand', 'Ground a few metres from the view indicator'],
  ['16494', 'Mount Famine', 473, [-1.916916, 53.361259], 'SK 05627 84936', 'Dark Peak', 'accessLand', 'Unmarked ground beside the path, just E of the fence'],
  ['16495', 'Bradwell Moor', 471, [-1.803485, 53.318033], 'SK 13189 80142', 'White Peak', 'accessLand', 'Grassy mound 8 m NE of the trig pillar', 11],
  ['19812', 'Eldon Hill', 470.7, [-1.827842, 53.327114], 'SK 11564 81148', 'White Peak', 'accessLand', 'Rim of the burial mound, 2 m E of the cairn'],
  ['19880', 'Alphin Pike', 469.6, [-1.996965, 53.522014], 'SE 00299 02817', 'Dark Peak', 'accessLand', 'Shelter cairn', 4],
  ['2818', 'Win Hill', 463.4, [-1.720964, 53.362373], 'SK 18667 85093', 'Dark Peak', 'accessLand', 'Outcrop 12 m WSW of the trig pillar', 12],
  ['16499', 'High Edge', 462, [-1.907179, 53.216036], 'SK 06296 68781', 'White Peak', 'accessLand', 'Ground by the bunker'],
  ['18720', 'Ramshaw Rocks', 460, [-1.971521, 53.159204], 'SK 02002 62455', 'South West Peak', 'accessLand', 'Rock tor'],
  ['5327', 'High Neb', 458, [-1.65911, 53.364684], 'SK 22782 85368', 'Eastern Moors', 'accessLand', 'Outcrop 40 m WNW of the trig pillar', 40],
  ['5628', 'Chinley Churn', 457, [-1.945962, 53.356179], 'SK 03694 84369', 'Dark Peak', 'accessLand', 'Single stone in the grass', 747],
  ['16501', 'White Path Moss', 457, [-1.624253, 53.343384], 'SK 25114 83010', 'Eastern Moors', 'accessLand', 'Boulder about 20 m ESE of the trig pillar', 22],
  ['19872', 'Foxlow Edge', 451.2, [-1.994553, 53.277404], 'SK 00461 75604', 'South West Peak', 'accessLand', 'Unmarked ground by the track'],
  ['16505', 'Hollins Hill', 450, [-1.911029, 53.208236], 'SK 06040 67913', 'White Peak', 'permissive', 'Rim of a hollow burial mound'],
  ['16508', 'Chelmorton Low', 446, [-1.830153, 53.232661], 'SK 11435 70640', 'White Peak', 'reportedPrivate', 'Burial mound'],
  ['19879', 'Stanedge Pole', 444.1, [-1.630601, 53.356177], 'SK 24684 84431', 'Eastern Moors', 'accessLand', 'Outcrop and iron post'],
  ['16510', 'Chrome Hill', 439.2, [-1.895724, 53.203118], 'SK 07063 67345', 'White Peak', 'permissive', 'Limestone outcrop'],
  ['19878', 'Sough Top', 438.5, [-1.802053, 53.234919], 'SK 13310 70896', 'White Peak', 'reportedPrivate', 'Unmarked ground in an arable field', 20],
  ['19871', 'Corbar Hill', 436.8, [-1.924403, 53.265676], 'SK 05140 74302', 'South West Peak', 'accessLand', 'Ground by the trig pillar', 2],
  ['19875', 'Higger Tor', 434.8, [-1.615132, 53.333791], 'SK 25727 81946', 'Eastern Moors', 'accessLand', 'Tor'],
  ['16517', 'Grin Low', 434, [-1.920592, 53.242743], 'SK 05397 71751', 'South West Peak', 'nearRightOfWay', 'Small outcrop at the W foot of Solomon’s Temple'],
  ['5329', 'Sir William Hill', 429, [-1.678355, 53.29751], 'SK 21535 77889', 'Dark Peak', 'accessLand', 'Ground 8 m SSW of the trig pillar', 6],
  ['16523', 'High Wheeldon', 422, [-1.851238, 53.192059], 'SK 10037 66120', 'White Peak', 'accessLand', 'Grassy mound 4 m NW of the trig pillar', 5],
  ['16525', 'Shatton Edge', 417, [-1.7108, 53.323283], 'SK 19361 80747', 'Dark Peak', 'accessLand', 'Unmarked heather 8 m SE of a grouse butt'],
  ['16527', 'Durham Edge', 416, [-1.730587, 53.31141], 'SK 18048 79421', 'Dark Peak', 'reportedPrivate', 'Grass mound 6 m SE of the trig pillar', 6],
  ['16532', 'Sponds Hill', 413, [-2.044489, 53.316353], 'SJ 97134 79938', 'South West Peak', 'nearRightOfWay', 'View indicator 380 m SSE of the trig pillar', 383],
  ['5330', 'Whaley Moor', 411, [-2.016607, 53.336136], 'SJ 98992 82138', 'South West Peak', 'accessLand', 'Unmarked ground 2 m S of the wall, 10 m W of a wall junction'],
  ['16531', 'Cown Edge', 411, [-1.969162, 53.42505], 'SK 02147 92030', 'Dark Peak', 'nearRightOfWay', 'Small cairn'],
  ['16533', 'Hen Cloud', 410, [-1.988723, 53.151296], 'SK 00852 61575', 'South West Peak', 'accessLand', 'Large boulder'],
  ['16534', 'Gautries Hill', 410, [-1.853221, 53.32571], 'SK 09874 80988', 'White Peak', 'reportedPrivate', 'Knoll'],
  ['7736', 'Croker Hill', 404.1, [-2.100535, 53.206303], 'SJ 93383 67699', 'South West Peak', 'nearRightOfWay', 'Ground inside the compound, NNE of the mast'],
  ['16546', 'Revidge', 401, [-1.885766, 53.136347], 'SK 07740 59918', 'White Peak', 'accessLand', 'Cairn a few metres NE of the trig pillar', 4],
  ['16550', 'Aleck Low', 398, [-1.741885, 53.132697], 'SK 17367 59537', 'White Peak', 'reportedPrivate', 'Embedded limestone rock', 147],
  ['5331', 'Longstone Moor', 395, [-1.718387, 53.256325], 'SK 18885 73296', 'White Peak', 'accessLand', 'Cairn on a burial mound'],
  ['16554', 'Pilsbury Hill', 395, [-1.820831, 53.172565], 'SK 12074 63956', 'White Peak', 'accessLand', 'Grassy mound'],
  ['5332', 'Wolfscote Hill', 388, [-1.79667, 53.121944], 'SK 13705 58329', 'White Peak', 'reportedPrivate', 'Rock 2 m N of the trig pillar', 2],
  ['2823', 'Gun', 385.2, [-2.046216, 53.150775], 'SJ 97007 61518', 'South West Peak', 'accessLand', 'Trig pillar', 1],
  ['16573', 'Crook Hill', 382, [-1.72812, 53.3807], 'SK 18183 87130', 'Dark Peak', 'accessLand', 'Rock outcrop'],
  ['16574', 'Carder Low', 380, [-1.806866, 53.160722], 'SK 13011 62641', 'White Peak', 'accessLand', 'Rock'],
  ['16577', 'Harboro Rocks', 379, [-1.638893, 53.094612], 'SK 24279 55330', 'White Peak', 'accessLand', 'Rock outcrop 18 m SE of the trig pillar', 19],
  ['16581', 'Parkhouse Hill', 375, [-1.882304, 53.199771], 'SK 07960 66974', 'White Peak', 'permissive', 'Limestone outcrop'],
  ['16582', 'Lantern Pike', 373, [-1.962195, 53.390432], 'SK 02612 88179', 'Dark Peak', 'accessLand', 'Unmarked ground 15 m N of the view indicator'],
  ['16583', 'Minninglow Hill', 372, [-1.688478, 53.112326], 'SK 20950 57285', 'White Peak', 'permissive', 'Burial mound in a copse'],
  ['5333', 'Wetton Hill', 371, [-1.832742, 53.10644], 'SK 11295 56598', 'White Peak', 'accessLand', 'Grassy burial mound'],
  ['16585', 'Beeley Moor', 371, [-1.562219, 53.214252], 'SK 29332 68668', 'Eastern Moors', 'accessLand', 'Stone about 5 m W of a grouse butt', 911],
  ['5334', 'Eccles Pike', 370, [-1.948467, 53.327928], 'SK 03530 81226', 'South West Peak', 'permissive', 'Angled slab 4 m E of the site of the view indicator'],
  ['16588', 'Wardlow Hay Cop', 370, [-1.733833, 53.262482], 'SK 17852 73977', 'White Peak', 'accessLand', 'Ground within 1 m of the trig pillar', 2],
  ['7739', 'Tissington Hill', 369, [-1.775984, 53.071145], 'SK 15107 52682', 'White Peak', 'reportedPrivate', 'Ground about 4 m from the trig pillar', 1],
  ['16590', 'Ecton Hill', 369, [-1.852342, 53.119123], 'SK 09980 58006', 'White Peak', 'accessLand', 'Embedded rock 3 m NNW of the trig pillar', 4],
  ['16593', 'Blakelow Hill', 367, [-1.621055, 53.131142], 'SK 25452 59400', 'White Peak', 'reportedPrivate', 'Trig pillar', 3],
  ['16602', 'Musden Low', 361, [-1.824765, 53.047864], 'SK 11845 50083', 'White Peak', 'reportedPrivate', 'Ground about 8 m NNE of the trig pillar', 12],
  ['16608', 'Bole Hill', 356.7, [-1.7277, 53.20608], 'SK 18285 67704', 'White Peak', 'reportedPrivate', 'Unmarked ground', 163],
  ['2825', 'The Cloud', 343.4, [-2.144402, 53.170212], 'SJ 90445 63689', 'South West Peak', 'permissive', 'Rock', 36],
  ['7740', 'Fin Cop', 327, [-1.74022, 53.235214], 'SK 17437 70942', 'White Peak', 'reportedPrivate', 'Unmarked ground by a post on the E side of the wall'],
  ['5335', 'Stanton Moor', 323, [-1.635121, 53.162657], 'SK 24493 62901', 'White Peak', 'accessLand', 'Embedded rock 11 m SSW of the trig pillar', 9],
  ['5336', 'Bolehill', 323, [-1.56248, 53.094445], 'SK 29396 55340', 'White Peak', 'accessLand', 'Overgrown rock W of the fence, 20 m SSE of the trig pillar', 20],
  ['2827', 'Lees Moor', 304, [-1.628336, 53.203591], 'SK 24923 67457', 'White Peak', 'reportedPrivate', 'Unmarked ground by the wall'],
  ['16656', 'Thorpe Cloud', 287, [-1.77478, 53.055924], 'SK 15193 50989', 'White Peak', 'accessLand', 'Outcrop at the SE end of the ridge'],
  ['19874', 'Harthill Moor', 271.6, [-1.687721, 53.161198], 'SK 20977 62722', 'White Peak', 'reportedPrivate', 'Trig pillar', 1],
];

const ALTERNATIVE_NAMES: Partial<Record<string, string>> = {
  'Howden Edge': 'High Stones',
  "Lord's Seat": 'Rushup Edge',
  'Shatton Edge': 'Burton Bole',
  'Whaley Moor': 'Black Hill',
  'Croker Hill': 'Sutton Common',
  'Beeley Moor': 'Harland Edge',
  'Tissington Hill': "Reynard's Cave Hill",
};

const REEF_KNOLLS_NOTE = 'The top is access land. Walkers reported in 2017 that parts of the way up are permissive.';
const NATIONAL_TRUST_NOTE = 'National Trust land that is normally open to walkers. Follow any signs.';

/** Replaces the general wording of a summit's access. */
const ACCESS_NOTES: Partial<Record<string, string>> = {
  'Chrome Hill': REEF_KNOLLS_NOTE,
  'Croker Hill':
    'The top is inside the mast’s compound, and the nearest public path passes outside it. Please keep out of the compound.',
  'Durham Edge': 'Walkers reported in 2022 that the top and its trig pillar are on private land, with no way in.',
  'Eccles Pike': NATIONAL_TRUST_NOTE,
  'Fin Cop': 'The top is mapped as access land, but a walker has reported it to be private.',
  'Hollins Hill': 'The top is access land. A walker reached it in 2005 by a concession path from Hollinsclough.',
  'Minninglow Hill': 'The land is private. Walkers reported a concession path from the High Peak Trail in 2012.',
  'Parkhouse Hill': REEF_KNOLLS_NOTE,
  'The Cloud': NATIONAL_TRUST_NOTE,
  'Wolfscote Hill': 'A walker reported in October 2022 that the way to the top had been closed.',
};

function convertEthelRow(row: EthelRow): Summit {
  const [id, name, heightM, point, gridReference, region, access, summitFeature, trigPillarDistanceM] = row;

  return {
    id,
    name,
    alternativeName: ALTERNATIVE_NAMES[name],
    point,
    heightM,
    region,
    gridReference,
    summitFeature,
    trigPillarDistanceM,
    access,
    accessNote: ACCESS_NOTES[name],
  };
}

/** Highest first. */
export const ETHELS: Summit[] = ETHEL_ROWS.map(convertEthelRow);
