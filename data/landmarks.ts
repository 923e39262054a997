import type { NamedPosition } from './walks/types';

export interface Landmark extends NamedPosition {
  /** What the landmark is, as it starts a search result's description. */
  label: string;
  alternativeNames?: string[];
}

/** Well-known places that the sources lack or misplace. Their positions are model-labelled from the built map. */
export const LANDMARKS: Landmark[] = [
  { name: 'Stanage Edge', label: 'Edge', gridReference: 'SK 2400 8430' },
  { name: 'Bamford Edge', label: 'Edge', gridReference: 'SK 2078 8490' },
  { name: 'Burbage Rocks', label: 'Edge', gridReference: 'SK 2680 8220' },
  { name: 'Millstone Edge', label: 'Edge', gridReference: 'SK 2480 8040' },
  { name: 'Froggatt Edge', label: 'Edge', gridReference: 'SK 2495 7630' },
  { name: 'Curbar Edge', label: 'Edge', gridReference: 'SK 2570 7520' },
  { name: 'Baslow Edge', label: 'Edge', gridReference: 'SK 2602 7420' },
  { name: 'White Edge', label: 'Edge', gridReference: 'SK 2635 7590' },
  { name: 'Birchen Edge', label: 'Edge', gridReference: 'SK 2790 7290' },
  { name: 'Gardom’s Edge', label: 'Edge', gridReference: 'SK 2720 7300' },
  { name: 'Padley Gorge', label: 'Valley', gridReference: 'SK 2540 7940' },
  { name: 'Winnats Pass', label: 'Valley', gridReference: 'SK 1350 8263' },
];
