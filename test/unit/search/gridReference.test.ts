import { formatGridReference } from '@/domain/geo/nationalGrid';
import { parseGridReference } from '@/domain/search/gridReference';

it.each([
  ['sk 123 856', 'SK 123 856'],
  ['SK123856', 'SK 123 856'],
  [' sk 123, 856 ', 'SK 123 856'],
  ['sk1285', 'SK 12 85'],
  ['SJ 99466 73749', 'SJ 99466 73749'],
])('reads %j as %s', (text, expectedText) => {
  expect(parseGridReference(text)?.text).toBe(expectedText);
});

it.each(['SK', 'SK 12', 'SK 123 8', 'SK 123 85', 'SI 123 856', 'ZZ 123 856', '123 856', 'SK 123456 123456'])(
  'rejects %j',
  (text) => {
    expect(parseGridReference(text)).toBeNull();
  },
);

it('gives the centre of the square', () => {
  const reference = parseGridReference('SK 12 85');

  expect(reference && formatGridReference(reference.point, 10)).toMatch(/^SK 12(499|500) 85(499|500)$/);
});

it('does not throw for any pair of letters', () => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const texts = letters.flatMap((first) => letters.map((second) => `${first}${second} 99999 99999`));

  expect(() => texts.map(parseGridReference)).not.toThrow();
});
