import { useState } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';

import { createThemedStyles } from './useTheme';

/** Props for a list, which draw a line along its top edge while content is scrolled under it. */
export function useScrollEdge() {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    style: isScrolled ? styles.edge : undefined,
    onScroll: ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}

const useStyles = createThemedStyles((colors) => ({
  edge: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.sheetHandle },
}));
