import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { useSheetStyles } from './sheetStyles';

/** VoiceOver stops on the library's own background, as "Bottom Sheet, adjustable". */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const sheetStyles = useSheetStyles();

  return <View style={[style, sheetStyles.background, { pointerEvents: 'none' }]} />;
}
