import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { selectHealthNoticeKind } from '@/store/health/healthNotice';

import { HealthExplanationDialog } from './HealthExplanationDialog';
import { ImportProgressNotice, ImportSummaryNotice } from './ImportNotice';

/** What the walker should know or do about Health, if anything. */
export function HealthNotice() {
  const { linkOpener } = useServices();
  const kind = useAppStore('health', selectHealthNoticeKind);

  switch (kind) {
    case null:
      return null;
    case 'explain':
      return <ConnectNotice />;
    case 'importing':
      return <ImportProgressNotice />;
    case 'imported':
      return <ImportSummaryNotice />;
    case 'failed':
      return <FailedReadNotice />;
    case 'noAccess':
      return (
        <NoticeCard
          icon="heart-dislike"
          tone="warning"
          title="Check your Health access"
          message="Health is off for Gritstone, or has no walks yet. In Settings, go to Privacy & Security, then Health."
          action={{ label: 'Open Settings', onPress: () => void linkOpener.openSystemSettings() }}
        />
      );
    case 'unavailable':
      return (
        <NoticeCard
          icon="heart-dislike"
          tone="neutral"
          title="Apple Health isn’t available"
          message="Walks you record here still count."
        />
      );
  }
}

function FailedReadNotice() {
  const syncHealth = useAppStore('health', (state) => state.syncHealth);
  const title = 'Couldn’t read Apple Health';
  useAnnouncement(useIsFocused() ? title : null);

  return (
    <NoticeCard
      icon="alert-circle"
      tone="danger"
      title={title}
      message="Your badges and coverage are kept."
      action={{ label: 'Try again', onPress: syncHealth }}
    />
  );
}

function ConnectNotice() {
  const [isExplaining, setIsExplaining] = useState(false);

  return (
    <>
      <NoticeCard
        icon="heart"
        title="Count the walks you’ve already done"
        message="Walks recorded by any app or watch earn badges and coverage."
        action={{ label: 'Connect Apple Health', onPress: () => setIsExplaining(true) }}
      />
      {isExplaining && <HealthExplanationDialog onClose={() => setIsExplaining(false)} />}
    </>
  );
}
