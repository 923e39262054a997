import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { joinDetails } from '@/domain/format/text';
import { formatDistance } from '@/domain/format/units';
import type { RightOfWay } from '@/domain/park/types';
import { getWalkedFraction } from '@/domain/progress/lineProgress';
import type { LineProgress } from '@/domain/progress/types';
import { formatPathProgress, isStarted } from '@/domain/progress/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUnits } from '@/hooks/useUnits';

interface PathCardProps {
  rightOfWay: RightOfWay;
  progress?: LineProgress;
  onClose: () => void;
}

export function PathCard({ rightOfWay, progress, onClose }: PathCardProps) {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const fraction = getWalkedFraction(progress, rightOfWay.lengthM);
  const firstWalkedAt = progress?.firstWalkedAt ?? null;
  const icon = firstWalkedAt ? 'checkmark-circle' : 'footsteps';
  const title = joinDetails(`Public ${rightOfWay.kind}`, formatDistance(rightOfWay.lengthM, units));
  const subtitle = formatPathProgress(fraction, firstWalkedAt);
  useAnnouncement(`${title}. ${subtitle}`);

  return (
    <SurfaceCard padding="rows" style={styles.card}>
      <InfoRow
        icon={isLargeText ? undefined : icon}
        tone={firstWalkedAt ? 'success' : 'accent'}
        title={title}
        subtitle={subtitle}
        trailing={
          <Touchable aria-label="Close" onPress={onClose} style={styles.closeButton}>
            <Icon name="close" size={22} color="textSecondary" />
          </Touchable>
        }
      />
      {!firstWalkedAt && isStarted(fraction) && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label="Share of this path walked" />
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, boxShadow: SHADOWS.floating },
  closeButton: { width: SIZES.touchTarget, aspectRatio: 1, alignItems: 'flex-end', justifyContent: 'center' },
  progress: { paddingBottom: SPACING.lg },
});
