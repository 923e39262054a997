import { getSearchWords, removeStopWords } from '@/domain/search/searchWords';

/** Equal for "The Nag’s Head" and "Nags Head", and for "Dove Dale" and "Dovedale". */
export function getNameKey(name: string): string {
  return removeStopWords(getSearchWords(name)).join('');
}

/** The trail of which a route relation is a part: "Pennine Way (Edale to Crowden)" gives "Pennine Way". */
export function getTrailName(relationName: string): string {
  return relationName.split(/ \(| - |:|,| stage | interim /i)[0];
}

/** "Edale" and "Edale Railway Station" both give "Edale station". */
export function formatStationName(name: string): string {
  return `${name.replace(/( railway)? station$/i, '')} station`;
}
