import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScreenModal } from './ScreenModal';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { useSheetStyles } from './sheetStyles';
import { Touchable } from './Touchable';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet as tall as its content, above everything else. It is visible while it is mounted. */
export function ModalSheet(props: ModalSheetProps) {
  return (
    <ScreenModal onDismiss={props.onClose}>
      <GestureHandlerRootView>
        <TitledSheet {...props} />
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

function TitledSheet({ title, onClose, children }: ModalSheetProps) {
  const sheetStyles = useSheetStyles();
  const insets = useSafeAreaInsets();

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      topInset={insets.top + SPACING.xxl}
      onClose={onClose}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrip}
    >
      <BottomSheetScrollView>
        <View style={[sheetStyles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <Touchable aria-label="Close" onPress={onClose} style={styles.closeButton}>
              <Icon name="close" size={24} color="textSecondary" />
            </Touchable>
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** The library's own handle is announced as a slider that cannot be adjusted. */
function SheetGrip() {
  const sheetStyles = useSheetStyles();

  return (
    <View style={sheetStyles.handleArea}>
      <View style={sheetStyles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.sm },
  title: { flex: 1 },
  closeButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
