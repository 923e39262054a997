import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';

export function LoadingView({ message }: { message: string }) {
  const colors = useColors();

  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxxl },
});
