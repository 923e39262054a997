import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { PillButton } from '@/components/ui/PillButton';
import { formatShortDate, formatIsoDate } from '@/domain/format/time';
import type { Summit } from '@/domain/park/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { LogAscentErrorCode } from '@/store/loggedAscentsStore';

import { Calendar } from './Calendar';

const ERROR_MESSAGES: Record<LogAscentErrorCode, string> = {
  futureDate: 'That day hasn’t come yet. Choose today or an earlier day.',
  duplicate: 'You have already logged an ascent on that day.\nChoose another day.',
};

export function LogAscentSheet({ summit, onClose }: { summit: Summit; onClose: () => void }) {
  const { clock, haptics } = useServices();
  const logAscent = useAppStore('loggedAscents', (state) => state.logAscent);
  const [date, setDate] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runAction, isRunning } = useAsyncAction(saveAscent, 'Couldn’t log this ascent. Try again.', setErrorMessage);
  useAnnouncement(errorMessage);

  function selectDate(selectedDate: string): void {
    haptics.playHaptic('selection');
    setDate(selectedDate);
    setErrorMessage(null);
  }

  async function saveAscent(): Promise<void> {
    if (date === null) return;

    const result = await logAscent({ summitId: summit.id, date });
    if (result.ok) onClose();
    else setErrorMessage(ERROR_MESSAGES[result.errorCode]);
  }

  return (
    <ModalSheet title="Log an old ascent" onClose={onClose}>
      <AppText variant="caption" color="textSecondary">
        When did you climb {summit.name}? It goes in your log, but only a recorded walk earns the badge.
      </AppText>
      <Calendar selectedDate={date} maxDate={formatIsoDate(clock.getTimeMs())} onSelect={selectDate} />
      {errorMessage !== null && (
        <AppText variant="captionStrong" color="danger" role="alert" isCentered>
          {errorMessage}
        </AppText>
      )}
      <PillButton
        label={date === null ? 'Choose a day' : `Log ${formatShortDate(date)}`}
        isDisabled={date === null}
        isBusy={isRunning}
        onPress={runAction}
      />
    </ModalSheet>
  );
}
