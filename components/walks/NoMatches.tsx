import { StyleSheet } from 'react-native';

import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { EmptyView } from '@/components/ui/EmptyView';
import { InfoRow } from '@/components/ui/InfoRow';
import { TextButton } from '@/components/ui/TextButton';
import { SCREEN_MARGIN, SHADOWS } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';

const TITLE = 'No walks match these filters here';
const ACTION_LABEL = 'Clear filters';

/** The empty state of the list. */
export function NoMatchesView() {
  const { filters, clearFilters } = useAppStore('filters', (state) => state);
  const hasOwnRoutes = useAppStore('userRoutes', (state) => state.routes.length > 0);
  const message =
    filters.isOwnRoute && !hasOwnRoutes
      ? 'You have no routes of your own yet. Draw or import one with the plus button on the map.'
      : 'A walk must match every filter that is on. Switch one off, or clear them all.';

  return (
    <EmptyView
      icon="trail-sign"
      title={TITLE}
      message={message}
      action={{ label: ACTION_LABEL, onPress: clearFilters }}
    />
  );
}

/** The empty state of the map. */
export function NoMatchesBanner({ top }: { top: number }) {
  const clearFilters = useAppStore('filters', (state) => state.clearFilters);

  return (
    <SurfaceCard padding="rows" style={[styles.banner, { top }]}>
      <InfoRow icon="trail-sign" title={TITLE} trailing={<TextButton label={ACTION_LABEL} onPress={clearFilters} />} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, boxShadow: SHADOWS.floating },
});
