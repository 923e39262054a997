import { BottomSheetBackdrop, useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';

/** animatedIndex runs from -1 when the sheet is closed to 0 when it is open. */
const MIN_OPEN_INDEX = -0.005;

/** A press closes the sheet only once it is open, so that a double tap on its button does not also close it. */
export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();

  function closeOpenSheet(): void {
    if (props.animatedIndex.get() >= MIN_OPEN_INDEX) close();
  }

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
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={closeOpenSheet}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
