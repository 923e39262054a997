import { OPERATED_CAR_PARKS, type OperatedCarPark } from '@/data/carParkOperators';
import { roundCoordinate } from '@/domain/geo/line';
import { createPointIndex } from '@/domain/geo/pointIndex';
import type { CarPark } from '@/domain/park/types';
import type { StageContext } from '@/scripts/build/types';
import { writeJsonDataset } from '@/scripts/build/writeDataset';
import { removeNearDuplicates } from '@/scripts/common/nearDuplicates';
import type { OsmPoint } from '@/scripts/sources/types';
import { CAR_PARKS_DATASET } from '@/services/parkDatasets';

import { isPublicCarPark } from './carParkAccess';
import { createCarParkLabeller, formatCarParkName, type NameSources } from './carParkNames';

/** Allows for a different centre when the car park's outline is redrawn. */
const TABLE_MATCH_RADIUS_M = 75;
/** One car park is often mapped as several bays. */
const DUPLICATE_RADIUS_M = 150;

function parseOperator(text: string): CarPark['operator'] {
  if (/national trust/i.test(text)) return 'NT';

  return /national park|\bPDNPA?\b|peak park/i.test(text) ? 'NP' : 'other';
}

/** The public car parks. A row of table applies to the nearest mapped car park; unmatchedRows have none in range. */
export function createCarParks(
  sources: NameSources,
  table: readonly OperatedCarPark[],
): { carParks: CarPark[]; unmatchedRows: OperatedCarPark[] } {
  const mappedCarParks = sources.points.filter(({ tags }) => tags.amenity === 'parking');
  const carParkIndex = createPointIndex(mappedCarParks);
  const pubIndex = createPointIndex(sources.points.filter(({ tags }) => tags.amenity === 'pub'));
  const labelCarPark = createCarParkLabeller(sources);

  const findMatch = (row: OperatedCarPark) => carParkIndex.findNearest(row.point, TABLE_MATCH_RADIUS_M);
  const tableRows = new Map(table.map((row) => [findMatch(row), row]));

  function convertCarPark(mappedCarPark: OsmPoint): CarPark[] {
    const { id, point, tags } = mappedCarPark;
    const tableRow = tableRows.get(mappedCarPark);
    const operator = tags.operator ? parseOperator(tags.operator) : (tableRow?.operator ?? 'other');

    // Walkers are the customers of the National Trust and the National Park.
    const isForWalkers = operator !== 'other' && tags.access === 'customers';
    if (!isForWalkers && !isPublicCarPark(mappedCarPark, pubIndex)) return [];

    const name = formatCarParkName(tableRow?.name ?? tags.name) ?? labelCarPark(point);
    return [{ id, name, operator, point: roundCoordinate(point) }];
  }

  const carParks = mappedCarParks.flatMap(convertCarPark);

  return {
    carParks: removeNearDuplicates(carParks, DUPLICATE_RADIUS_M, ({ name, operator }) => `${operator} ${name}`),
    unmatchedRows: table.filter((row) => !findMatch(row)),
  };
}

export async function runCarParksStage({ loadSources, outputDirectory, reportWarning }: StageContext): Promise<void> {
  const { carParks, unmatchedRows } = createCarParks(await loadSources(), OPERATED_CAR_PARKS);

  for (const { name } of unmatchedRows) {
    reportWarning(`no car park is mapped within ${TABLE_MATCH_RADIUS_M} m of "${name}" in OPERATED_CAR_PARKS`);
  }
  await writeJsonDataset(outputDirectory, CAR_PARKS_DATASET, carParks);
}
