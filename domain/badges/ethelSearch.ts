import { normaliseText } from '@/domain/search/normaliseText';

import type { EthelEntry } from './types';

/** The Ethels whose name, alternative name or region has a word that starts with query. */
export function searchEthels(entries: readonly EthelEntry[], query: string): EthelEntry[] {
  const wordStart = ` ${normaliseText(query)}`;

  return entries.filter(({ summit: { name, alternativeName = '', region } }) =>
    ` ${normaliseText(`${name} ${alternativeName} ${region}`)}`.includes(wordStart),
  );
}
