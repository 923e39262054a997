import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { EthelBadge } from '@/components/badges/EthelBadge';
import { RouteBadge } from '@/components/badges/RouteBadge';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { BadgeRouteProgress, EarnedBadge } from '@/domain/progress/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** For one, two and three columns. */
const BADGE_SIZES = [132, 124, 92];
const ENTRY_INTERVAL_MS = 120;

interface NewBadgesProps {
  badges: readonly EarnedBadge[];
  badgeRoutes: readonly BadgeRouteProgress[];
}

interface BadgeEntry {
  name: string;
  art: ReactNode;
  openPage: () => void;
}

export function NewBadges({ badges, badgeRoutes }: NewBadgesProps) {
  const navigation = useAppNavigation();
  const summits = useAppStore('park', (state) => state.summits);
  const columnCount = useIsLargeText() ? 1 : Math.min(badges.length, BADGE_SIZES.length);
  const size = BADGE_SIZES[columnCount - 1];

  function findEntry({ refId }: EarnedBadge): BadgeEntry | [] {
    const summit = summits.find(({ id }) => id === refId);
    if (summit) {
      const art = <EthelBadge summit={summit} size={size} isEarned hasShadow />;
      return { name: summit.name, art, openPage: () => navigation.navigate('Ethel', { summitId: refId }) };
    }

    const route = badgeRoutes.find((progress) => progress.route.id === refId)?.route;
    if (!route) return [];

    const art = <RouteBadge route={route} size={size} isEarned hasShadow />;
    return { name: route.name, art, openPage: () => navigation.navigate('RouteBadge', { badgeRouteId: refId }) };
  }

  return (
    <View style={styles.grid}>
      {badges.flatMap(findEntry).map(({ name, art, openPage }, index) => (
        <Animated.View
          key={index}
          entering={ZoomIn.delay(index * ENTRY_INTERVAL_MS)}
          style={{ width: columnCount > 1 ? size + SPACING.xl : '100%' }}
        >
          <Touchable aria-label={`${name}, new badge`} onPress={openPage} style={styles.badge}>
            {art}
            <AppText variant={columnCount < BADGE_SIZES.length ? 'cardTitle' : 'label'} isCentered>
              {name}
            </AppText>
          </Touchable>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.lg },
  badge: { alignItems: 'center', gap: 10, paddingHorizontal: 2 },
});
