import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { RADII, SHADOWS } from '@/constants/theme';
import { formatList } from '@/domain/format/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import type { UnreadableRecord } from '@/store/records/recordStorage';

const UNREADABLE_MESSAGES: Record<UnreadableRecord['errorCode'], string> = {
  corrupt:
    'The data has been kept aside on this phone, and nothing else is affected. You can restore a backup in Settings.',
  newerFormat:
    'A newer version of Gritstone saved this data, and it has been kept. Update the app before changing anything.',
  readFailed: 'Nothing has been lost. Quit Gritstone and open it again before changing anything.',
};

export function StorageNotice() {
  const { hasFailedWrites, unreadableRecords, dismissUnreadableRecords } = useAppStore(
    'storageStatus',
    (state) => state,
  );

  if (unreadableRecords.length > 0) {
    return <DismissibleNotice {...describeUnreadableRecords(unreadableRecords)} onDismiss={dismissUnreadableRecords} />;
  }

  return hasFailedWrites ? <FailedWriteNotice /> : null;
}

/** Once dismissed, it appears again only after writes have recovered and then failed anew. */
function FailedWriteNotice() {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  return (
    <DismissibleNotice
      title="Couldn’t save your latest changes"
      message="Your phone may be out of space. Free some up and leave Gritstone open: it will keep trying."
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

function DismissibleNotice({ title, message, onDismiss }: { title: string; message: string; onDismiss: () => void }) {
  useAnnouncement(title);

  return (
    <View role="alert" style={styles.shadow}>
      <NoticeCard
        icon="warning"
        tone="danger"
        title={title}
        message={message}
        action={{ label: 'OK', onPress: onDismiss }}
      />
    </View>
  );
}

function describeUnreadableRecords(records: UnreadableRecord[]) {
  const labels = [...new Set(records.map((record) => record.label))];
  // A value that may yet be read has the more urgent advice.
  const { errorCode } = records.find((record) => record.errorCode !== 'corrupt') ?? records[0];

  return { title: `Couldn’t read ${formatList(labels)}`, message: UNREADABLE_MESSAGES[errorCode] };
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADII.card, boxShadow: SHADOWS.floating },
});
