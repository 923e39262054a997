import { useAppNavigation } from './useAppNavigation';

/** Closes the calling screen. A second tap during the transition does not also close the screen beneath it. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
