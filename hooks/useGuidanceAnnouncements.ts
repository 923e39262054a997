import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatAnnouncement, shouldAnnounce } from '@/domain/guidance/announcements';
import type { Instruction } from '@/domain/guidance/instruction';

import { useStores } from './useAppStore';

/** Has VoiceOver speak turns and warnings. It subscribes to the session store, so it renders nothing. */
export function useGuidanceAnnouncements(): void {
  const { session, settings } = useStores();

  useEffect(() => {
    let announced: Instruction | null = null;

    return session.subscribe(({ activeWalk }) => {
      if (!activeWalk || !shouldAnnounce(activeWalk.instruction, announced)) return;

      announced = activeWalk.instruction;
      AccessibilityInfo.announceForAccessibility(formatAnnouncement(announced, settings.getState().units));
    });
  }, [session, settings]);
}
