/** A collapsed sheet's height: the lowest block edge within maxHeight, or maxHeight when the first block exceeds it. */
export function fitSheetBlocks(handleHeight: number, blockHeights: readonly number[], maxHeight: number): number {
  const [firstHeight, ...laterHeights] = blockHeights;
  let sheetHeight = handleHeight + firstHeight;

  for (const blockHeight of laterHeights) {
    if (sheetHeight + blockHeight > maxHeight) break;
    sheetHeight += blockHeight;
  }

  return Math.min(sheetHeight, maxHeight);
}
