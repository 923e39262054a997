import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { formatMonth, getCalendarWeeks, getMonthOfDate, offsetMonth } from '@/domain/badges/calendar';
import { formatLongDate } from '@/domain/format/time';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Above this text size, "September" does not fit beside the year. */
const MAX_STEPPER_ROW_FONT_SCALE = 1.2;

interface CalendarProps {
  selectedDate: string | null;
  /** The last date that can be selected. Its month is shown first. */
  maxDate: string;
  onSelect: (date: string) => void;
}

/** A month of days, with steps of a month and a year. Dates are "2019-06-01". */
export function Calendar({ selectedDate, maxDate, onSelect }: CalendarProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const areSteppersStacked = useFontScale() > MAX_STEPPER_ROW_FONT_SCALE;
  const maxMonth = getMonthOfDate(maxDate);
  const [steppedMonth, setSteppedMonth] = useState<string | null>(null);
  const month = steppedMonth ?? maxMonth;
  const [monthName, year] = formatMonth(month).split(' ');
  const canStepForward = month < maxMonth;
  useAnnouncement(steppedMonth && formatMonth(steppedMonth));

  function stepMonth(monthCount: number): void {
    const nextMonth = offsetMonth(month, monthCount);
    setSteppedMonth(nextMonth > maxMonth ? maxMonth : nextMonth);
  }

  return (
    <View>
      <View style={[styles.steppers, areSteppersStacked && styles.stackedSteppers]}>
        <Stepper unit="month" value={monthName} canStepForward={canStepForward} onStep={stepMonth} />
        <Stepper unit="year" value={year} canStepForward={canStepForward} onStep={(step) => stepMonth(12 * step)} />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="footnote" color="textSecondary" isCentered style={styles.weekday}>
            {isLargeText ? name[0] : name}
          </AppText>
        ))}
      </View>
      {getCalendarWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date !== null && (
                <DayButton
                  date={date}
                  isSelected={date === selectedDate}
                  isDisabled={date > maxDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface StepperProps {
  unit: 'month' | 'year';
  value: string;
  canStepForward: boolean;
  onStep: (step: -1 | 1) => void;
}

function Stepper({ unit, value, canStepForward, onStep }: StepperProps) {
  const styles = useStyles();

  const renderButton = (step: -1 | 1, label: string, icon: IconName) => (
    <Touchable
      aria-label={`${label} ${unit}`}
      disabled={step === 1 && !canStepForward}
      isRepeatable
      onPress={() => onStep(step)}
      style={styles.roundButton}
    >
      <Icon name={icon} color="accent" />
    </Touchable>
  );

  return (
    <View style={[styles.stepper, styles[unit]]}>
      {renderButton(-1, 'Previous', 'chevron-back')}
      <AppText variant="bodyStrong" isTabular>
        {value}
      </AppText>
      {renderButton(1, 'Next', 'chevron-forward')}
    </View>
  );
}

interface DayButtonProps extends Pick<CalendarProps, 'onSelect'> {
  date: string;
  isSelected: boolean;
  isDisabled: boolean;
}

function DayButton({ date, isSelected, isDisabled, onSelect }: DayButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.roundButton, isLargeText && styles.largeDay, isSelected && styles.selectedDay]}
    >
      <AppText color={isSelected ? 'onAccent' : 'text'} isTabular>
        {Number(date.slice(-2))}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steppers: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.md },
  stackedSteppers: { flexDirection: 'column' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceSecondary,
  },
  month: { flexGrow: 1 },
  year: { minWidth: 136 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: SPACING.xs },
  cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center' },
  roundButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  // Two large digits do not fit a circle.
  largeDay: { width: '100%', borderRadius: RADII.tile },
  selectedDay: { backgroundColor: colors.accent },
}));
