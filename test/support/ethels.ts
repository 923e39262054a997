import { ETHELS } from '@/data/ethels';
import type { EthelEntry, EthelStatus } from '@/domain/badges/types';
import type { Summit } from '@/domain/park/types';

export function getEthel(name: string): Summit {
  const summit = ETHELS.find((ethel) => ethel.name === name);
  if (!summit) throw new RangeError(`name ${name} is not an Ethel`);

  return summit;
}

export function createEthelEntry(
  name: string,
  status: EthelStatus = 'unclimbed',
  climbedAt: string | null = null,
): EthelEntry {
  return { summit: getEthel(name), status, climbedAt };
}
