import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { RADII } from '@/constants/theme';
import { formatTurnDistance } from '@/domain/guidance/instructionWording';
import { findUpcomingTurns, type UpcomingTurn } from '@/domain/guidance/upcomingTurns';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';
import type { ActiveWalk } from '@/store/session/activeWalk';

import { TurnArrowIcon } from './TurnArrowIcon';

const LISTED_TURN_COUNT = 3;
const START_POSITION = { originM: 0, progressM: 0 };

function listTurns({ indexedRoute, guidance }: ActiveWalk): UpcomingTurn[] {
  return findUpcomingTurns(indexedRoute, guidance.match?.position ?? START_POSITION, LISTED_TURN_COUNT);
}

export function UpcomingTurnList() {
  const rowCount = useActiveWalk((walk) => listTurns(walk).length) ?? 0;

  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <UpcomingTurnRow key={rowIndex} rowIndex={rowIndex} />
      ))}
    </RowGroup>
  );
}

function UpcomingTurnRow({ rowIndex }: { rowIndex: number }) {
  const styles = useStyles();
  const colors = useColors();
  const units = useUnits();
  const row = useActiveWalk((walk) => {
    const turn = listTurns(walk).at(rowIndex);

    return turn && { arrow: turn.arrow, text: turn.text, distance: formatTurnDistance(turn.distanceM, units) };
  });
  if (!row) return null;

  return (
    <View accessible>
      <InfoRow
        title={row.text}
        leading={
          <View style={styles.arrowTile}>
            <TurnArrowIcon arrow={row.arrow} size={22} color={colors.accent} />
          </View>
        }
        trailing={
          <AppText color="textSecondary" isTabular>
            {row.distance}
          </AppText>
        }
      />
    </View>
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
