import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createRecordedTrack } from '@/dev/bench/recordedTrack';
import { createIndexedLine, findNearestProjection } from '@/domain/geo/indexedLine';
import { measureLine } from '@/domain/geo/line';
import { GPX_ERROR_TEXTS, MAX_GPX_POINT_COUNT, MAX_GPX_SIZE_BYTES } from '@/domain/gpx/gpxErrors';
import { listImportOptions } from '@/domain/gpx/importOptions';
import { parseGpx, type GpxParseResult, type GpxRoute } from '@/domain/gpx/parseGpx';
import { readGpxFile } from '@/services/gpxFile';
import { createPoint, createPoints } from '@/test/support/coordinates';
import { createTrackGpx } from '@/test/support/gpx';
import { createRandom } from '@/test/support/random';

const FIXTURE_COORDINATES = [
  [-1.7753, 53.3432],
  [-1.7791, 53.3478],
  [-1.7768, 53.3521],
];

function parseFixture(fileName: string): GpxParseResult {
  return parseGpx(readFileSync(path.join(__dirname, '../../fixtures/gpx', fileName), 'utf8'), fileName);
}

function getRoute(result: GpxParseResult): GpxRoute {
  if (!result.ok) throw new Error(`parseGpx failed with ${result.errorCode}`);
  return result.route;
}

function getErrorTitle(result: GpxParseResult): string | null {
  return result.ok ? null : GPX_ERROR_TEXTS[result.errorCode].title;
}

describe('the line', () => {
  it.each([
    'clean',
    'byte-order-mark',
    'newline-before-declaration',
    'crlf',
    'namespace-prefix',
    'single-quotes',
    'lon-before-lat',
    'comments',
    'gpx-1.0',
    'rte-only',
    'rte-beside-trk',
    'rte-beside-empty-trk',
    'garmin-route-points',
    'sensor-extensions',
    'empty-segment',
    'empty-track-first',
    'repeated-points',
    'point-without-coordinates',
    'blank-coordinates',
    'adjoining-segments',
  ])('is read from %s.gpx', (fixtureName) => {
    expect(getRoute(parseFixture(`${fixtureName}.gpx`))).toMatchObject({
      name: 'Ridge loop',
      line: { geometry: { coordinates: FIXTURE_COORDINATES }, offPathRanges: [] },
    });
  });

  it('of a dense recording is simplified without moving more than 1.5 m', () => {
    const points = Array.from({ length: 5000 }, (_, index) => createPoint(index, 40 * Math.sin(index / 100)));

    const { coordinates } = getRoute(parseGpx(createTrackGpx([points]), 'dense.gpx')).line.geometry;

    const line = createIndexedLine(coordinates);
    expect(coordinates.length).toBeLessThan(200);
    expect(Math.max(...points.map((point) => findNearestProjection(line, point).distanceFromLineM))).toBeLessThan(1.52);
  });

  it('of a 5 km walk recorded each second with 3 m of drifting error has its length within 1%', () => {
    const points = createRecordedTrack(createPoints([0, 0], [3000, 4000]), 4500, createRandom(1));

    const { coordinates } = getRoute(parseGpx(createTrackGpx([points]), 'recording.gpx')).line.geometry;

    expect(Math.abs(measureLine(coordinates).lengthM - 5000)).toBeLessThan(50);
  });
});

describe('a gap between segments', () => {
  it('of 3 km is an off-path range, never a silent straight line', () => {
    expect(getRoute(parseFixture('segments-3-km-apart.gpx')).line.offPathRanges).toEqual([[2, 3]]);
  });

  it('offers the whole route and each part', () => {
    const options = listImportOptions(getRoute(parseFixture('segments-3-km-apart.gpx')));

    expect(options.map((option) => option.name)).toEqual(['Ridge loop', 'Ridge loop, part 1', 'Ridge loop, part 2']);
  });

  it.each([
    [99, 1],
    [101, 2],
  ])('of %d m leaves %d part(s)', (gapM, expectedPartCount) => {
    const text = createTrackGpx([createPoints([0, 0], [500, 0]), createPoints([500, gapM], [500, 900])]);

    expect(getRoute(parseGpx(text, 'gap.gpx')).parts).toHaveLength(expectedPartCount);
  });
});

describe('the name', () => {
  it.each([
    ['name-cdata.gpx', 'Ridge <loop> &amp; back'],
    ['name-partly-cdata.gpx', 'Win Hill & Lose Hill'],
    ['name-numeric-entity.gpx', "Lord's Seat"],
    ['name-bare-ampersand.gpx', 'Win Hill & Lose Hill; B&B'],
    ['name-007.gpx', '007'],
    ['name-98-characters.gpx', 'Castleton to Mam Tor by Cave Dale, then the Great Ridge to…'],
    ['no-name.gpx', 'no-name'],
    ['walk.GPX', 'walk'],
    ['walk.gpx.txt', 'walk'],
  ])('of %s is "%s"', (fileName, expectedName) => {
    expect(getRoute(parseFixture(fileName)).name).toBe(expectedName);
  });

  it('never expands an entity that the document defines', () => {
    expect(getRoute(parseFixture('document-entity.gpx')).name).toBe('Ridge &secret;');
  });
});

describe('a refused file', () => {
  it.each([
    ['truncated', "This file isn't valid GPX"],
    ['cut-in-the-middle', "This file isn't valid GPX"],
    ['missing-closing-tag', "This file isn't valid GPX"],
    ['surplus-closing-tag', "This file isn't valid GPX"],
    ['garmin-unclosed-point', "This file isn't valid GPX"],
    ['empty', "This file isn't valid GPX"],
    ['html-page', "This file isn't valid GPX"],
    ['non-numeric-coordinate', "This file isn't valid GPX"],
    ['waypoints-only', 'Route too short'],
    ['two-identical-points', 'Route too short'],
    ['one-point-outside', 'Route too short'],
    ['partly-outside', 'This route is outside the park'],
  ])('%s.gpx gives "%s"', (fixtureName, expectedTitle) => {
    expect(getErrorTitle(parseFixture(`${fixtureName}.gpx`))).toBe(expectedTitle);
  });

  it('that a stationary receiver recorded is too short', () => {
    const points = Array.from({ length: 601 }, (_, index) => createPoint(index % 2, 0));

    expect(getErrorTitle(parseGpx(createTrackGpx([points]), 'stationary.gpx'))).toBe('Route too short');
  });

  it('that is a dense recording with one point off the map is outside the park', () => {
    const points = Array.from({ length: 50_000 }, (_, index) => createPoint(index / 10, index === 300 ? 60_000 : 0));

    expect(getErrorTitle(parseGpx(createTrackGpx([points]), 'spike.gpx'))).toBe('This route is outside the park');
  });

  it('over the size limit is not read, and the limit is named', async () => {
    const readText = jest.fn();

    const result = await readGpxFile({ name: 'year.gpx', sizeBytes: MAX_GPX_SIZE_BYTES + 1, readText });

    expect(getErrorTitle(result)).toBe('This file is over the 25 MB limit');
    expect(readText).not.toHaveBeenCalled();
  });

  it('over the point limit names the limit', () => {
    const points = '<trkpt lat="53.3" lon="-1.8"/>'.repeat(MAX_GPX_POINT_COUNT + 1);

    const result = parseGpx(`<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`, 'year.gpx');

    expect(getErrorTitle(result)).toBe('This file has more than 200,000 points');
  });

  it('that is not text is not valid GPX', async () => {
    const result = await readGpxFile({ name: 'walk.zip', sizeBytes: 10, readText: () => Promise.reject(new Error()) });

    expect(getErrorTitle(result)).toBe("This file isn't valid GPX");
  });
});
