const COMPASS_POINTS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const UNBREAKABLE_PATTERN = /\d (km|m|mi|ft|min|MB|h \d\d|[A-Z][a-z]{2})\b| ·/g;

/** "1 stile" or "2 stiles" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Mam Tor, Back Tor and Lose Hill" */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');

  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** "Circular · Moderate". Absent parts are omitted. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Prevents a line break within "8.6 km", "2 h 25" or "9 Jan", and before a separating dot. */
export function insertNonBreakingSpaces(text: string): string {
  return text.replace(UNBREAKABLE_PATTERN, (match) => match.replaceAll(' ', '\u00A0'));
}

/** The nearest of the eight compass points to a bearing in [0, 360). */
export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}
