import fc from 'fast-check';

import { normaliseText } from '@/domain/search/normaliseText';

it.each([
  ['Lord’s Seat', 'lords seat'],
  ["LORD'S SEAT", 'lords seat'],
  ['  Mam\u00a0\tTor ', 'mam tor'],
  ['Chapel-en-le-Frith', 'chapel en le frith'],
  ['Dog&Partridge', 'dog and partridge'],
  ['Saint Anne', 'st anne'],
  ['St. Anne', 'st anne'],
  ['All Saints', 'all saints'],
  ['Café', 'cafe'],
  ['Ｓ３３', 's33'],
  ['⛰️', ''],
])('normalises %j to %j', (text, expectedText) => {
  expect(normaliseText(text)).toBe(expectedText);
});

it('leaves its own output unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normaliseText(normaliseText(text))).toBe(normaliseText(text));
    }),
    { seed: 1 },
  );
});
