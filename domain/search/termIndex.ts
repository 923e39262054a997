import { distance } from 'fastest-levenshtein';

import type { TermIndex } from './types';

/** The cost of each matching place, by its index. A lower cost is a better match. */
export type MatchCosts = Map<number, number>;

export type TermMatcher = (index: TermIndex, queryTerm: string) => MatchCosts;

const PREFIX_COST = 1.5;
const TYPO_COST = 3;

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

export function createTermIndex(termsByPlace: string[][]): TermIndex {
  const placeIndexesByTerm = new Map<string, Set<number>>();

  termsByPlace.forEach((terms, placeIndex) => {
    for (const term of terms) {
      placeIndexesByTerm.set(term, (placeIndexesByTerm.get(term) ?? new Set<number>()).add(placeIndex));
    }
  });

  const entries = [...placeIndexesByTerm].sort(([first], [second]) => (first < second ? -1 : 1));

  return { terms: entries.map(([term]) => term), placeIndexes: entries.map(([, indexes]) => [...indexes]) };
}

export function keepLowestCost(costs: MatchCosts, placeIndex: number, cost: number): void {
  if (cost < (costs.get(placeIndex) ?? Infinity)) costs.set(placeIndex, cost);
}

export function findExactMatches({ terms, placeIndexes }: TermIndex, queryTerm: string): MatchCosts {
  const index = findLowerBound(terms, queryTerm);

  return new Map(terms[index] === queryTerm ? placeIndexes[index].map((placeIndex) => [placeIndex, 0]) : []);
}

/** The places with a term that equals or starts with queryTerm. */
export function findPrefixMatches({ terms, placeIndexes }: TermIndex, queryTerm: string): MatchCosts {
  const costs: MatchCosts = new Map();

  for (let index = findLowerBound(terms, queryTerm); terms[index]?.startsWith(queryTerm); index++) {
    const cost = terms[index] === queryTerm ? 0 : PREFIX_COST;
    for (const placeIndex of placeIndexes[index]) keepLowestCost(costs, placeIndex, cost);
  }

  return costs;
}

/** The prefix matches, and the places with a term that queryTerm misspells, whole or in its first letters. */
export function findFuzzyMatches(termIndex: TermIndex, queryTerm: string): MatchCosts {
  const costs = findPrefixMatches(termIndex, queryTerm);
  if (queryTerm.length < MIN_LENGTH_FOR_ONE_TYPO) return costs;

  const { terms, placeIndexes } = termIndex;
  const maxTypoCount = queryTerm.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const [firstLetter, secondLetter] = queryTerm;

  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    // One typo always preserves one of these equalities, and they exclude most terms before any edit distance.
    const hasSimilarStart =
      term[0] === firstLetter || term[1] === secondLetter || term[1] === firstLetter || term[0] === secondLetter;
    if (!hasSimilarStart || term.length < queryTerm.length - maxTypoCount) continue;

    const cost = getTypoCost(queryTerm, term, maxTypoCount);
    if (cost === null) continue;

    for (const placeIndex of placeIndexes[index]) keepLowestCost(costs, placeIndex, cost);
  }

  return costs;
}

function getTypoCost(queryTerm: string, term: string, maxTypoCount: number): number | null {
  if (term.length <= queryTerm.length + maxTypoCount) {
    const typoCount = countTypos(queryTerm, term);
    if (typoCount <= maxTypoCount) return typoCount * TYPO_COST;
  }

  const isMisspeltPrefix =
    term.length > queryTerm.length &&
    term[0] === queryTerm[0] &&
    countTypos(queryTerm, term.slice(0, queryTerm.length)) === 1;

  return isMisspeltPrefix ? TYPO_COST + PREFIX_COST : null;
}

/** The Levenshtein distance, except that two swapped letters count as one typo. */
function countTypos(first: string, second: string): number {
  const editCount = distance(first, second);

  return editCount === 2 && sortLetters(first) === sortLetters(second) ? 1 : editCount;
}

function sortLetters(term: string): string {
  return term.split('').sort().join('');
}

/** The index of the first term that is not less than queryTerm. */
function findLowerBound(terms: string[], queryTerm: string): number {
  let lowIndex = 0;
  let highIndex = terms.length;

  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (terms[middleIndex] < queryTerm) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }

  return lowIndex;
}
