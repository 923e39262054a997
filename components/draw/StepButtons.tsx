import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import type { IconName } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { SIZES } from '@/constants/theme';
import { canReturnToStart, canSaveDraft, type Draft } from '@/domain/routing/draft';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { DrawHint } from './DrawHint';

interface StepButtonProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

/** A chip over the map. At large text sizes it is only an icon, because its label would hide the map. */
export function StepButton({ isPrimary = false, ...button }: StepButtonProps) {
  const isLargeText = useIsLargeText();

  return isLargeText ? (
    <RoundButton {...button} />
  ) : (
    <FilterChip {...button} role="button" isSelected={isPrimary} isFloating />
  );
}

export function ReturnToStartButton({ draft, onPress }: { draft: Draft; onPress: () => void }) {
  if (!canSaveDraft(draft)) return null;
  if (canReturnToStart(draft)) return <StepButton icon="sync" label="Return to start" onPress={onPress} />;

  // This view takes the second tap of a double tap on the button, which would otherwise add a point to the route.
  return (
    <View collapsable={false} style={styles.confirmation}>
      <DrawHint text="Ends at the start" />
    </View>
  );
}

const styles = StyleSheet.create({
  confirmation: { alignSelf: 'stretch', minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
