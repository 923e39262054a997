import { mapInBatches } from './mapInBatches';

/** Hermes parses this many characters of coordinates in about 20 ms. */
const BATCH_CHARACTER_COUNT = 400_000;
/** It cannot occur inside a JSON string, where quotes are escaped. */
const RECORD_BOUNDARY = ',{"id":';

/** JSON.parse, yielding to the interface, for an array of records in which no nested object starts with an id. */
export async function parseRecordsInBatches<Item>(text: string): Promise<Item[]> {
  const endIndex = text.lastIndexOf(']');
  const batches: string[] = [];
  let startIndex = text.indexOf('[') + 1;
  let boundaryIndex = text.indexOf(RECORD_BOUNDARY, BATCH_CHARACTER_COUNT);
  if (boundaryIndex === -1) return JSON.parse(text);

  while (boundaryIndex !== -1) {
    batches.push(text.slice(startIndex, boundaryIndex));
    startIndex = boundaryIndex + 1;
    boundaryIndex = text.indexOf(RECORD_BOUNDARY, startIndex + BATCH_CHARACTER_COUNT);
  }
  batches.push(text.slice(startIndex, endIndex));

  return (await mapInBatches(batches, 1, (batch): Item[] => JSON.parse(`[${batch}]`))).flat();
}
