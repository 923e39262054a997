import { useRef, useState } from 'react';

import { useAppStore } from './useAppStore';

/** Wraps a button's asynchronous action: a second tap while it runs is ignored, and a rejection shows failureMessage. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  failureMessage: string,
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
      showToast(failureMessage, 'error');
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
