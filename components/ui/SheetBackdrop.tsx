import { BottomSheetBackdrop, useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';

import { useSingleTap } from '@/hooks/useSingleTap';

/** The library's own press behaviour would let a double tap open the sheet and close it again. */
export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  const tapHandlers = useSingleTap(() => close());

  return (
    <>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.45}
        pressBehavior="none"
      />
      <Pressable testID="sheet-backdrop" aria-hidden tabIndex={-1} {...tapHandlers} style={StyleSheet.absoluteFill} />
    </>
  );
}
