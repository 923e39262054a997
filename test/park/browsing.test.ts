import { measureLine } from '@/domain/geo/line';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { CarPark } from '@/domain/park/types';
import { createHeightProfile, getAscentM } from '@/domain/walks/elevation';
import { filterRoutes, NO_FILTERS, type WalkFilters } from '@/domain/walks/filters';
import { getGrade } from '@/domain/walks/grade';
import { findRouteCarParks, getDirectionsUrl, selectMainCarParks } from '@/domain/walks/parking';
import { sortRoutesByDistance } from '@/domain/walks/sortRoutes';
import { groupSharedStarts } from '@/domain/walks/startMarks';
import type { Walk } from '@/domain/walks/types';
import { createDirectoryParkFiles } from '@/scripts/build/directoryParkFiles';
import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { createGazetteerSearch } from '@/services/gazetteerSearch';
import { createGraphSnapper } from '@/services/graphSnapper';
import { createParkData } from '@/services/parkData';
import { CAR_PARKS_DATASET, HEIGHT_GRID_DATASET, WALKS_DATASET } from '@/services/parkDatasets';

const parkData = createParkData(createDirectoryParkFiles(PARK_DATA_DIRECTORY));
let walks: Walk[];
let carParks: CarPark[];

beforeAll(async () => {
  walks = await parkData.loadDataset(WALKS_DATASET);
  carParks = await parkData.loadDataset(CAR_PARKS_DATASET);
});

function applyFilters(filters: Partial<WalkFilters>) {
  return filterRoutes(walks, { ...NO_FILTERS, ...filters }, { units: 'metric', newSummitIds: new Set() });
}

describe('browsing the catalogue', () => {
  it.each(['Castleton', 'Edale', 'Hayfield'])(
    'acceptance check 2: the list at %s ascends by distance, from a start in the village',
    async (villageName) => {
      const [village] = await createGazetteerSearch(parkData).search(villageName);

      const sortedWalks = sortRoutesByDistance(walks, village.point);
      const distancesM = sortedWalks.map(({ route }) => getDistanceM(village.point, route.startPt));

      expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
      expect(distancesM[0]).toBeLessThan(1500);
    },
  );

  it('acceptance check 3: Passes pub leaves only the walks that pass a pub', () => {
    expect(applyFilters({ passesPub: true })).toEqual(walks.filter((walk) => walk.passesPub));
  });

  it('acceptance check 3: the three chips together match nothing', () => {
    expect(applyFilters({ passesPub: true, nearNTParking: true, nearNPParking: true })).toHaveLength(0);
  });

  it.each(['passesPub', 'nearNTParking', 'nearNPParking'])('leaves at least 5 walks with the %s chip', (filterName) => {
    expect(applyFilters({ [filterName]: true }).length).toBeGreaterThanOrEqual(5);
  });

  it('acceptance check 11: the Great Ridge walk has driving directions to a car park in Castleton', () => {
    const [walk] = walks.filter(({ id }) => id === 'mam-tor-great-ridge');

    const [{ carPark }] = findRouteCarParks(walk, carParks);

    expect(getDirectionsUrl(carPark.point)).toMatch(
      /^http:\/\/maps\.apple\.com\/\?daddr=53\.34\d*,-1\.77\d*&dirflg=d$/,
    );
  });

  it('shows a National Trust car park on the page of every walk that its chip leaves', () => {
    const walksWithoutOne = applyFilters({ nearNTParking: true }).filter((walk) =>
      selectMainCarParks(findRouteCarParks(walk, carParks)).every(({ carPark }) => carPark.operator !== 'NT'),
    );

    expect(walksWithoutOne).toHaveLength(0);
  });

  it('does not grade the short walk to Higher Shelf Stones, on the Bleaklow plateau, as Easy', () => {
    expect(walks.filter(({ id }) => id === 'higher-shelf-stones').map(getGrade)).toEqual(['Moderate']);
  });

  it('acceptance check 12: any two walks that start within 50 m have one mark', () => {
    const marksByWalk = new Map(groupSharedStarts(walks).flatMap((mark) => mark.routes.map((walk) => [walk, mark])));
    const closePairs = walks
      .flatMap((first, index) => walks.slice(index + 1).map((second) => [first, second]))
      .filter(([first, second]) => getDistanceM(first.startPt, second.startPt) <= 50);

    expect(closePairs.length).toBeGreaterThan(0);
    expect(closePairs.filter(([first, second]) => marksByWalk.get(first) !== marksByWalk.get(second))).toHaveLength(0);
  });
});

describe('ascent on the real terrain', () => {
  it.each<[string, Coordinate, Coordinate]>([
    ['down Lathkill Dale', [-1.7465, 53.19], [-1.698, 53.192]],
    ['through the Litton and Cressbrook tunnels', [-1.7618, 53.2531], [-1.7404, 53.2467]],
  ])('is under 20 m %s', async (_, start, end) => {
    const { line } = await createGraphSnapper(parkData).snap([start, end], true);

    const profile = createHeightProfile(measureLine(line.coordinates), await parkData.loadDataset(HEIGHT_GRID_DATASET));

    expect(getAscentM(profile)).toBeLessThan(20);
  });
});
