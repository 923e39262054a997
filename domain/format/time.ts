import { format } from 'date-fns/format';

const SUMMER_TIME_OFFSET_MS = 3_600_000;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** An ISO string, or milliseconds since the epoch. */
type Instant = string | number;

/** UK clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();

  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}

/**
 * Times are shown as they were in the park, wherever the phone is now. The offset is computed here because time zone
 * libraries need Intl polyfills on Hermes.
 */
function formatInParkTime(instant: Instant, pattern: string): string {
  const timeMs = new Date(instant).getTime();
  const year = new Date(timeMs).getUTCFullYear();
  const isSummerTime = timeMs >= getClockChangeMs(year, MARCH_INDEX) && timeMs < getClockChangeMs(year, OCTOBER_INDEX);
  const parkIsoTime = new Date(isSummerTime ? timeMs + SUMMER_TIME_OFFSET_MS : timeMs).toISOString();

  // format reads local fields, and an ISO string without its "Z" is parsed as local time.
  return format(new Date(parkIsoTime.slice(0, -1)), pattern);
}

/** "9 Jan 2027" */
export function formatShortDate(instant: Instant): string {
  return formatInParkTime(instant, 'd MMM yyyy');
}

/** "Saturday 9 January 2027" */
export function formatLongDate(instant: Instant): string {
  return formatInParkTime(instant, 'EEEE d MMMM yyyy');
}

/** "14:20" */
export function formatClockTime(instant: Instant): string {
  return formatInParkTime(instant, 'HH:mm');
}

/** "45" with the unit "min", or "4 h 05" with none. */
export function getDurationMeasurement(durationS: number): { value: string; unit?: string } {
  const minuteCount = Math.round(durationS / 60);
  if (minuteCount < 60) return { value: String(minuteCount), unit: 'min' };

  return { value: `${Math.floor(minuteCount / 60)} h ${String(minuteCount % 60).padStart(2, '0')}` };
}

/** "45 min" or "4 h 05" */
export function formatHoursAndMinutes(durationS: number): string {
  const { value, unit } = getDurationMeasurement(durationS);

  return unit ? `${value} ${unit}` : value;
}

/** "2027-01-09" */
export function formatIsoDate(instant: Instant): string {
  return formatInParkTime(instant, 'yyyy-MM-dd');
}

/** Formats an ISO year, month or date as "2027", "Jan 2027" or "9 Jan 2027". */
export function formatPartialDate(isoDate: string): string {
  const patterns = ['yyyy', 'MMM yyyy', 'd MMM yyyy'];

  return formatInParkTime(isoDate, patterns[isoDate.split('-').length - 1]);
}
