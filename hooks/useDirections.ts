import type { CarPark } from '@/domain/park/types';
import { getDirectionsUrl } from '@/domain/walks/parking';

import { useAppStore, useServices } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

/** Returns the action that opens driving directions to a car park, or says why it cannot. */
export function useDirections(): (carPark: CarPark) => Promise<void> {
  const { connectivity, linkOpener } = useServices();
  const showToast = useAppStore('toast', (state) => state.showToast);

  async function openDirections({ point }: CarPark): Promise<void> {
    if (await connectivity.isOnline()) await linkOpener.openUrl(getDirectionsUrl(point));
    else showToast('Needs a connection', 'error');
  }

  return useAsyncAction(openDirections, 'Couldn’t open Apple Maps').runAction;
}
