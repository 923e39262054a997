import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { InfoRow } from '@/components/ui/InfoRow';
import { SHEET_MARGIN } from '@/components/ui/sheetStyles';
import { SPACING } from '@/constants/theme';
import { formatDistance } from '@/domain/format/units';
import { measureLine } from '@/domain/geo/line';
import { getOffPathLengthM } from '@/domain/walks/routeLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';
import type { GpxPreview } from '@/store/gpxImportStore';

/** Describes the gaps in a file, and offers the whole route or any one part. */
export function GpxPartChooser({ preview: { options, selectedIndex } }: { preview: GpxPreview }) {
  const units = useUnits();
  const selectOption = useAppStore('gpxImport', (state) => state.selectOption);
  const { geometry, offPathRanges: gaps } = options[0].line;
  const gapLengthM = useMemo(() => getOffPathLengthM(measureLine(geometry.coordinates), gaps), [geometry, gaps]);
  const gapLength = formatDistance(gapLengthM, units);
  const gapSummary = gaps.length === 1 ? `a gap of ${gapLength}` : `${gaps.length} gaps, ${gapLength} in all`;

  return (
    <View style={styles.chooser}>
      <InfoRow
        icon="unlink"
        tone="warning"
        title={`This file has ${gapSummary}`}
        subtitle="Gaps are dashed, and may not be walkable"
      />
      <FlatList
        horizontal
        role="radiogroup"
        data={options}
        extraData={selectedIndex}
        keyExtractor={(option) => option.label}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item, index }) => (
          <FilterChip
            role="radio"
            label={item.label}
            isSelected={index === selectedIndex}
            onPress={() => selectOption(index)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { marginTop: -SPACING.md },
  list: { marginHorizontal: -SHEET_MARGIN },
  listContent: { gap: SPACING.sm, paddingHorizontal: SHEET_MARGIN },
});
