import { useStores } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

/** Reverses the walk in progress and reports the result. The new turns need the path graph, which may have to load. */
export function useReverseWalk(): { isReversing: boolean; reverseWalk(): void } {
  const { session, toast } = useStores();

  const { isRunning, runAction } = useAsyncAction(async () => {
    await session.getState().reverseWalk();
    toast.getState().showToast('Now following the route the other way', 'success');
  }, 'Couldn’t reverse the route. Try again.');

  return { isReversing: isRunning, reverseWalk: runAction };
}
