import { useRef, useState } from 'react';

import { useAppStore } from './useAppStore';

/** Wraps a button's asynchronous action: a second tap while it runs is ignored, and a rejection shows failureMessage. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  failureMessage: string,
  /** Replaces the toast, which a dialog or the keyboard would cover. */
  showFailure?: (message: string) => void,
) {
  const showToast = useAppStore('toast', (state) => state.showToast);
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before React renders the state.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch {
      if (showFailure) showFailure(failureMessage);
      else showToast(failureMessage, 'error');
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
