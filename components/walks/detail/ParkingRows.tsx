import { useState } from 'react';
import type { ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/domain/format/text';
import { selectMainCarParks } from '@/domain/walks/parking';
import type { FollowableRoute } from '@/domain/walks/types';
import { formatCarParkDetails } from '@/domain/walks/wording';
import { useDirections } from '@/hooks/useDirections';
import { useRouteCarParks } from '@/hooks/useRouteCarParks';
import { useUnits } from '@/hooks/useUnits';

interface ParkingRowsProps {
  route: FollowableRoute;
  onFirstRowLayout: ViewProps['onLayout'];
}

/** The car parks at either end of a route. A town has many, so only the main ones show at first. */
export function ParkingRows({ route, onFirstRowLayout }: ParkingRowsProps) {
  const units = useUnits();
  const carParks = useRouteCarParks(route);
  const openDirections = useDirections();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!carParks) return null;

  if (carParks.length === 0) {
    const subtitle = `None within five minutes’ walk of ${route.circular ? 'the start' : 'either end'}`;

    return (
      <InfoRow icon="car" tone="neutral" title="No car park mapped" subtitle={subtitle} onLayout={onFirstRowLayout} />
    );
  }

  const shownCarParks = isExpanded ? carParks : selectMainCarParks(carParks);
  const hiddenCount = carParks.length - shownCarParks.length;

  return (
    <RowGroup>
      {shownCarParks.map((routeCarPark, index) => (
        <InfoRow
          key={routeCarPark.carPark.id}
          icon="car"
          title={routeCarPark.carPark.name}
          subtitle={formatCarParkDetails(routeCarPark, units)}
          trailing={
            <AppText variant="bodyStrong" color="accent">
              Directions
            </AppText>
          }
          onPress={() => openDirections(routeCarPark.carPark)}
          onLayout={index === 0 ? onFirstRowLayout : undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <TextButton label={`Show ${formatCount(hiddenCount, 'more car park')}`} onPress={() => setIsExpanded(true)} />
      )}
    </RowGroup>
  );
}
