import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetHandleProps,
  type BottomSheetProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useMemo, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useScrollEdge } from '@/hooks/useScrollEdge';

import { SheetBackground } from './SheetBackground';
import { useSheetStyles } from './sheetStyles';
import { Touchable } from './Touchable';

interface MapSheetProps extends Pick<
  BottomSheetProps,
  'animatedIndex' | 'animatedPosition' | 'handleStyle' | 'topInset'
> {
  /** Pass the same value to the map as its bottom inset. */
  collapsedHeight: number;
  children: ReactNode;
}

/** A permanent sheet over the foot of a map. It drags up to just below the map's top buttons. */
export function MapSheet({ collapsedHeight, children, ...sheetProps }: MapSheetProps) {
  const sheetStyles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const scrollEdgeProps = useScrollEdge();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);

  /** A collapsed sheet cannot be scrolled, so it must show the top of its content. */
  function resetScrollOnCollapse(snapIndex: number): void {
    if (snapIndex === 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <BottomSheet
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={insets.top + SIZES.mapButton + SPACING.lg}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={resetScrollOnCollapse}
      {...sheetProps}
    >
      {/* By default it would consume the first tap on a Dialog inside it, to dismiss the keyboard. */}
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollEdgeProps}>
        <View style={sheetStyles.content}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** A button as well as a grip, for those who cannot drag. */
function SheetHandle({ animatedIndex, style }: BottomSheetHandleProps & { style?: StyleProp<ViewStyle> }) {
  const sheetStyles = useSheetStyles();
  const { expand, collapse } = useBottomSheet();

  return (
    <Touchable
      aria-label="Show more or less"
      hitSlop={10}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
      style={[sheetStyles.handleArea, style]}
    >
      <View style={sheetStyles.handle} />
    </Touchable>
  );
}
