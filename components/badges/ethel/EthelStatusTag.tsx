import type { IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/components/ui/tone';
import { formatEthelStatus } from '@/domain/badges/ethelWording';
import type { EthelEntry, EthelStatus } from '@/domain/badges/types';

const STATUS_STYLES: Record<EthelStatus, { icon: IconName; tone: Tone }> = {
  earned: { icon: 'checkmark-circle', tone: 'success' },
  logged: { icon: 'create', tone: 'accent' },
  unclimbed: { icon: 'triangle-outline', tone: 'neutral' },
};

export function EthelStatusTag({ entry }: { entry: EthelEntry }) {
  return <Tag label={formatEthelStatus(entry)} {...STATUS_STYLES[entry.status]} />;
}
