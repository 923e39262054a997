import { StyleSheet } from 'react-native';

import { HealthNotice } from '@/components/health/HealthNotice';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ROUTE_RAMPS } from '@/constants/badgeColors';
import { SPACING } from '@/constants/theme';
import { ROUTE_BADGE_RULE } from '@/domain/badges/routeWording';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import type { BadgeRoute } from '@/domain/walks/types';

import { RouteBadge } from '../RouteBadge';
import { BadgeShowcase } from './BadgeShowcase';
import { CountHeadline } from './CountHeadline';

const SHOWCASE_BADGE_COUNT = 3;

const COLLECTION_WORDING = {
  stage: { introduction: 'Round the park in stages', noun: 'stages' },
  route: { introduction: 'The classic long walks', noun: 'routes' },
};

/** The count of a collection of route badges, or its introduction while none is earned. */
export function RouteOverview({ kind, entries }: { kind: BadgeRoute['kind']; entries: RouteBadgeEntry[] }) {
  const { introduction, noun } = COLLECTION_WORDING[kind];
  const earnedCount = entries.filter(({ earnedAt }) => earnedAt !== null).length;

  return (
    <>
      {earnedCount === 0 && (
        <BadgeShowcase
          title={introduction}
          message={ROUTE_BADGE_RULE}
          items={entries.slice(0, SHOWCASE_BADGE_COUNT)}
          renderBadge={({ route }, appearance) => <RouteBadge route={route} {...appearance} />}
          ramp={ROUTE_RAMPS[kind]}
        />
      )}
      <HealthNotice />
      {earnedCount > 0 && (
        <SurfaceCard style={styles.card}>
          <CountHeadline count={earnedCount} totalCount={entries.length} noun={noun} />
          <ProgressBar fraction={earnedCount / entries.length} label="Badges earned" />
          <AppText variant="caption" color="textSecondary">
            {earnedCount === entries.length ? 'You have walked every one.' : ROUTE_BADGE_RULE}
          </AppText>
        </SurfaceCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
