import { useAppNavigation } from './useAppNavigation';
import { useStores } from './useAppStore';

/** Ends the walk in progress, and replaces the calling screen with its summary. */
export function useEndWalk(): () => Promise<void> {
  const { session } = useStores();
  const navigation = useAppNavigation();

  return async () => {
    const sessionId = await session.getState().endWalk();
    // The screen has lost focus after a double tap, or when the walker left it during the save.
    if (sessionId && navigation.isFocused()) navigation.replace('Summary', { sessionId });
  };
}
