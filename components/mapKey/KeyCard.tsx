import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowCard } from '@/components/ui/RowCard';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';

import type { KeySection } from './keySections';
import { KeySwatch } from './KeySwatch';

/** Above this, a word no longer fits a third of the card, and a grid is shown as rows. */
const MAX_GRID_FONT_SCALE = 1.35;

export function KeyCard({ section: { entries, layout } }: { section: KeySection }) {
  const fontScale = useFontScale();

  if (layout === 'rows' || fontScale > MAX_GRID_FONT_SCALE) {
    return (
      <RowCard>
        {entries.map(({ title, description, swatch }) => (
          <InfoRow
            key={title}
            title={title}
            subtitle={description}
            leading={<KeySwatch swatch={swatch} width={72} />}
          />
        ))}
      </RowCard>
    );
  }

  return (
    <SurfaceCard style={styles.grid}>
      {entries.map(({ title, swatch }) => (
        <View key={title} style={styles.cell}>
          <KeySwatch swatch={swatch} width={96} />
          <AppText variant="captionStrong" isCentered>
            {title}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, paddingHorizontal: SPACING.sm },
  cell: { width: '33.3%', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
