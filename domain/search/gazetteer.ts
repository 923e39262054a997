import { getNameTerms, getSearchWords, removeStopWords } from './searchWords';
import {
  createTermIndex,
  findExactMatches,
  findFuzzyMatches,
  findPrefixMatches,
  keepLowestCost,
  type MatchCosts,
  type TermMatcher,
} from './termIndex';
import type { Gazetteer, GazetteerEntry, Place } from './types';

/** For a match word by word, which is weaker than one on the whole name or its start. */
const SEPARATE_WORDS_COST = 2.75;
const DESCRIPTION_WORD_COST = 1;

/** Enough to identify any place. Each misspelt word costs a scan of the terms. */
const MAX_WORD_COUNT = 6;

/** What people append to a place's name, as in "Castleton Derbyshire UK". */
const REGION_SUFFIX =
  /( (in )?(the )?(derbyshire|derbys|staffordshire|staffs|cheshire|((south|west) )?yorkshire|greater manchester|peak district|national park|england|uk|united kingdom))+$/;

export function createGazetteer(entries: GazetteerEntry[]): Gazetteer {
  const namesByPlace = entries.map((entry) => [entry.place.name, ...entry.alternativeNames].map(getSearchWords));

  return {
    places: entries.map((entry) => entry.place),
    rankCosts: entries.map((entry) => entry.rankCost),
    names: createTermIndex(namesByPlace.map((names) => names.flatMap(getNameTerms))),
    nameWords: createTermIndex(namesByPlace.map((names) => names.flat())),
    descriptionWords: createTermIndex(entries.map((entry) => getSearchWords(entry.place.description))),
  };
}

/** The best matches first. */
export function findNamedPlaces(gazetteer: Gazetteer, text: string, maxResultCount: number): Place[] {
  return rankMatches(gazetteer, matchText(gazetteer, text), text).slice(0, maxResultCount);
}

/** Tries ever looser readings of text, and stops at the first that matches anything. */
function matchText(gazetteer: Gazetteer, text: string): MatchCosts {
  const [textBeforeComma] = text.split(',');
  const queries = [...new Set([text, textBeforeComma])].map(getQueryWords).filter((words) => words.length > 0);

  for (const matchTerm of [findPrefixMatches, findFuzzyMatches]) {
    for (const words of queries) {
      const costs = matchQuery(gazetteer, words, matchTerm);
      if (costs.size > 0) return costs;
    }
  }

  // A whole name followed by one unknown word, as in "win hill summit".
  return findExactMatches(gazetteer.names, getQueryWords(text).slice(0, -1).join(''));
}

function getQueryWords(text: string): string[] {
  return getSearchWords(text).join(' ').replace(REGION_SUFFIX, '').split(' ').filter(Boolean);
}

function matchQuery(gazetteer: Gazetteer, words: string[], matchTerm: TermMatcher): MatchCosts {
  const costs = matchEveryWord(gazetteer, removeStopWords(words).slice(0, MAX_WORD_COUNT), matchTerm);

  for (const term of getNameTerms(words)) {
    matchTerm(gazetteer.names, term).forEach((cost, placeIndex) => keepLowestCost(costs, placeIndex, cost));
  }

  return costs;
}

/** A query of several words may take some from the description, as "nags head edale" does. */
function matchEveryWord(gazetteer: Gazetteer, words: string[], matchTerm: TermMatcher): MatchCosts {
  function matchWord(word: string): MatchCosts {
    const costs = matchTerm(gazetteer.nameWords, word);
    if (words.length === 1) return costs;

    matchTerm(gazetteer.descriptionWords, word).forEach((cost, placeIndex) =>
      keepLowestCost(costs, placeIndex, cost + DESCRIPTION_WORD_COST),
    );

    return costs;
  }

  const totalCosts = matchWord(words[0]);
  totalCosts.forEach((cost, placeIndex) => totalCosts.set(placeIndex, cost + SEPARATE_WORDS_COST));

  for (const word of words.slice(1)) {
    if (totalCosts.size === 0) break;

    const wordCosts = matchWord(word);
    totalCosts.forEach((totalCost, placeIndex) => {
      const wordCost = wordCosts.get(placeIndex);
      if (wordCost === undefined) totalCosts.delete(placeIndex);
      else totalCosts.set(placeIndex, totalCost + wordCost);
    });
  }

  return totalCosts;
}

/** Of two equally good matches, the name nearer in length to text is first: it tells "Bole Hill" from "Bolehill". */
function rankMatches({ places, rankCosts }: Gazetteer, costs: MatchCosts, text: string): Place[] {
  const matches: { place: Place; cost: number; lengthDifference: number }[] = [];

  costs.forEach((matchCost, placeIndex) => {
    const place = places[placeIndex];
    const lengthDifference = Math.abs(place.name.length - text.length);
    matches.push({ place, cost: matchCost + rankCosts[placeIndex], lengthDifference });
  });

  return matches
    .sort((first, second) => first.cost - second.cost || first.lengthDifference - second.lengthDifference)
    .map((match) => match.place);
}
