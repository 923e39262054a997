import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { fitSheetBlocks } from '@/components/ui/fitSheetBlocks';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/sheetStyles';

/** The collapsed sheet's greatest share of the screen's height. */
const MAX_HEIGHT_RATIO = 0.5;

/** The blocks at the top of the sheet, in order, with the heights assumed until they are measured. */
const ESTIMATED_BLOCK_HEIGHTS = { summary: 214, actions: 0, gains: 63, firstCarPark: 63 };

export type BlockLayoutHandler = (blockName: keyof typeof ESTIMATED_BLOCK_HEIGHTS, event: LayoutChangeEvent) => void;

/** A height for Walk Detail's collapsed sheet that shows whole blocks only. */
export function useCollapsedSheetHeight() {
  const maxHeight = Math.round(useSafeAreaFrame().height * MAX_HEIGHT_RATIO);
  const [blockHeights, setBlockHeights] = useState(ESTIMATED_BLOCK_HEIGHTS);

  const handleBlockLayout: BlockLayoutHandler = useCallback((blockName, { nativeEvent }) => {
    setBlockHeights((heights) => ({ ...heights, [blockName]: Math.round(nativeEvent.layout.height) }));
  }, []);

  return {
    sheetHeight: fitSheetBlocks(SHEET_HANDLE_HEIGHT, Object.values(blockHeights), maxHeight),
    handleBlockLayout,
  };
}
