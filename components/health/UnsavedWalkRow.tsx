import { useState } from 'react';

import { InfoRow } from '@/components/ui/InfoRow';
import { TextButton } from '@/components/ui/TextButton';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import type { HealthAccess } from '@/services/healthStore';

import { HealthExplanationDialog } from './HealthExplanationDialog';

const UNSAVED_REASONS: Record<HealthAccess, string> = {
  undetermined: 'Not in Apple Health yet',
  denied: 'Health is off. In Settings, go to Privacy & Security, then Health.',
  granted: 'Apple Health couldn’t save it',
  unavailable: 'Apple Health isn’t available',
};

/** Why an ended walk is not in Health, and the way to save it there. */
export function UnsavedWalkRow() {
  const { linkOpener } = useServices();
  const access = useAppStore('health', (state) => state.access);
  const saveEndedWalks = useAppStore('health', (state) => state.saveEndedWalks);
  const [isExplaining, setIsExplaining] = useState(false);

  const action = {
    undetermined: { label: 'Connect', onPress: () => setIsExplaining(true) },
    denied: { label: 'Open Settings', onPress: () => void linkOpener.openSystemSettings() },
    granted: { label: 'Save now', onPress: saveEndedWalks },
    unavailable: null,
  }[access];

  return (
    <>
      <InfoRow
        icon={access === 'undetermined' ? 'heart-outline' : 'heart-dislike'}
        tone={access === 'undetermined' ? 'accent' : 'warning'}
        title="Kept on this phone"
        subtitle={UNSAVED_REASONS[access]}
        trailing={action && <TextButton {...action} />}
      />
      {isExplaining && <HealthExplanationDialog onClose={() => setIsExplaining(false)} />}
    </>
  );
}
