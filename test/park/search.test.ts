import { ETHELS } from '@/data/ethels';
import { LANDMARKS } from '@/data/landmarks';
import { WALK_DEFINITIONS } from '@/data/walks';
import { formatGridReference } from '@/domain/geo/nationalGrid';
import type { PlaceKind } from '@/domain/search/types';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { createGazetteerSearch, GAZETTEER_DATASET } from '@/services/gazetteerSearch';
import { createParkData } from '@/services/parkData';

const parkData = createParkData(createDirectoryParkFiles(PARK_DATA_DIRECTORY));
const { search } = createGazetteerSearch(parkData);

/** For each name, its first result of the given kind. */
function searchFirstPlaces(items: readonly { name: string }[], kind: PlaceKind) {
  return Promise.all(items.map(async ({ name }) => (await search(name)).find((place) => place.kind === kind)));
}

it.each([
  ['s337za', 'S33 7ZA', 'SK 12 85'],
  [' S33 7ZA ', 'S33 7ZA', 'SK 12 85'],
  ['S33\u00a07ZA', 'S33 7ZA', 'SK 12 85'],
  ['S33', 'S33', 'SK 17 83'],
  ['sk 123 856', 'SK 123 856', 'SK 12 85'],
  ['lords seat', "Lord's Seat", 'SK 11 83'],
  ['Lord’s Seat', "Lord's Seat", 'SK 11 83'],
  ['high stones', 'Howden Edge', 'SK 18 94'],
  ['ashford in the water', 'Ashford in the Water', 'SK 19 69'],
  ['Ashford-in-the-Water', 'Ashford in the Water', 'SK 19 69'],
  ['castelton', 'Castleton', 'SK 15 82'],
  ['cas', 'Castleton', 'SK 15 82'],
  ['Castleton, Derbyshire', 'Castleton', 'SK 15 82'],
  ['hope', 'Hope', 'SK 17 83'],
  ['buxt', 'Buxton', 'SK 06 73'],
  ['hathersedge', 'Hathersage', 'SK 23 81'],
  ['youlgrave', 'Youlgreave', 'SK 21 64'],
  ['mamtor', 'Mam Tor', 'SK 12 83'],
  ['kinder', 'Kinder Scout', 'SK 08 87'],
  ['dove dale', 'Dovedale', 'SK 14 52'],
  ['stanage', 'Stanage Edge', 'SK 24 84'],
  ['chatsworth', 'Chatsworth House', 'SK 26 70'],
  ['lady bower', 'Ladybower Reservoir', 'SK 19 86'],
  ['nags head edale', 'The Old Nags Head', 'SK 12 85'],
  ['waggon and horses langsett', 'Waggon & Horses', 'SE 21 00'],
  ['mam nick parking', 'Mam Nick car park', 'SK 12 83'],
  ['edale train station', 'Edale station', 'SK 12 85'],
])('finds %j as %s in the square %s', async (text, expectedName, expectedSquare) => {
  const [{ name, point }] = await search(text);
  const square = formatGridReference(point, 6)?.replace(/\d\b/g, '');

  expect([name, square]).toEqual([expectedName, expectedSquare]);
});

it('finds every Ethel by its name, ahead of any other hill', async () => {
  const hills = await searchFirstPlaces(ETHELS, 'hill');

  expect(hills.map((hill) => hill?.point)).toEqual(ETHELS.map(({ point }) => point));
});

it('finds every listed landmark by its name, ahead of any other landmark', async () => {
  const landmarks = await searchFirstPlaces(LANDMARKS, 'landmark');

  expect(landmarks.map((landmark) => landmark?.name)).toEqual(LANDMARKS.map(({ name }) => name));
});

it('finds every walk by its name, ahead of any other walk', async () => {
  const walks = await searchFirstPlaces(WALK_DEFINITIONS, 'walk');

  expect(walks.map((walk) => walk?.id)).toEqual(WALK_DEFINITIONS.map(({ id }) => id));
});

it('gives no two places the same name and description', async () => {
  const { places } = await parkData.loadDataset(GAZETTEER_DATASET);

  expect(new Set(places.map(({ name, description }) => `${name} ${description}`)).size).toBe(places.length);
});
