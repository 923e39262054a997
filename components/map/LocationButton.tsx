import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { RoundButton } from '@/components/ui/RoundButton';
import { formatDistance } from '@/domain/format/units';
import { clampToBounds, isWithinBounds, MAP_BOUNDS } from '@/domain/geo/bounds';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';

import type { MapController } from './mapController';

const MIN_LOCATED_ZOOM = 12.5;

interface LocationButtonProps {
  controller: MapController;
  /** Called once a fix is known, inside the map or not. */
  onLocated?: () => void;
}

/** Centres the map on the user, asking for permission first. With the user elsewhere, the map stays on the park. */
export function LocationButton({ controller, onLocated }: LocationButtonProps) {
  const { linkOpener } = useServices();
  const units = useUnits();
  const locateUser = useAppStore('position', (state) => state.locateUser);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied'>('idle');

  function showPosition(point: Coordinate): void {
    if (isWithinBounds(point, MAP_BOUNDS)) {
      const zoom = Math.max(controller.viewport.getState().camera.zoom, MIN_LOCATED_ZOOM);
      controller.showTarget({ center: point, zoom });
    } else {
      const distanceM = getDistanceM(point, clampToBounds(point, MAP_BOUNDS));
      showToast(`You are ${formatDistance(distanceM, units)} from the edge of the map`);
    }

    onLocated?.();
  }

  async function centerOnUser(): Promise<void> {
    setStatus('locating');
    const result = await locateUser();
    setStatus(result === 'denied' ? 'denied' : 'idle');

    if (result === 'timeout') showToast('No GPS signal yet. Try again under open sky.', 'error');
    else if (result !== 'denied') showPosition(result.point);
  }

  function openSettings(): void {
    setStatus('idle');
    void linkOpener.openSystemSettings();
  }

  return (
    <>
      <RoundButton icon="locate" label="Show my location" isBusy={status === 'locating'} onPress={centerOnUser} />
      {status === 'denied' && (
        <Dialog
          icon="location"
          title="Location is off"
          message="Allow Gritstone to use your location to see where you are on the map. It never leaves your phone."
          confirmLabel="Open Settings"
          onConfirm={openSettings}
          cancelLabel="Not now"
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
