import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { formatGridReference } from '@/domain/geo/nationalGrid';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLatestFix } from '@/hooks/useLatestFix';
import { createThemedStyles } from '@/hooks/useTheme';

import { PositionSheet } from './PositionSheet';

export function GridReferenceChip() {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const gridReference = useLatestFix(({ point }) => formatGridReference(point, 6));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Grid reference ${gridReference ?? 'not known yet'}`}
        accessibilityHint="Shows your position large, for an emergency call"
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      >
        {!isLargeText && <Icon name="grid-outline" size={16} color="accent" />}
        <AppText variant="bodyStrong" isTabular style={styles.label}>
          {gridReference ?? 'No position'}
        </AppText>
      </Touchable>
      {isOpen && <PositionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  label: { flexShrink: 1 },
}));
