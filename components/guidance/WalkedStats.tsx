import { StatRow } from '@/components/ui/StatRow';
import { getDurationMeasurement } from '@/domain/format/time';
import { getHeightMeasurement, getLengthMeasurement } from '@/domain/format/units';
import { getRecordedDurationS } from '@/domain/guidance/duration';
import { getAscentM, type HeightProfile } from '@/domain/walks/elevation';
import { useActiveWalk, useCompletedM } from '@/hooks/useActiveWalk';
import { useClockTime } from '@/hooks/useClockTime';
import { useUnits } from '@/hooks/useUnits';

const PROGRESS_STEP_M = 50;
const CLOCK_INTERVAL_MS = 30_000;

export function WalkedStats({ profile }: { profile: HeightProfile | null }) {
  const units = useUnits();
  const timeMs = useClockTime(CLOCK_INTERVAL_MS);
  const completedM = useCompletedM(PROGRESS_STEP_M);
  const walked = useActiveWalk(({ guidance }) => getLengthMeasurement(guidance.odometer.distanceM, units));
  const durationS = useActiveWalk(({ startedAt, guidance }) =>
    getRecordedDurationS(Date.parse(startedAt), guidance.pausedAtMs ?? timeMs, guidance.pauses),
  );
  if (!walked || durationS === null) return null;

  const climb = profile ? getHeightMeasurement(getAscentM(profile, completedM), units) : { value: '–' };

  return (
    <StatRow
      stats={[
        { label: 'Walked', ...walked },
        { label: 'Time', ...getDurationMeasurement(durationS) },
        { label: 'Still to climb', ...climb },
      ]}
    />
  );
}
