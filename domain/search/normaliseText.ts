const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u00b4\u02bc\u2018\u2019\u2032]/g;

/**
 * Reduces text to lower-case words of ASCII letters and digits, separated by single spaces, so that the spellings of
 * one name compare equal: "Lord’s Seat" and "lords  seat", "Saint Bertram" and "St. Bertram", "&" and "and".
 */
export function normaliseText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}
