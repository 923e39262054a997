import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TitledSection } from '@/components/ui/TitledSection';
import { insertNonBreakingSpaces } from '@/domain/format/text';
import { formatHoursAndMinutes } from '@/domain/format/time';
import { formatDistance } from '@/domain/format/units';
import { getGrade } from '@/domain/walks/grade';
import type { ListedRoute } from '@/domain/walks/types';
import { getRoundedWalkingTimeS } from '@/domain/walks/walkingTime';
import { formatGradeFormula, formatTimeFormula } from '@/domain/walks/wording';
import { useUnits } from '@/hooks/useUnits';

import { GRADE_TONES } from '../gradeTones';

/** A walk's description, and how its grade and time are worked out. */
export function AboutSection({ route, isReversed }: { route: ListedRoute; isReversed: boolean }) {
  const units = useUnits();
  const grade = getGrade(route);

  return (
    <TitledSection title="About this walk">
      {route.source === 'bundled' && (
        <AppText variant="paragraph">
          {isReversed ? `In its usual direction: ${route.description}` : route.description}
        </AppText>
      )}
      <RowGroup>
        {route.offPathLengthM > 0 && (
          <InfoRow
            icon="compass"
            tone="warning"
            title={`${formatDistance(route.offPathLengthM, units)} off path`}
            subtitle="The dashed part of the line follows no mapped path. Pick your own way, and take care in mist."
          />
        )}
        <InfoRow
          icon="speedometer"
          tone={GRADE_TONES[grade]}
          title={grade}
          subtitle={insertNonBreakingSpaces(formatGradeFormula(grade, units))}
        />
        <InfoRow
          icon="time"
          tone="neutral"
          title={`${formatHoursAndMinutes(getRoundedWalkingTimeS(route))} without stops`}
          subtitle={formatTimeFormula(units)}
        />
      </RowGroup>
    </TitledSection>
  );
}
