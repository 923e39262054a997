import { createLineString } from '@/domain/geo/line';
import { shortenRouteName } from '@/domain/walks/routeName';
import type { RouteLine } from '@/domain/walks/types';

import type { GpxRoute } from './parseGpx';

/** A line that the walker can save from a file. */
export interface ImportOption {
  label: string;
  name: string;
  line: RouteLine;
}

/** The whole route, followed by each part that has a length when the file has gaps. */
export function listImportOptions({ name, line, parts }: GpxRoute): ImportOption[] {
  const wholeRoute = { label: 'Whole route', name, line };
  if (parts.length === 1) return [wholeRoute];

  const partOptions = parts
    .filter((part) => part.length >= 2)
    .map((part, index) => ({
      label: `Part ${index + 1}`,
      name: shortenRouteName(name, `, part ${index + 1}`),
      line: { geometry: createLineString(part), offPathRanges: [] },
    }));

  return [wholeRoute, ...partOptions];
}
