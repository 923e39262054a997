import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Whether a list has moved from its top. Pass onScroll to the list. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > 0);
  }

  return { isScrolled, onScroll };
}
