import { formatInteger } from '@/domain/format/units';

const MAX_GPX_SIZE_MB = 25;

export const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;
export const MAX_GPX_POINT_COUNT = 200_000;

const INVALID_TITLE = "This file isn't valid GPX";
const OVER_LIMIT_HELP = 'Export one walk at a time, or choose a simplified version of the route.';

/** What the walker reads for each failure: a title, and a line of help. */
export const GPX_ERROR_TEXTS = {
  openFailed: {
    title: 'Couldn’t open this file',
    help: 'If it is stored in the cloud, download it in the Files app first. Then try again.',
  },
  unreadable: {
    title: INVALID_TITLE,
    help: 'Its text can’t be read. It may be a zip or FIT file, or come from a very old app. Export the route again as GPX.',
  },
  invalid: {
    title: INVALID_TITLE,
    help: 'It may be a web page, another format or an unfinished download. Get the route again as a GPX file.',
  },
  invalidCoordinate: {
    title: INVALID_TITLE,
    help: 'One of its points has a latitude or longitude that isn’t a number such as 53.349. Export the route again.',
  },
  tooShort: {
    title: 'Route too short',
    help: 'A route needs a track of at least two different points. Waypoints on their own don’t make one.',
  },
  outOfBounds: {
    title: 'This route is outside the park',
    help: 'Gritstone’s map covers only the Peak District and its edges, and the whole route must be on it.',
  },
  tooLarge: {
    title: `This file is over the ${MAX_GPX_SIZE_MB} MB limit`,
    help: OVER_LIMIT_HELP,
  },
  tooManyPoints: {
    title: `This file has more than ${formatInteger(MAX_GPX_POINT_COUNT)} points`,
    help: OVER_LIMIT_HELP,
  },
};

export type GpxErrorCode = keyof typeof GPX_ERROR_TEXTS;
