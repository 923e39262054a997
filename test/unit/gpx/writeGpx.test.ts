import fc from 'fast-check';

import { MAP_BOUNDS } from '@/domain/geo/bounds';
import { parseGpx } from '@/domain/gpx/parseGpx';
import { createGpxFileName, writeGpx } from '@/domain/gpx/writeGpx';
import { normaliseRouteName, validateRouteName } from '@/domain/walks/routeName';

const markupArbitrary = fc.constantFrom(
  '<',
  '>',
  '&',
  '"',
  "'",
  '&amp;',
  ']]>',
  '<!--',
  '</name>',
  '<![CDATA[',
  '<!DOCTYPE',
);

const nameArbitrary = fc
  .string({
    unit: fc.oneof(markupArbitrary, fc.string({ unit: 'grapheme', maxLength: 3 }), fc.string({ maxLength: 4 })),
  })
  .filter((text) => validateRouteName(text).ok)
  .map(normaliseRouteName);

const coordinateArbitrary = fc.tuple(
  fc.double({ min: MAP_BOUNDS.west, max: MAP_BOUNDS.east, noNaN: true }),
  fc.double({ min: MAP_BOUNDS.south, max: MAP_BOUNDS.north, noNaN: true }),
);
const lineArbitrary = fc.uniqueArray(coordinateArbitrary, { minLength: 2, maxLength: 20, selector: String });

it('imports an exported route with the same name and line', () => {
  fc.assert(
    fc.property(nameArbitrary, lineArbitrary, (name, coordinates) => {
      const result = parseGpx(writeGpx(name, coordinates), 'exported.gpx');

      expect(result).toMatchObject({ ok: true, route: { name, line: { geometry: { coordinates } } } });
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('never throws on a mutated file', () => {
  const insertionArbitrary = fc.oneof(markupArbitrary, fc.string({ unit: 'binary', maxLength: 5 }));

  fc.assert(
    fc.property(
      lineArbitrary,
      fc.nat(),
      fc.nat(40),
      insertionArbitrary,
      (coordinates, offset, deletedLength, insertion) => {
        const text = writeGpx('Ridge loop', coordinates);
        const index = offset % text.length;

        expect(() =>
          parseGpx(text.slice(0, index) + insertion + text.slice(index + deletedLength), 'a.gpx'),
        ).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

it.each([
  ['Lord’s Seat & back', 'Lord’s Seat & back.gpx'],
  ['../../Edale/Hope: 50%?', 'Edale Hope 50.gpx'],
  ['...', 'Route.gpx'],
])('names the file of "%s" %s', (routeName, expectedFileName) => {
  expect(createGpxFileName(routeName)).toBe(expectedFileName);
});
