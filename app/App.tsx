import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashView } from '@/components/app/CrashView';
import { FloatingNotices } from '@/components/app/FloatingNotices';
import { EmptyScreen } from '@/components/ui/EmptyScreen';
import { AppEnvironmentContext, useAppStore, useServices, type AppEnvironment } from '@/hooks/useAppStore';
import { createThemedStyles } from '@/hooks/useTheme';

import { RootNavigator } from './navigation/RootNavigator';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** The entry point supplies the services, the stores and a SafeAreaProvider. */
export function App({ environment }: { environment: AppEnvironment }) {
  const styles = useStyles();

  return (
    <AppEnvironmentContext value={environment}>
      <GestureHandlerRootView testID="app-root" style={styles.root}>
        <StatusBar style="auto" />
        <AppContent />
      </GestureHandlerRootView>
    </AppEnvironmentContext>
  );
}

/** Holds the splash screen until the fonts and the stored data have loaded. */
function AppContent() {
  const { lifecycle } = useServices();
  const { status, launchApp } = useAppStore('launch', (state) => state);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) lifecycle.hideSplashScreen();
  }, [isLoading, lifecycle]);

  if (isLoading) return null;

  if (status === 'failed') {
    return (
      <EmptyScreen
        icon="map-outline"
        tone="danger"
        title="Gritstone couldn’t start"
        message="Your routes and badges are safe. Try again, and restart your phone if this keeps happening."
        action={{ label: 'Try again', onPress: launchApp }}
      />
    );
  }

  return (
    <ErrorBoundary FallbackComponent={CrashView}>
      <RootNavigator />
      <FloatingNotices />
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
