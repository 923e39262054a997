import type { OperatedCarPark } from '@/data/carParkOperators';
import type { NameSources } from '@/scripts/records/carParkNames';
import { createCarParks } from '@/scripts/records/carParksStage';
import type { OsmTags } from '@/scripts/sources/types';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { createNamedPlace, createOsmPoint } from '@/test/support/ground';

const MAM_NICK: OperatedCarPark = {
  name: 'Mam Nick',
  operator: 'NT',
  point: createPoint(20, 0),
  evidence: 'published',
};
const ROAD = {
  id: 1,
  nodeIds: [1, 2],
  coordinates: createPoints([30, 0], [30, 500]),
  tags: { highway: 'tertiary', name: 'Mill Lane' },
};

const createNeighbour = (tags: OsmTags) => ({ points: [createOsmPoint(tags, 60)] });

/** Builds a car park at the origin among other sources. */
function buildCarParks(
  tags: OsmTags,
  { points = [], ...sources }: Partial<NameSources> = {},
  table: OperatedCarPark[] = [],
) {
  const carPark = createOsmPoint({ amenity: 'parking', ...tags });

  return createCarParks({ points: [carPark, ...points], ways: [], namedPlaces: [], ...sources }, table).carParks;
}

describe('operator', () => {
  it.each([
    ['The National Trust', 'NT'],
    ['Peak District National Park Authority', 'NP'],
    ['PDNPA', 'NP'],
    ['National Car Parks', 'other'],
  ])('reads the tag "%s" as %s', (operator, expectedOperator) => {
    expect(buildCarParks({ operator })[0].operator).toBe(expectedOperator);
  });

  it('comes from the table for the nearest car park only', () => {
    const carParks = buildCarParks({}, createNeighbour({ amenity: 'parking' }), [MAM_NICK]);

    expect(carParks.map(({ operator }) => operator)).toEqual(['NT', 'other']);
  });

  it('comes from a tag rather than the table', () => {
    expect(buildCarParks({ operator: 'High Peak Borough Council' }, {}, [MAM_NICK])[0].operator).toBe('other');
  });

  it('reports a row of the table that matches no car park', () => {
    expect(createCarParks({ points: [], ways: [], namedPlaces: [] }, [MAM_NICK]).unmatchedRows).toEqual([MAM_NICK]);
  });
});

describe('access', () => {
  it.each<OsmTags>([
    { access: 'private' },
    { access: 'customers' },
    { access: 'yes', motorcar: 'no' },
    { access: 'private', operator: 'National Trust' },
    { name: 'Staff Carpark' },
    { name: 'Tesco' },
    { name: 'Sylvan Coach Park' },
  ])('omits %j', (tags) => {
    expect(buildCarParks(tags)).toEqual([]);
  });

  it.each<OsmTags>([
    {},
    { access: 'permissive' },
    { access: 'yes', name: 'Snake Inn' },
    { access: 'customers', operator: 'National Trust' },
    { name: 'School Lane' },
    { name: 'Binn Green' },
  ])('keeps %j', (tags) => {
    expect(buildCarParks(tags)).toHaveLength(1);
  });

  it('omits a car park named after the pub beside it', () => {
    const pub = createNeighbour({ amenity: 'pub', name: "The Old Nag's Head" });

    expect(buildCarParks({ name: 'Old Nags Head Car Park' }, pub)).toEqual([]);
  });
});

describe('name', () => {
  it.each([
    ['Surprise View', 'Surprise View car park'],
    ['Edale Car Park', 'Edale car park'],
    ['Topley Pike Layby', 'Topley Pike Layby'],
    ['Public Car Park 2', 'Mill Lane car park'],
  ])('turns "%s" into "%s"', (name, expectedName) => {
    expect(buildCarParks({ name }, { ways: [ROAD] })[0].name).toBe(expectedName);
  });

  it.each<[string, Partial<NameSources>]>([
    ['Hope station car park', createNeighbour({ railway: 'station', name: 'Hope' })],
    ['Castleton car park', { namedPlaces: [createNamedPlace('Castleton', 'Village', 300)], ways: [ROAD] }],
    ['Mill Lane car park', { namedPlaces: [createNamedPlace('Buxton', 'Town', 300)], ways: [ROAD] }],
    ['Mam Tor car park', { namedPlaces: [createNamedPlace('Mam Tor', 'Hill Or Mountain', 500)] }],
    ['Car park west of Castleton', { namedPlaces: [createNamedPlace('Castleton', 'Village', 2000)] }],
  ])('labels an unnamed car park "%s"', (expectedName, sources) => {
    expect(buildCarParks({}, sources)[0].name).toBe(expectedName);
  });

  it('takes the name in the table for an unnamed car park', () => {
    expect(buildCarParks({}, { ways: [ROAD] }, [MAM_NICK])[0].name).toBe('Mam Nick car park');
  });

  it('merges neighbouring bays that have one name', () => {
    expect(buildCarParks({}, { ...createNeighbour({ amenity: 'parking' }), ways: [ROAD] })).toHaveLength(1);
  });
});
