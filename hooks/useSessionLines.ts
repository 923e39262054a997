import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Coordinate } from '@/domain/geo/types';
import { getSessionLines } from '@/domain/progress/sessionFigures';

import { useAppStore } from './useAppStore';

/** The unbroken parts of a session's track; null while they load. */
export function useSessionLines(sessionId: string): Coordinate[][] | null {
  const { showBoundary } = useErrorBoundary();
  const loadSession = useAppStore('session', (state) => state.loadSession);
  const [loaded, setLoaded] = useState<{ sessionId: string; lines: Coordinate[][] } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    loadSession(sessionId).then((session) => {
      if (isCurrent) setLoaded({ sessionId, lines: getSessionLines(session) });
    }, showBoundary);

    return () => {
      isCurrent = false;
    };
  }, [sessionId, loadSession, showBoundary]);

  // A list reuses a row for another session.
  return loaded?.sessionId === sessionId ? loaded.lines : null;
}
