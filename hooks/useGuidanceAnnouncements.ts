import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatAnnouncement, shouldAnnounce } from '@/domain/guidance/announcements';
import type { Instruction } from '@/domain/guidance/instruction';

import { useAnnouncement } from './useAnnouncement';
import { useStores } from './useAppStore';
import { useLocationProblem } from './useLocationProblem';

/** Has VoiceOver speak turns and warnings. It subscribes to the session store, so a fix causes no render. */
export function useGuidanceAnnouncements(): void {
  const { session, settings } = useStores();
  const problem = useLocationProblem();
  useAnnouncement(problem && `${problem.title}. ${problem.body}`);

  useEffect(() => {
    let announced: Instruction | null = null;

    return session.subscribe(({ activeWalk }) => {
      if (!activeWalk || !shouldAnnounce(activeWalk.instruction, announced)) return;

      announced = activeWalk.instruction;
      AccessibilityInfo.announceForAccessibility(formatAnnouncement(announced, settings.getState().units));
    });
  }, [session, settings]);
}
