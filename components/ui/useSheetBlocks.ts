import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { fitSheetBlocks } from './fitSheetBlocks';

export type BlockLayoutHandler<Name extends string = string> = (blockName: Name, event: LayoutChangeEvent) => void;

interface SheetBlockOptions<Name extends string> {
  /** The blocks at the top of the sheet, in order, with the heights assumed until they are measured. */
  estimatedHeights: Record<Name, number>;
  handleHeight: number;
  maxHeight: number;
}

/** A height for a collapsed sheet that shows whole blocks only. */
export function useSheetBlocks<Name extends string>(options: SheetBlockOptions<Name>) {
  const { estimatedHeights, handleHeight, maxHeight } = options;
  const [measuredHeights, setMeasuredHeights] = useState<Partial<Record<string, number>>>({});

  const handleBlockLayout: BlockLayoutHandler<Name> = useCallback((blockName, { nativeEvent: { layout } }) => {
    // A hidden screen reports no size.
    if (layout.width === 0) return;

    setMeasuredHeights((heights) => ({ ...heights, [blockName]: Math.round(layout.height) }));
  }, []);

  const blockHeights = Object.entries<number>(estimatedHeights)
    .map(([name, height]) => measuredHeights[name] ?? height)
    .filter((height) => height > 0);

  return { sheetHeight: fitSheetBlocks(handleHeight, blockHeights, Math.round(maxHeight)), handleBlockLayout };
}
