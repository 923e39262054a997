import { getCalendarWeeks, offsetMonth } from '@/domain/badges/calendar';

describe('getCalendarWeeks', () => {
  it('starts each week on Monday', () => {
    expect(getCalendarWeeks('2019-06')[0]).toEqual([null, null, null, null, null, '2019-06-01', '2019-06-02']);
  });

  it('includes a leap day', () => {
    expect(getCalendarWeeks('2024-02').flat().filter(Boolean).at(-1)).toBe('2024-02-29');
  });

  it('fits a month of 31 days that starts on a Sunday', () => {
    expect(getCalendarWeeks('2026-03')[5]).toContain('2026-03-31');
  });
});

describe('offsetMonth', () => {
  it('crosses a year boundary', () => {
    expect(offsetMonth('2027-01', -1)).toBe('2026-12');
  });
});
