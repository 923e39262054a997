import { StyleSheet } from 'react-native';

import { EmptyView } from '@/components/ui/EmptyView';
import { InfoRow } from '@/components/ui/InfoRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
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
      ? 'Draw or import your first route with the map’s plus button.'
      : 'Switch one off, or clear them all.';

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
