import { formatCompassPoint, formatCount, formatList, insertNonBreakingSpaces } from '@/domain/format/text';
import { formatShortDate, formatHoursAndMinutes } from '@/domain/format/time';
import { formatDistance, formatHeight, formatLength } from '@/domain/format/units';

it.each([
  [12_940, 'metric', '12.9 km'],
  [2_481_000, 'metric', '2,481 km'],
  [16_093, 'imperial', '10.0 mi'],
] as const)('formats a length of %d m in %s units as %s', (lengthM, units, expected) => {
  expect(formatLength(lengthM, units)).toBe(expected);
});

it.each([
  [43, 'metric', '45 m'],
  [268, 'metric', '270 m'],
  [997, 'metric', '1.0 km'],
  [100, 'imperial', '330 ft'],
  [800, 'imperial', '0.5 mi'],
] as const)('formats a distance of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it('formats a height in feet', () => {
  expect(formatHeight(517, 'imperial')).toBe('1,696 ft');
});

it('dates a late summer evening by British Summer Time', () => {
  expect(formatShortDate('2026-06-20T23:30:00Z')).toBe('21 Jun 2026');
});

it.each([
  [2700, '45 min'],
  [3590, '1 h 00'],
  [14_700, '4 h 05'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatHoursAndMinutes(durationS)).toBe(expected);
});

it('uses the singular only for a count of one', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'stile'))).toEqual(['0 stiles', '1 stile', '2 stiles']);
});

it('joins the last item of a list with "and"', () => {
  expect(formatList(['Mam Tor', 'Back Tor', 'Lose Hill'])).toBe('Mam Tor, Back Tor and Lose Hill');
});

it('names a bearing just under 360° north', () => {
  expect(formatCompassPoint(350)).toBe('north');
});

it.each([
  ['8.6 km · 2 h 25', '8.6_km_· 2_h_25'],
  ['510 m up in 45 min', '510_m up in 45_min'],
  ['Earned 9 Jan 2027', 'Earned 9_Jan 2027'],
  ['3 more stiles', '3 more stiles'],
])('makes the spaces of "%s" non-breaking at the underscores of "%s"', (text, expected) => {
  expect(insertNonBreakingSpaces(text).replaceAll('\u00A0', '_')).toBe(expected);
});
