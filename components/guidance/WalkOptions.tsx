import { ActivityIndicator } from 'react-native';

import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/hooks/useAppStore';
import { useReverseWalk } from '@/hooks/useReverseWalk';
import { useNotificationPermission, useWatchStatus } from '@/hooks/useSystemStatus';

import { WatchGuidanceRow } from './WatchGuidanceRow';

export function WalkOptions() {
  const { linkOpener } = useServices();
  const notificationPermission = useNotificationPermission();
  const watchStatus = useWatchStatus();
  const { isReversing, reverseWalk } = useReverseWalk();

  return (
    <RowGroup>
      {notificationPermission === 'denied' && (
        <InfoRow
          icon="notifications-off"
          tone="warning"
          title="Notifications are off"
          subtitle="A locked phone can’t warn you"
          trailing={<TextButton label="Turn on" onPress={() => linkOpener.openSystemSettings()} />}
        />
      )}
      {watchStatus === 'installed' && <WatchGuidanceRow />}
      <InfoRow
        icon="swap-horizontal"
        title="Reverse the route"
        subtitle="Be guided back the way you came"
        trailing={isReversing ? <ActivityIndicator /> : undefined}
        onPress={reverseWalk}
      />
    </RowGroup>
  );
}
