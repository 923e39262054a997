import BottomSheet, { BottomSheetScrollView, type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

import { useSheetStyles } from './sheetStyles';

interface MapSheetProps extends Pick<BottomSheetProps, 'animatedPosition' | 'handleStyle' | 'topInset'> {
  /** Pass the same value to the map as its bottom inset. */
  collapsedHeight: number;
  children: ReactNode;
}

/** A permanent sheet over the foot of a map. It drags up to just below the map's top buttons. */
export function MapSheet({ collapsedHeight, children, ...sheetProps }: MapSheetProps) {
  const sheetStyles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  return (
    <BottomSheet
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={insets.top + SIZES.mapButton + SPACING.lg}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handle}
      {...sheetProps}
    >
      <BottomSheetScrollView>
        <View style={sheetStyles.content}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
