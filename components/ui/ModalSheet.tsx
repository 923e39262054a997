import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SheetBackdrop } from './SheetBackdrop';
import { useSheetStyles } from './sheetStyles';
import { Touchable } from './Touchable';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet as tall as its content, above everything else. It is visible while it is mounted. */
export function ModalSheet(props: ModalSheetProps) {
  const isScreenFocused = useIsFocused();

  // A Modal would also cover a screen that opens meanwhile, as Import does for a file from another app.
  if (!isScreenFocused) return null;

  // The insets of the screen differ from the window's while it has a warning bar at its foot.
  return (
    <Modal transparent onRequestClose={props.onClose}>
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <TitledSheet {...props} />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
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
      backgroundStyle={sheetStyles.background}
      handleComponent={SheetGrip}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[sheetStyles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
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
