import { View } from 'react-native';

import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.tile + 3, backgroundColor: colors.controlTrack },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm, borderRadius: RADII.tile },
  selectedSegment: { backgroundColor: colors.controlThumb, boxShadow: SHADOWS.card },
}));
