import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { SHADOWS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFontScale } from '@/hooks/useFontScale';

/** With enlarged text it is only an icon, so that the key beside it keeps to one line. */
export function PastWalksButton() {
  const navigation = useAppNavigation();
  const isTextEnlarged = useFontScale() > 1;
  const button = {
    label: 'Past walks',
    icon: 'time-outline' as const,
    onPress: () => navigation.navigate('PastWalks'),
  };

  if (isTextEnlarged) return <RoundButton {...button} />;
  return <PillButton {...button} variant="inverse" isCompact style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACING.lg, boxShadow: SHADOWS.floating },
});
