export const MAX_ROUTE_NAME_LENGTH = 60;

type RouteNameResult = { ok: true; name: string } | { ok: false; errorCode: 'empty' | 'tooLong' };

/** Trims, and replaces each run of white space or of characters that XML forbids with one space. */
export function normaliseRouteName(text: string): string {
  return text.replace(/[\s\u0000-\u001f\ufffe\uffff]+/g, ' ').trim();
}

/** The length is counted in code points, so that an emoji is one character. */
export function validateRouteName(text: string): RouteNameResult {
  const name = normaliseRouteName(text);

  if (name === '') return { ok: false, errorCode: 'empty' };
  if (Array.from(name).length > MAX_ROUTE_NAME_LENGTH) return { ok: false, errorCode: 'tooLong' };
  return { ok: true, name };
}

/** Shortens a name with an ellipsis until it fits, together with suffix. */
export function shortenRouteName(name: string, suffix = ''): string {
  const maxLength = MAX_ROUTE_NAME_LENGTH - suffix.length;
  // A code point is at most two code units, so the rest of a very long name need not be split.
  const characters = Array.from(name.slice(0, 2 * maxLength + 1));
  if (characters.length <= maxLength) return name + suffix;

  const retainedText = characters.slice(0, maxLength - 1).join('');
  return `${retainedText.trimEnd()}…${suffix}`;
}
