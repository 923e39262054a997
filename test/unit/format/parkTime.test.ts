import fc from 'fast-check';

import { formatClockTime, formatIsoDate } from '@/domain/format/time';

it.each([
  ['2027-03-28T00:59:00Z', '00:59'],
  ['2027-03-28T02:00:00Z', '03:00'],
  ['2027-10-31T00:59:00Z', '01:59'],
  ['2027-10-31T01:00:00Z', '01:00'],
])('shows %s, around a change of the clocks, as %s', (instant, expectedTime) => {
  expect(formatClockTime(instant)).toBe(expectedTime);
});

it('changes the date at the same instant as Europe/London', () => {
  const days = fc.date({ min: new Date('1996-01-01'), max: new Date('2050-01-01'), noInvalidDate: true });

  fc.assert(
    fc.property(days, (day) => {
      const timeMs = day.setUTCHours(23, 30);

      expect(formatIsoDate(timeMs)).toBe(day.toLocaleDateString('sv', { timeZone: 'Europe/London' }));
    }),
    { seed: 1, numRuns: 500 },
  );
});
