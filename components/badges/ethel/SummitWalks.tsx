import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TitledSection } from '@/components/ui/TitledSection';
import { formatList, joinDetails } from '@/domain/format/text';
import { formatLength } from '@/domain/format/units';
import type { Summit } from '@/domain/park/types';
import type { ListedRoute } from '@/domain/walks/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';

/** The bundled walks and saved routes that reach a summit, shortest first. */
export function SummitWalks({ summit }: { summit: Summit }) {
  const navigation = useAppNavigation();
  const units = useUnits();
  const summits = useAppStore('park', (state) => state.summits);
  const walks = useAppStore('park', (state) => state.walks);
  const userRoutes = useAppStore('userRoutes', (state) => state.routes);

  const routes = [...walks, ...userRoutes]
    .filter((route) => route.summitIds.includes(summit.id))
    .sort((first, second) => first.lengthM - second.lengthM);

  function formatDetails({ lengthM, summitIds }: ListedRoute): string {
    const otherNames = summits.filter(({ id }) => id !== summit.id && summitIds.includes(id)).map(({ name }) => name);

    return joinDetails(formatLength(lengthM, units), otherNames.length > 0 && `also climbs ${formatList(otherNames)}`);
  }

  return (
    <TitledSection title="Walks that climb it">
      <RowGroup>
        {routes.length === 0 && (
          <AppText variant="caption" color="textSecondary">
            {summit.access === 'reportedPrivate'
              ? 'No listed walk goes to this top, because it is reported to be private.'
              : 'No listed walk goes to this top. Draw your own, and it will appear here.'}
          </AppText>
        )}
        {routes.map((route) => (
          <InfoRow
            key={route.id}
            icon="walk"
            title={route.name}
            subtitle={formatDetails(route)}
            onPress={() => navigation.navigate('WalkDetail', { routeId: route.id })}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
