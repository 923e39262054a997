import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import type { EthelSortOrder } from '@/domain/badges/ethelSorting';
import { createThemedStyles } from '@/hooks/useTheme';

const SORT_OPTIONS: Record<EthelSortOrder, { title: string; subtitle: string; icon: IconName }> = {
  date: { title: 'Date', subtitle: 'Latest first, then the nearest to climb', icon: 'calendar' },
  nearest: { title: 'Nearest', subtitle: 'Closest first, in a straight line', icon: 'navigate' },
  height: { title: 'Height', subtitle: 'Highest first', icon: 'triangle' },
  name: { title: 'Name', subtitle: 'A to Z', icon: 'text' },
};

interface SortButtonProps {
  order: EthelSortOrder;
  onChange: (order: EthelSortOrder) => void;
}

export function SortButton({ order, onChange }: SortButtonProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { title } = SORT_OPTIONS[order];

  function selectOrder(selectedOrder: EthelSortOrder): void {
    setIsOpen(false);
    onChange(selectedOrder);
  }

  return (
    <>
      <Touchable aria-label={`Sort by: ${title}`} onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="swap-vertical" size={18} color="accent" />
        <AppText variant="label">{title}</AppText>
      </Touchable>
      {isOpen && (
        <ModalSheet title="Sort by" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {(Object.keys(SORT_OPTIONS) as EthelSortOrder[]).map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-label={SORT_OPTIONS[option].title}
                accessibilityHint={SORT_OPTIONS[option].subtitle}
                aria-checked={option === order}
                onPress={() => selectOrder(option)}
              >
                <InfoRow
                  {...SORT_OPTIONS[option]}
                  trailing={option === order && <Icon name="checkmark" size={22} color="accent" />}
                />
              </Touchable>
            ))}
          </RowGroup>
        </ModalSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
