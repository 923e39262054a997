import { useState } from 'react';

import { HealthExplanationDialog } from '@/components/health/HealthExplanationDialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowCard } from '@/components/ui/RowCard';
import { TextButton, type ButtonAction } from '@/components/ui/TextButton';
import { TitledSection } from '@/components/ui/TitledSection';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useNotificationPermission } from '@/hooks/useSystemStatus';
import type { HealthAccess } from '@/services/healthStore';
import type { LocationPermission } from '@/services/locationProvider';
import type { NotificationPermission } from '@/services/notifier';

const LOCATION_TEXTS: Record<LocationPermission, string> = {
  undetermined: 'Needed to follow a walk',
  granted: 'Allowed',
  imprecise: 'Precise Location is off',
  denied: 'Off, so you can’t follow a walk',
};

const HEALTH_TEXTS: Record<HealthAccess, string> = {
  undetermined: 'Count past walks and save new ones',
  granted: 'Walks are saved as workouts',
  denied: 'Off, so walks stay in Gritstone',
  unavailable: 'Not available on this device',
};

const NOTIFICATION_TEXTS: Record<NotificationPermission, string> = {
  undetermined: 'You’ll be asked when you start a walk',
  granted: 'Warns you with the phone locked',
  denied: 'Off, so a locked phone can’t warn you',
};

export function PermissionsSection() {
  const locationPermission = useAppStore('position', (state) => state.permission);
  const requestLocationPermission = useAppStore('position', (state) => state.requestPermission);
  const healthAccess = useAppStore('health', (state) => state.access);
  const notificationPermission = useNotificationPermission() ?? 'undetermined';
  const [isExplainingHealth, setIsExplainingHealth] = useState(false);

  return (
    <TitledSection title="Permissions">
      <RowCard>
        <PermissionRow
          icon="navigate"
          title="Location"
          subtitle={LOCATION_TEXTS[locationPermission]}
          permission={locationPermission}
          request={{ label: 'Allow', onPress: requestLocationPermission }}
        />
        <PermissionRow
          icon="notifications"
          title="Off-route alerts"
          subtitle={NOTIFICATION_TEXTS[notificationPermission]}
          permission={notificationPermission}
        />
        <PermissionRow
          icon="heart"
          title="Apple Health"
          subtitle={HEALTH_TEXTS[healthAccess]}
          permission={healthAccess}
          request={{ label: 'Connect', onPress: () => setIsExplainingHealth(true) }}
        />
      </RowCard>
      {isExplainingHealth && <HealthExplanationDialog onClose={() => setIsExplainingHealth(false)} />}
    </TitledSection>
  );
}

interface PermissionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  permission: LocationPermission | HealthAccess;
  /** Offered while the permission is undetermined. */
  request?: ButtonAction;
}

function PermissionRow({ permission, request, ...rowProps }: PermissionRowProps) {
  const { linkOpener } = useServices();

  switch (permission) {
    case 'granted':
      return <InfoRow {...rowProps} trailing={<Icon name="checkmark-circle" size={24} color="success" />} />;
    case 'undetermined':
      return <InfoRow {...rowProps} trailing={request && <TextButton {...request} />} />;
    case 'unavailable':
      return <InfoRow {...rowProps} tone="neutral" />;
    case 'denied':
    case 'imprecise':
      return (
        <InfoRow
          {...rowProps}
          tone="warning"
          trailing={<TextButton label="Open Settings" onPress={() => linkOpener.openSystemSettings()} />}
        />
      );
  }
}
