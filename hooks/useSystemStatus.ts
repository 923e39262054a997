import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Services } from '@/services/services';

import { useServices } from './useAppStore';

const readNotificationPermission = ({ notifier }: Services) => notifier.getPermission();
const readWatchStatus = ({ watchLink }: Services) => watchLink.getStatus();

export function useNotificationPermission() {
  return useSystemStatus(readNotificationPermission);
}

export function useWatchStatus() {
  return useSystemStatus(readWatchStatus);
}

/**
 * A status that the user can change outside the app, read whenever the screen or the app returns to view.
 * null while it is unknown. readStatus must be a stable function.
 */
function useSystemStatus<Status>(readStatus: (services: Services) => Promise<Status>): Status | null {
  const services = useServices();
  const [status, setStatus] = useState<Status | null>(null);

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = () => void readStatus(services).then(setStatus, () => setStatus(null));

      refreshStatus();
      return services.lifecycle.addForegroundListener(refreshStatus);
    }, [services, readStatus]),
  );

  return status;
}
