import { View, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, TYPOGRAPHY } from '@/constants/theme';
import { formatHeight, formatLength } from '@/domain/format/units';
import { createProfileScale } from '@/domain/walks/profileChart';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import type { ProfileChartProps } from './ProfileChart';

export const HEIGHT_AXIS_WIDTH = 48;
export const DISTANCE_AXIS_HEIGHT = 20;
const READOUT_WIDTH = 128;

/**
 * The labels to the right of a chart and below it. The cursor's readout replaces the distances.
 * They have a fixed size and are hidden from VoiceOver, because the chart's accessible value gives the figures.
 */
export function ProfileAxes(props: ProfileChartProps & { cursorText: string }) {
  const { profile, width, height, gridlineHeightsM, cursorM, cursorText } = props;
  const styles = useStyles();
  const units = useUnits();
  const { getX, getY } = createProfileScale(profile, { width, height });
  const readoutLeft = Math.max(0, Math.min(width - READOUT_WIDTH, getX(cursorM ?? 0) - READOUT_WIDTH / 2));

  return (
    <>
      <View aria-hidden style={styles.heightAxis}>
        {gridlineHeightsM.map((heightM) => (
          <AxisLabel
            key={heightM}
            text={formatHeight(heightM, units)}
            style={{ position: 'absolute', right: 0, top: getY(heightM) - TYPOGRAPHY.footnote.lineHeight / 2 }}
          />
        ))}
      </View>
      <View aria-hidden style={styles.distanceAxis}>
        {cursorM === null ? (
          <>
            <AxisLabel text="Start" />
            <AxisLabel text={formatLength(profile.lengthM / 2, units)} />
            <AxisLabel text="Finish" />
          </>
        ) : (
          <View style={[styles.readout, { left: readoutLeft }]}>
            <AppText variant="footnote" color="surface" allowFontScaling={false} isTabular isCentered>
              {cursorText}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

function AxisLabel({ text, style }: { text: string; style?: TextStyle }) {
  return (
    <AppText variant="footnote" color="textSecondary" allowFontScaling={false} style={style}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heightAxis: { position: 'absolute', left: '100%', width: HEIGHT_AXIS_WIDTH },
  distanceAxis: {
    height: DISTANCE_AXIS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  readout: { width: READOUT_WIDTH, paddingVertical: 2, borderRadius: RADII.pill, backgroundColor: colors.text },
}));
