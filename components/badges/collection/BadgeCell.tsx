import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

interface BadgeCellProps {
  name: string;
  caption: string;
  /** The accessible name, which also says whether the badge is earned. */
  label: string;
  hasLongName?: boolean;
  onPress: () => void;
  /** The badge. */
  children: ReactNode;
}

export function BadgeCell({ name, caption, label, hasLongName, onPress, children }: BadgeCellProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      {children}
      <AppText variant={hasLongName ? 'captionStrong' : 'label'} isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingHorizontal: 3, paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.sm },
});
