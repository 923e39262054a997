import { StatRow } from '@/components/ui/StatRow';
import { getDurationMeasurement } from '@/domain/format/time';
import { getHeightMeasurement, getLengthMeasurement } from '@/domain/format/units';
import { getRoundedWalkingTimeS, type RouteEffort } from '@/domain/walks/walkingTime';
import { useUnits } from '@/hooks/useUnits';

export function RouteStats({ route }: { route: RouteEffort }) {
  const units = useUnits();

  return (
    <StatRow
      stats={[
        { label: 'Length', ...getLengthMeasurement(route.lengthM, units) },
        { label: 'Ascent', ...getHeightMeasurement(route.ascentM, units) },
        { label: 'Time', ...getDurationMeasurement(getRoundedWalkingTimeS(route)) },
      ]}
    />
  );
}
