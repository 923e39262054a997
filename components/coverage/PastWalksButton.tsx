import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { SHADOWS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** At large text sizes it is only an icon, so that it does not cover the map. */
export function PastWalksButton() {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const button = {
    label: 'Past walks',
    icon: 'time-outline' as const,
    onPress: () => navigation.navigate('PastWalks'),
  };

  if (isLargeText) return <RoundButton {...button} />;
  return <PillButton {...button} variant="inverse" isCompact style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACING.lg, boxShadow: SHADOWS.floating },
});
