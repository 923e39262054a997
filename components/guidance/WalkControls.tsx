import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Dialog } from '@/components/ui/Dialog';
import { PillButton } from '@/components/ui/PillButton';
import { formatLength } from '@/domain/format/units';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useAppStore } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';

/** Pause or Resume, and End with its confirmation. */
export function WalkControls() {
  const isPaused = useActiveWalk(({ guidance }) => guidance.state === 'paused');
  const pauseWalk = useAppStore('session', (state) => state.pauseWalk);
  const resumeWalk = useAppStore('session', (state) => state.resumeWalk);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  return (
    <ActionBar>
      <PillButton
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'primary' : 'secondary'}
        onPress={isPaused ? resumeWalk : pauseWalk}
        style={styles.button}
      />
      <PillButton
        label="End"
        icon="stop"
        variant="secondary"
        onPress={() => setIsConfirmingEnd(true)}
        style={styles.button}
      />
      {isConfirmingEnd && <EndWalkDialog onClose={() => setIsConfirmingEnd(false)} />}
    </ActionBar>
  );
}

function EndWalkDialog({ onClose }: { onClose: () => void }) {
  const units = useUnits();
  const walkedLength = useActiveWalk(({ guidance }) => formatLength(guidance.odometer.distanceM, units));
  const endWalk = useAppStore('session', (state) => state.endWalk);

  function confirmEnd(): void {
    onClose();
    void endWalk();
  }

  return (
    <Dialog
      icon="flag"
      title="End this walk?"
      message={`The ${walkedLength} you’ve walked will be saved. You can’t resume it afterwards.`}
      confirmLabel="End walk"
      onConfirm={confirmEnd}
      cancelLabel="Keep walking"
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
