import { useAppNavigation } from './useAppNavigation';

/** Opens the Guidance screen, or returns to it when it is already in the stack. */
export function useOpenGuidance(): () => void {
  const navigation = useAppNavigation();

  return () => navigation.navigate('Guidance', undefined, { pop: true });
}
