import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface ScreenModalProps {
  /** Also answers VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window, for as long as its screen is the topmost one. */
export function ScreenModal({ onDismiss, children }: ScreenModalProps) {
  const isScreenFocused = useIsFocused();

  // A Modal would also cover a screen that opens meanwhile, as Import does for a file from another app.
  if (!isScreenFocused) return null;

  // The screen's insets differ from the window's while it has a warning bar at its foot.
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <SafeAreaProvider>
        <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}
