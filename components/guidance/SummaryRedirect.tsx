import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { LoadingView } from '@/components/ui/LoadingView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';

/** Replaces its screen with the summary of the walk that has just ended, as soon as no other screen covers it. */
export function SummaryRedirect() {
  const navigation = useAppNavigation();
  const sessionId = useAppStore('session', (state) => state.endedSessions[0].id);

  useFocusEffect(useCallback(() => navigation.replace('Summary', { sessionId }), [navigation, sessionId]));

  return <LoadingView message="Saving your walk" />;
}
