import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { RADII, SCREEN_MARGIN, SHADOWS, SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format/text';
import type { Place, PlaceKind } from '@/domain/search/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SearchResult } from '@/hooks/usePlaceSearch';
import { createThemedStyles } from '@/hooks/useTheme';

export const SEARCH_FAILURE_MESSAGE = 'Search didn’t work';

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  settlement: 'home',
  hill: 'triangle',
  landmark: 'flag',
  water: 'water',
  pub: 'beer',
  carPark: 'car',
  station: 'train',
  walk: 'walk',
  postcode: 'mail',
  gridReference: 'grid',
};

interface SearchResultsProps {
  /** null shows what can be searched for. */
  result: SearchResult | null;
  onSelect: (place: Place) => void;
}

/** The card that floats below the search field. */
export function SearchResults({ result, onSelect }: SearchResultsProps) {
  const styles = useStyles();
  useAnnouncement(result && formatOutcome(result));

  return (
    <View style={styles.card}>
      <ScrollView key={result?.query} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!result && <SearchHints />}
        {result?.places.length === 0 && <NoResults result={result} />}
        <RowGroup>
          {result?.places.map((place) => (
            <InfoRow
              key={`${place.kind}-${place.id}`}
              icon={PLACE_ICONS[place.kind]}
              tone={place.kind === 'walk' ? 'accent' : 'neutral'}
              title={place.name}
              subtitle={place.description}
              // Only a walk opens a page, so only a walk has a chevron.
              trailing={place.kind === 'walk' ? undefined : false}
              onPress={() => onSelect(place)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </View>
  );
}

function SearchHints() {
  const styles = useStyles();

  return (
    <View style={styles.hints}>
      <AppText variant="captionStrong" color="textSecondary">
        Search works without a signal
      </AppText>
      <RowGroup>
        <InfoRow icon="trail-sign" title="Places and walks" subtitle="Castleton, Mam Tor or Dovedale" />
        <InfoRow icon={PLACE_ICONS.postcode} title="Postcodes" subtitle="S33 7ZA, or just S33" />
        <InfoRow icon={PLACE_ICONS.gridReference} title="Grid references" subtitle="SK 123 856" />
      </RowGroup>
    </View>
  );
}

function formatOutcome({ places, hasFailed }: SearchResult): string {
  if (hasFailed) return SEARCH_FAILURE_MESSAGE;

  return places.length === 0 ? 'No places found' : `${formatCount(places.length, 'place')} found`;
}

function NoResults({ result }: { result: SearchResult }) {
  const title = formatOutcome(result);

  return result.hasFailed ? (
    <InfoRow icon="alert-circle" tone="danger" title={title} subtitle="Type it again, or tap the place on the map." />
  ) : (
    <InfoRow icon="search" tone="neutral" title={title} subtitle="Check the spelling, or try a nearby village." />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  hints: { paddingTop: SPACING.md },
}));
