import { createGazetteer, findNamedPlaces } from '@/domain/search/gazetteer';
import { createPlaceEntries } from '@/scripts/gazetteer/gazetteerEntries';
import { type CandidateSources, listPlaceCandidates } from '@/scripts/gazetteer/placeCandidates';
import { createPoint } from '@/test/support/coordinates';
import { getEthel } from '@/test/support/ethels';
import { createNamedPlace, createOsmPoint, createStrip } from '@/test/support/ground';

const PARK_BOUNDARY = createStrip(-10_000, 10_000);

/** Each result as "name: description". */
function searchSources(text: string, sources: Partial<CandidateSources>): string[] {
  const emptySources = { points: [], areas: [], namedPlaces: [], summits: [], landmarks: [], carParks: [] };
  const entries = createPlaceEntries(listPlaceCandidates({ ...emptySources, ...sources }), PARK_BOUNDARY);

  return findNamedPlaces(createGazetteer(entries), text, Infinity).map(
    (place) => `${place.name}: ${place.description}`,
  );
}

describe('duplicates', () => {
  it('merges two spellings of one place', () => {
    const namedPlaces = [createNamedPlace('Dove Dale', 'Valley', 0)];
    const points = [createOsmPoint({ place: 'locality', name: 'Dovedale' }, 1500)];

    expect(searchSources('dove', { namedPlaces, points })).toEqual(['Dove Dale: Valley']);
  });

  it('keeps an Ethel in place of the same hill from another source', () => {
    const summits = [{ ...getEthel('Mam Tor'), point: createPoint(0, 0) }];
    const namedPlaces = [createNamedPlace('Mam Tor', 'Hill Or Mountain', 100)];

    expect(searchSources('mam tor', { summits, namedPlaces })).toEqual(['Mam Tor: Ethel']);
  });

  it('keeps a pub beside the hill that it is named after', () => {
    const namedPlaces = [createNamedPlace('Lantern Pike', 'Hill Or Mountain', 0)];
    const points = [createOsmPoint({ amenity: 'pub', name: 'Lantern Pike' }, 500)];

    expect(searchSources('lantern', { namedPlaces, points })).toEqual(['Lantern Pike: Hill', 'Lantern Pike: Pub']);
  });

  it('lists a station once, apart from its village', () => {
    const namedPlaces = [createNamedPlace('Edale', 'Village', 0), createNamedPlace('Edale', 'Railway Station', 300)];
    const points = [createOsmPoint({ railway: 'station', name: 'Edale Railway Station' }, 320)];

    expect(searchSources('edale', { namedPlaces, points })).toEqual([
      'Edale: Village in the Peak District',
      'Edale station: Railway station in Edale',
    ]);
  });
});

describe('places of one name', () => {
  it('lists the one in the park first', () => {
    const namedPlaces = [
      createNamedPlace('Rochdale', 'Town', 22_000),
      createNamedPlace('Castleton', 'Village', 20_000),
      createNamedPlace('Castleton', 'Hamlet', 0),
    ];

    expect(searchSources('castleton', { namedPlaces })).toEqual([
      'Castleton: Hamlet in the Peak District',
      'Castleton: Village near Rochdale',
    ]);
  });

  it('tells them apart by the nearest village', () => {
    const namedPlaces = [createNamedPlace('Litton', 'Village', 0), createNamedPlace('Birchover', 'Village', 6000)];
    const points = [100, 5000].map((eastM) => createOsmPoint({ amenity: 'pub', name: 'Red Lion' }, eastM));

    expect(searchSources('red lion', { namedPlaces, points })).toEqual([
      'Red Lion: Pub in Litton',
      'Red Lion: Pub near Birchover',
    ]);
  });

  it('tells them apart by grid reference when they share a village', () => {
    const hills = [-2000, 2000].map((eastM) => createNamedPlace('Bole Hill', 'Hill Or Mountain', eastM));

    expect(searchSources('bole hill', { namedPlaces: [createNamedPlace('Eyam', 'Village', 0), ...hills] })).toEqual([
      'Bole Hill: Hill near Eyam · SK 114 759',
      'Bole Hill: Hill near Eyam · SK 154 759',
    ]);
  });
});

it('lists a town just outside the park before a hill inside it', () => {
  const namedPlaces = [
    createNamedPlace('Buxtors Hill', 'Hill Or Mountain', 0),
    createNamedPlace('Buxton', 'Town', 12_000),
  ];

  expect(searchSources('buxt', { namedPlaces })[0]).toBe('Buxton: Town');
});

it('leaves out a car park far from the park', () => {
  const carParks = [{ id: 'w1', name: 'Arena car park', operator: 'other' as const, point: createPoint(20_000, 0) }];

  expect(searchSources('arena', { carParks })).toEqual([]);
});

it('leaves out roads and schools', () => {
  const namedPlaces = [
    createNamedPlace('Edale Road', 'Named Road', 0),
    createNamedPlace('Edale School', 'Primary Education', 0),
  ];

  expect(searchSources('edale', { namedPlaces })).toEqual([]);
});
