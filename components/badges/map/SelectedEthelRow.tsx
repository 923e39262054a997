import type { EthelEntry } from '@/domain/badges/types';
import { joinDetails } from '@/domain/format/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { BadgeRow, ROW_BADGE_SIZE } from '../BadgeRow';
import { EthelStatusTag } from '../ethel/EthelStatusTag';
import { EthelBadge } from '../EthelBadge';

export function SelectedEthelRow({ entry }: { entry: EthelEntry }) {
  const { summit, status } = entry;
  const navigation = useAppNavigation();
  useAnnouncement(`${summit.name} selected. Its link is below the map.`);

  return (
    <BadgeRow
      badge={<EthelBadge summit={summit} isEarned={status === 'earned'} size={ROW_BADGE_SIZE} />}
      title={summit.name}
      subtitle={joinDetails(summit.region, summit.access === 'reportedPrivate' && 'Reported private')}
      tag={<EthelStatusTag entry={entry} />}
      onPress={() => navigation.navigate('Ethel', { summitId: summit.id })}
    />
  );
}
