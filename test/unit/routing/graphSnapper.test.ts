import { resampleLine } from '@/domain/geo/line';
import { formatLine, parseLine } from '@/test/support/lineText';
import type { TestWay } from '@/test/support/pathGraphs';
import { createPathSnapper } from '@/test/support/pathParks';

const BENT_PATH = parseLine('0,0 0,500 500,500');
const STRAIGHT_PATH = parseLine('0,0 0,500 0,1000');

async function snapTaps(ways: TestWay[], taps: string, isSnappingOn = true) {
  const result = await createPathSnapper(ways).snap(parseLine(taps), isSnappingOn);

  return { ...result, line: formatLine(result.line.coordinates) };
}

async function snapStroke(ways: TestWay[], stroke: string, { isSnappingOn = true, precisionM = 20 } = {}) {
  const result = await createPathSnapper(ways).snap(resampleLine(parseLine(stroke), 0.5), isSnappingOn, precisionM);

  return { ...result, line: formatLine(result.line.coordinates) };
}

describe('tapped points', () => {
  it('acceptance check 4: with snapping on, the line between two path points follows paths', async () => {
    expect(await snapTaps([BENT_PATH], '0,100 400,500')).toEqual({
      line: '0,100 0,500 400,500',
      snapped: true,
      offPathRanges: [],
      failure: null,
    });
  });

  it('acceptance check 4: with snapping off, a straight segment appears', async () => {
    expect(await snapTaps([BENT_PATH], '0,100 400,500', false)).toEqual({
      line: '0,100 400,500',
      snapped: false,
      offPathRanges: [[0, 1]],
      failure: null,
    });
  });

  it('follows a path against the order of its vertices', async () => {
    expect(await snapTaps([BENT_PATH], '400,500 0,100')).toMatchObject({ line: '400,500 0,500 0,100' });
  });

  it('routes through each of three distant points in order', async () => {
    expect(await snapTaps([BENT_PATH], '0,0 400,500 0,300')).toMatchObject({ line: '0,0 0,500 400,500 0,500 0,300' });
  });

  it('moves a single point onto the nearest path', async () => {
    expect(await snapTaps([BENT_PATH], '30,100')).toMatchObject({ line: '0,100', snapped: true });
  });

  it('snaps a point 49 m from a path', async () => {
    expect(await snapTaps([BENT_PATH], '0,0 -49,300')).toMatchObject({ line: '0,0 0,300', snapped: true });
  });

  it('keeps a straight leg to a point 51 m from a path', async () => {
    expect(await snapTaps([BENT_PATH], '0,0 -51,300')).toEqual({
      line: '0,0 -51,300',
      snapped: false,
      offPathRanges: [[0, 1]],
      failure: 'noPath',
    });
  });

  it('keeps a straight leg between paths that do not connect', async () => {
    expect(await snapTaps([STRAIGHT_PATH, parseLine('300,0 300,1000')], '0,100 300,100')).toMatchObject({
      line: '0,100 300,100',
      snapped: false,
      failure: 'noConnection',
    });
  });

  it('keeps a straight leg of 200 m in place of a detour of 2.2 km', async () => {
    expect(await snapTaps([parseLine('0,0 0,1000 200,1000 200,0')], '0,0 200,0')).toMatchObject({
      line: '0,0 200,0',
      snapped: false,
      failure: 'detour',
    });
  });

  it.each([
    [{ kind: 'path', isRightOfWay: true }, { kind: 'path' }],
    [{ kind: 'path' }, { kind: 'lane' }],
    [{ kind: 'lane' }, { kind: 'bRoad' }],
    [{ kind: 'bRoad' }, { kind: 'aRoad' }],
  ] as const)('prefers a slightly longer %j to a direct %j', async (preferredWay, directWay) => {
    const ways = [
      { ...directWay, coordinates: parseLine('0,0 0,1000') },
      { ...preferredWay, coordinates: parseLine('0,0 200,500 0,1000') },
    ];

    expect(await snapTaps(ways, '0,0 0,1000')).toMatchObject({ line: '0,0 200,500 0,1000' });
  });

  it('rejects an empty list of points', async () => {
    await expect(createPathSnapper([BENT_PATH]).snap([], true)).rejects.toThrow('points is empty');
  });
});

describe('strokes', () => {
  it('follows the traced path, not the shortest one', async () => {
    const ways = [parseLine('0,0 0,1000'), parseLine('0,0 400,500 0,1000')];

    expect(await snapStroke(ways, '0,0 380,510 0,1000')).toMatchObject({ line: '0,0 400,500 0,1000', snapped: true });
  });

  it('keeps a loop drawn in one stroke', async () => {
    const square = '0,0 0,400 400,400 400,0 0,0';

    expect(await snapStroke([parseLine(square)], '0,0 15,390 410,420 390,-15 0,0')).toMatchObject({ line: square });
  });

  it('keeps an out-and-back drawn in one stroke', async () => {
    expect(await snapStroke([BENT_PATH], '10,0 0,400 -10,0')).toMatchObject({ line: '0,0 0,400 0,0' });
  });

  it('keeps an out-and-back drawn as a wide U around the path', async () => {
    expect(await snapStroke([BENT_PATH], '35,0 35,400 -35,400 -35,0')).toMatchObject({ line: '0,0 0,400 0,0' });
  });

  it('adds no spur where the stroke strays over a side path', async () => {
    const ways = [STRAIGHT_PATH, parseLine('0,500 40,520 45,620')];

    expect(await snapStroke(ways, '0,0 40,500 45,620 0,1000')).toMatchObject({ line: '0,0 0,500 0,1000' });
  });

  it('keeps a spur that the stroke traces', async () => {
    const line = '0,0 0,500 150,500 0,500 0,1000';

    expect(await snapStroke([STRAIGHT_PATH, parseLine('0,500 150,500')], line)).toMatchObject({ line });
  });

  it('ignores a finger that slips back 20 m', async () => {
    expect(await snapStroke([BENT_PATH], '0,0 5,200 5,180 0,400')).toMatchObject({
      line: expect.stringMatching(/^0,0 (0,\d+ )?0,400$/),
    });
  });

  it('starts and ends in the middle of a path', async () => {
    expect(await snapStroke([BENT_PATH], '15,120 10,490 330,480')).toMatchObject({ line: '0,120 0,500 330,500' });
  });

  it('takes the footpath when the stroke runs midway between it and a main road', async () => {
    const ways: TestWay[] = [{ kind: 'aRoad', coordinates: parseLine('30,0 30,1000') }, STRAIGHT_PATH];

    expect(await snapStroke(ways, '15,0 15,1000')).toMatchObject({ line: '0,0 0,500 0,1000' });
  });

  it('draws straight across pathless ground, and snaps on either side', async () => {
    const ways = [parseLine('0,0 0,400'), parseLine('0,800 0,1200')];

    expect(await snapStroke(ways, '10,0 10,1200')).toEqual({
      line: '0,0 0,400 0,800 0,1200',
      snapped: false,
      offPathRanges: [[1, 2]],
      failure: 'noPath',
    });
  });

  it('reports a gap of 30 m between two traced paths as no connection', async () => {
    const ways = [parseLine('0,0 0,400'), parseLine('0,430 0,800')];

    expect(await snapStroke(ways, '0,0 0,800')).toMatchObject({ offPathRanges: [[1, 2]], failure: 'noConnection' });
  });

  it('reports a gap that only a distant bridge closes as a detour', async () => {
    const ways = [parseLine('0,0 0,400 900,400 900,430 0,430 0,800')];

    expect(await snapStroke(ways, '0,0 0,800')).toMatchObject({ snapped: false, failure: 'detour' });
  });

  it('stays on a path when a stroke on a zoomed-out map strays 120 m from it', async () => {
    expect(await snapStroke([STRAIGHT_PATH], '0,0 120,500 0,1000', { precisionM: 80 })).toMatchObject({
      line: '0,0 0,500 0,1000',
      snapped: true,
    });
  });

  it('does not snap a stroke that never comes within 50 m of a path, at any zoom', async () => {
    expect(await snapStroke([STRAIGHT_PATH], '60,0 60,1000', { precisionM: 80 })).toMatchObject({
      line: '60,0 60,1000',
      failure: 'noPath',
    });
  });

  it('reduces a scribble that ends where it began to one point', async () => {
    expect(await snapStroke([BENT_PATH], '200,0 210,0 200,0', { isSnappingOn: false })).toMatchObject({
      line: '200,0',
      offPathRanges: [],
    });
  });

  it('straightens a stroke between its corners with snapping off', async () => {
    const result = await snapStroke([BENT_PATH], '0,0 8,200 0,400 200,395 400,400', { isSnappingOn: false });

    expect(result).toMatchObject({ offPathRanges: [[0, 2]], snapped: false });
  });
});
