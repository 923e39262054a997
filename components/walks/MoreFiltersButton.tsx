import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchBarButton } from '@/components/search/SearchBarButton';
import { FilterChip } from '@/components/ui/FilterChip';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { PillButton } from '@/components/ui/PillButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TitledSection } from '@/components/ui/TitledSection';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format/text';
import { LENGTH_BANDS } from '@/domain/walks/filters';
import { formatLengthBands } from '@/domain/walks/wording';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';

const SWITCHES = [
  { filterName: 'isCircular', icon: 'sync', title: 'Circular', subtitle: 'Finishes where it starts' },
  { filterName: 'hasNewEthel', icon: 'triangle', title: 'New Ethel', subtitle: 'Climbs a hill you haven’t bagged' },
  { filterName: 'isOwnRoute', icon: 'person', title: 'My routes', subtitle: 'Drawn or imported by you' },
] as const;

interface MoreFiltersButtonProps {
  /** The number of routes that the filters leave. */
  matchCount: number;
  isOverMap: boolean;
}

/** Opens the sheet of the filters that have no chip, and counts those that are on. */
export function MoreFiltersButton({ matchCount, isOverMap }: MoreFiltersButtonProps) {
  const filters = useAppStore('filters', (state) => state.filters);
  const [isOpen, setIsOpen] = useState(false);
  const activeSwitchCount = SWITCHES.filter(({ filterName }) => filters[filterName]).length;
  const activeCount = activeSwitchCount + (filters.lengthBand === 'any' ? 0 : 1);

  return (
    <>
      <SearchBarButton
        icon="options-outline"
        label={activeCount === 0 ? 'More filters' : `More filters, ${activeCount} on`}
        badgeCount={activeCount}
        isFloating={isOverMap}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MoreFiltersSheet matchCount={matchCount} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function MoreFiltersSheet({ matchCount, onClose }: { matchCount: number; onClose: () => void }) {
  const { haptics } = useServices();
  const { filters, updateFilters, clearFilters } = useAppStore('filters', (state) => state);
  const lengthLabels = formatLengthBands(useUnits());

  return (
    <ModalSheet title="More filters" onClose={onClose}>
      <TitledSection title="Length">
        <View role="radiogroup" style={styles.lengthBands}>
          {LENGTH_BANDS.map((lengthBand) => (
            <FilterChip
              key={lengthBand}
              role="radio"
              label={lengthLabels[lengthBand]}
              isSelected={filters.lengthBand === lengthBand}
              isCompact
              onPress={() => {
                haptics.playHaptic('selection');
                updateFilters({ lengthBand });
              }}
            />
          ))}
        </View>
      </TitledSection>
      <RowGroup>
        {SWITCHES.map(({ filterName, ...rowProps }) => (
          <SwitchRow
            key={filterName}
            {...rowProps}
            isOn={filters[filterName]}
            onChange={(isOn) => updateFilters({ [filterName]: isOn })}
          />
        ))}
      </RowGroup>
      <View style={styles.buttons}>
        <PillButton label="Clear all" variant="secondary" onPress={clearFilters} style={styles.clearButton} />
        <PillButton
          label={matchCount === 0 ? 'No walks match' : `Show ${formatCount(matchCount, 'walk')}`}
          isDisabled={matchCount === 0}
          onPress={onClose}
          style={styles.showButton}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  lengthBands: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  clearButton: { flexGrow: 1 },
  showButton: { flexGrow: 2 },
});
