import { normaliseText } from './normaliseText';

const STOP_WORDS = new Set(['and', 'at', 'in', 'near', 'of', 'the']);

/** The words of text, as they are indexed and queried. */
export function getSearchWords(text: string): string[] {
  return normaliseText(text)
    .replace(/\b(carpark|parking)\b/g, 'car park')
    .replace(/\b(railway|rail|train) station\b/g, 'station')
    .split(' ')
    .filter(Boolean);
}

/** Returns words unchanged when all of them are stop words. */
export function removeStopWords(words: string[]): string[] {
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));

  return significantWords.length > 0 ? significantWords : words;
}

/** The words joined without spaces, with and without their stop words: "theroaches" and "roaches". */
export function getNameTerms(words: string[]): string[] {
  return [...new Set([words.join(''), removeStopWords(words).join('')])];
}
