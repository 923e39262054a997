import { normaliseText } from './normaliseText';
import type { Place, PostcodeDistricts } from './types';

interface PostcodeQuery {
  outwardCode: string;
  /** The start of an inward code; empty for a whole district. */
  inwardPrefix: string;
}

const OUTWARD_CODE = /^[A-Z]{1,2}\d[A-Z\d]?$/;
const INWARD_PREFIX = /^(\d[A-Z]{0,2})?$/;
const FULL_POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b/;

const OUTWARD_CODE_LENGTHS = [4, 3, 2];

/**
 * The readings of text as a postcode or its start, likeliest first: "s33" is the district S33 or the sector S3 3.
 * A full postcode is also recognised inside a pasted address.
 */
export function parsePostcodeQueries(text: string): PostcodeQuery[] {
  const upperCaseText = normaliseText(text).toUpperCase();
  const parts = (FULL_POSTCODE.exec(upperCaseText)?.[0] ?? upperCaseText).split(' ');
  const code = parts.join('');

  const isSplitByUser = parts.length > 1 && OUTWARD_CODE.test(parts[0]) && /^\d/.test(parts[1]);
  const outwardLengths = isSplitByUser ? [parts[0].length] : OUTWARD_CODE_LENGTHS;

  return outwardLengths
    .filter((length) => length <= code.length)
    .map((length) => ({
      outwardCode: code.slice(0, length),
      // An inward code starts with a digit, so a letter O there is a mistyped zero.
      inwardPrefix: code.slice(length).replace(/^O/, '0'),
    }))
    .filter((query) => OUTWARD_CODE.test(query.outwardCode) && INWARD_PREFIX.test(query.inwardPrefix));
}

/** The district itself for an outward code alone, otherwise its postcodes that start with inwardPrefix. */
export function findPostcodes(districts: PostcodeDistricts, { outwardCode, inwardPrefix }: PostcodeQuery): Place[] {
  const district = districts[outwardCode];
  if (!district) return [];

  const { description, point, inwardCodes, longitudes, latitudes } = district;
  if (inwardPrefix === '') return [{ id: outwardCode, name: outwardCode, kind: 'postcode', description, point }];

  return inwardCodes.flatMap((inwardCode, index): Place[] => {
    if (!inwardCode.startsWith(inwardPrefix)) return [];

    const name = `${outwardCode} ${inwardCode}`;
    return [
      { id: name, name, kind: 'postcode', description: 'Postcode', point: [longitudes[index], latitudes[index]] },
    ];
  });
}
