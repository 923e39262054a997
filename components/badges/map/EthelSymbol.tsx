import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MARKER_SHADOW } from '@/constants/badgeColors';
import { MAP_COLORS, RADII } from '@/constants/theme';
import type { EthelEntry } from '@/domain/badges/types';

import { EthelBadge } from '../EthelBadge';

/** An Ethel with no badge is drawn smaller, so that the earned ones stand out. */
const UNEARNED_SCALE = 0.75;

/** An Ethel as the map shows it: its badge, a tick when logged, or a triangle. */
export function EthelSymbol({ summit, status, size }: Pick<EthelEntry, 'summit' | 'status'> & { size: number }) {
  if (status === 'earned') {
    return (
      <View style={[styles.disc, styles.earned]}>
        <EthelBadge summit={summit} isEarned size={size} />
      </View>
    );
  }

  const diameter = size * UNEARNED_SCALE;

  return (
    <View style={[styles.disc, styles[status], { width: diameter, height: diameter }]}>
      {status === 'logged' ? (
        <Icon name="checkmark-sharp" size={diameter * 0.65} fixedColor={MAP_COLORS.casing} />
      ) : (
        <Icon name="triangle" size={diameter * 0.5} fixedColor={MAP_COLORS.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, boxShadow: MARKER_SHADOW },
  earned: { padding: 1, backgroundColor: MAP_COLORS.casing },
  logged: { borderWidth: 1.5, borderColor: MAP_COLORS.casing, backgroundColor: MAP_COLORS.route },
  unclimbed: { paddingBottom: 1, backgroundColor: MAP_COLORS.casing },
});
