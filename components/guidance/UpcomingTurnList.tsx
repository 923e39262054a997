import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { RADII } from '@/constants/theme';
import { formatTurnDistance } from '@/domain/guidance/instructionWording';
import { findUpcomingTurns } from '@/domain/guidance/upcomingTurns';
import { useActiveWalk, useCompletedM } from '@/hooks/useActiveWalk';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { TurnArrowIcon } from './TurnArrowIcon';

const PROGRESS_STEP_M = 10;
const LISTED_TURN_COUNT = 3;

export function UpcomingTurnList() {
  const styles = useStyles();
  const colors = useColors();
  const units = useUnits();
  const route = useActiveWalk(({ indexedRoute }) => indexedRoute);
  const originM = useActiveWalk(({ guidance }) => guidance.match?.position.originM) ?? 0;
  const progressM = useCompletedM(PROGRESS_STEP_M);
  if (!route) return null;

  return (
    <RowGroup>
      {findUpcomingTurns(route, { originM, progressM }, LISTED_TURN_COUNT).map(
        ({ turnIndex, arrow, text, distanceM }) => (
          <InfoRow
            key={turnIndex ?? arrow}
            title={text}
            leading={
              <View style={styles.arrowTile}>
                <TurnArrowIcon arrow={arrow} size={22} color={colors.accent} />
              </View>
            }
            trailing={
              <AppText color="textSecondary" isTabular>
                {formatTurnDistance(distanceM, units)}
              </AppText>
            }
          />
        ),
      )}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  arrowTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.accentSubtle,
  },
}));
