import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { InfoRow } from '@/components/ui/InfoRow';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Says what Health is used for, before the system asks. */
export function HealthExplanationDialog({ onClose }: { onClose: () => void }) {
  const connectHealth = useAppStore('health', (state) => state.connectHealth);

  // The dialog closes first: on iOS, unmounting a Modal under the system's sheet dismisses only that sheet.
  const connection = useAsyncAction(() => {
    onClose();
    return connectHealth();
  }, 'Couldn’t open Apple Health. Try again.');

  return (
    <Dialog
      icon="heart"
      title="Connect Apple Health"
      confirmLabel="Continue"
      onConfirm={connection.runAction}
      cancelLabel="Not now"
      onCancel={onClose}
    >
      <View>
        <InfoRow
          icon="triangle"
          title="Past walks count"
          subtitle="Walks, hikes and runs from any app earn badges and coverage. Allow both Workouts and Workout Routes."
        />
        <InfoRow icon="footsteps" title="New walks are saved" subtitle="As hiking workouts with a route." />
        <InfoRow icon="lock-closed" title="Private" subtitle="Gritstone uploads nothing." />
      </View>
    </Dialog>
  );
}
