import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** Times are shown as they were in the park, wherever the phone is now. */
export const PARK_TIME_ZONE = 'Europe/London';

/** An ISO string, or milliseconds since the epoch. */
type Instant = string | number;

function formatInParkTime(instant: Instant, pattern: string): string {
  return format(new TZDate(new Date(instant).getTime(), PARK_TIME_ZONE), pattern);
}

/** "9 Jan 2027" */
export function formatDate(instant: Instant): string {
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

/** "45 min" or "4 h 05" */
export function formatDuration(durationS: number): string {
  const minuteCount = Math.round(durationS / 60);
  if (minuteCount < 60) return `${minuteCount} min`;

  return `${Math.floor(minuteCount / 60)} h ${String(minuteCount % 60).padStart(2, '0')}`;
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
