import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/* A date is "2019-06-01" and a month is "2019-06", so both compare as strings and have no time zone. */

const DAYS_PER_WEEK = 7;
/** The most that a month can span. Every month gets them all, so that the calendar keeps its height. */
const WEEK_COUNT = 6;

export function getMonthOfDate(date: string): string {
  return date.slice(0, 'yyyy-MM'.length);
}

export function offsetMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** "June 2019" */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** Rows of dates from Monday to Sunday, with null outside the month. */
export function getCalendarWeeks(month: string): (string | null)[][] {
  const firstDay = parseISO(month);
  const leadingCellCount = getISODay(firstDay) - 1;
  const dayCount = getDaysInMonth(firstDay);

  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount + 1;

      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}
