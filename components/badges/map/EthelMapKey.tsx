import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { countEthels, ETHEL_STATUSES } from '@/domain/badges/ethelEntries';
import { STATUS_LABELS } from '@/domain/badges/ethelWording';
import type { EthelEntry } from '@/domain/badges/types';

import { EthelSymbol } from './EthelSymbol';
import { CountHeadline } from '../collection/CountHeadline';

export function EthelMapKey({ entries }: { entries: EthelEntry[] }) {
  const counts = countEthels(entries);
  const examples = ETHEL_STATUSES.flatMap((status) => entries.find((entry) => entry.status === status) ?? []);

  return (
    <View style={styles.key}>
      <CountHeadline count={counts.earned} totalCount={counts.total} noun="Ethels" />
      <View style={styles.items}>
        {examples.map(({ summit, status }) => (
          <View key={status} style={styles.item}>
            <EthelSymbol summit={summit} status={status} size={24} />
            <AppText variant="caption" color="textSecondary">
              {STATUS_LABELS[status]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { gap: SPACING.sm },
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
