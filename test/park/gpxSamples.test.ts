import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { parseGpx } from '@/domain/gpx/parseGpx';
import { SNAPSHOT_DIRECTORY } from '@/scripts/build/projectPaths';

/** Public test files from gpxpy and togeojson. None has a route in the Peak District. */
const SAMPLES_DIRECTORY = path.join(SNAPSHOT_DIRECTORY, '../gpx-samples');

const samples = parse<{ file: string }>(readFileSync(path.join(SAMPLES_DIRECTORY, 'index.csv')), { columns: true });

it.each(samples)('finds $file too short or outside the park, and not invalid', ({ file }) => {
  const result = parseGpx(readFileSync(path.join(SAMPLES_DIRECTORY, file), 'utf8'), file);

  expect(result).toEqual({ ok: false, errorCode: expect.stringMatching(/^(tooShort|outOfBounds)$/) });
});
