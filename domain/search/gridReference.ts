import OsGridRef from 'geodesy/osgridref.js';

import { getCoordinateFromGrid } from '@/domain/geo/nationalGrid';
import type { Coordinate } from '@/domain/geo/types';

/** The letters of a 100 km square of Great Britain, then four, six, eight or ten figures. */
const GRID_REFERENCE_PATTERN = /^([NS][A-HJ-Z]|H[L-Z]|T[ABFGLMQRVW])((?:\d\d){2,5})$/;

const LETTERED_SQUARE_SIZE_M = 100_000;

export interface GridReference {
  /** Such as "SK 123 856". */
  text: string;
  /** The centre of the square that the reference names. */
  point: Coordinate;
}

/** Ignores case, spaces and punctuation. null when text is not a grid reference. */
export function parseGridReference(text: string): GridReference | null {
  const match = GRID_REFERENCE_PATTERN.exec(text.toUpperCase().replace(/[^A-Z\d]/g, ''));
  if (!match) return null;

  const [, squareLetters, figures] = match;
  const easting = figures.slice(0, figures.length / 2);
  const northing = figures.slice(figures.length / 2);

  // "SK 123 8" is a six-figure reference that is still being typed, not SK 12 38.
  const [firstNumber] = /\d+/.exec(text) ?? [];
  if (firstNumber !== figures && firstNumber !== easting) return null;

  const formattedText = `${squareLetters} ${easting} ${northing}`;
  const corner = OsGridRef.parse(formattedText);
  const halfSquareM = LETTERED_SQUARE_SIZE_M / 10 ** easting.length / 2;

  return {
    text: formattedText,
    point: getCoordinateFromGrid({ eastingM: corner.easting + halfSquareM, northingM: corner.northing + halfSquareM }),
  };
}
