import { useIsFocused } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';

import { EthelStack } from '@/components/badges/EthelStack';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { RADII, SPACING } from '@/constants/theme';
import { formatCount, joinDetails } from '@/domain/format/text';
import { formatImportTitle } from '@/domain/progress/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useEthelEntries } from '@/hooks/useEthelEntries';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

const MAX_SHOWN_BADGE_COUNT = 7;

function useEarnedSummits() {
  return useEthelEntries()
    .filter(({ status }) => status === 'earned')
    .map(({ summit }) => summit);
}

/** Health does not say how many workouts there are, so progress is a count and not a fraction. */
export function ImportProgressNotice() {
  const styles = useStyles();
  const colors = useColors();
  const readWalkCount = useAppStore('health', (state) => state.readWalkCount);
  const ethelCount = useEarnedSummits().length;

  return (
    <View accessible aria-busy style={[styles.card, styles.row]}>
      <ActivityIndicator color={colors.accent} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">Reading your walks from Health</AppText>
        <AppText variant="caption" isTabular>
          {readWalkCount === 0
            ? 'You can keep using the app meanwhile.'
            : joinDetails(
                `${formatCount(readWalkCount, 'walk')} so far`,
                ethelCount > 0 && formatCount(ethelCount, 'Ethel'),
              )}
        </AppText>
      </View>
    </View>
  );
}

export function ImportSummaryNotice() {
  const styles = useStyles();
  const { walkCount, noRouteCount } = useAppStore('health', (state) => state.importState);
  const acknowledgeFirstImport = useAppStore('health', (state) => state.acknowledgeFirstImport);
  const summits = useEarnedSummits();
  const title = formatImportTitle(summits.length, walkCount);
  useAnnouncement(useIsFocused() ? title : null);

  return (
    <View style={[styles.card, styles.summary]}>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText variant="caption">
        {noRouteCount > 0
          ? `${formatCount(noRouteCount, 'workout')} had no route, so couldn’t count.`
          : 'New walks count whenever you open Gritstone.'}
      </AppText>
      <View style={[styles.row, styles.footer]}>
        <EthelStack summits={summits} isEarned maxCount={MAX_SHOWN_BADGE_COUNT} />
        <TextButton label="Got it" onPress={acknowledgeFirstImport} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.accentSubtle },
  summary: { gap: 2, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: SPACING.sm },
}));
