import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BANNER_COLORS, BANNER_TONE_COLORS } from '@/constants/bannerColors';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import type { GuidanceStatus } from '@/hooks/useGuidanceStatus';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useReverseWalk } from '@/hooks/useReverseWalk';

import { BannerText } from './BannerText';
import { BearingArrow } from './BearingArrow';

/** The strip under the banner's message: what to do about it, or one more line of information. */
export function BannerFooter({ status: { kind, jumpNotice } }: { status: GuidanceStatus }) {
  const { linkOpener } = useServices();
  const requestPermission = useAppStore('position', (state) => state.requestPermission);
  const { isReversing, reverseWalk } = useReverseWalk();
  const endWalk = useAppStore('session', (state) => state.endWalk);
  const hasArrived = useActiveWalk(({ guidance }) => guidance.match?.hasArrived);

  const endButton = <FooterButton icon="checkmark-circle" label="End and save walk" onPress={endWalk} />;

  switch (kind) {
    case 'turn':
      return jumpNotice === null ? null : <JumpNotice text={jumpNotice} />;
    case 'offRoute':
    case 'notJoined':
      // A walker who leaves the route from its finish has most likely forgotten to end the walk.
      return hasArrived ? endButton : <WayBackPointer />;
    case 'wrongWay':
    case 'joinedAtFinish':
      return (
        <FooterButton icon="swap-horizontal" label="Walk it in reverse" isBusy={isReversing} onPress={reverseWalk} />
      );
    case 'arrived':
      return endButton;
    case 'undetermined':
      return <FooterButton icon="navigate" label="Allow location" onPress={requestPermission} />;
    case 'denied':
    case 'imprecise':
    case 'trackingFailed':
      return <FooterButton icon="settings" label="Open Settings" onPress={() => linkOpener.openSystemSettings()} />;
    default:
      return null;
  }
}

interface FooterButtonProps {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function FooterButton({ icon, label, isBusy, onPress }: FooterButtonProps) {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={onPress} style={styles.footer}>
      {isBusy ? (
        <ActivityIndicator color={BANNER_COLORS.foreground} />
      ) : (
        <Icon name={icon} fixedColor={BANNER_COLORS.foreground} />
      )}
      <BannerText variant="cardTitle">{label}</BannerText>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} fixedColor={BANNER_COLORS.foreground} />
      </View>
    </Touchable>
  );
}

function JumpNotice({ text }: { text: string }) {
  return (
    <View style={[styles.footer, styles.warningFooter]}>
      <Icon name="alert-circle" fixedColor={BANNER_COLORS.foreground} />
      <BannerText variant="bodyStrong">{text}</BannerText>
    </View>
  );
}

/** Points at the route on the ground, for a walker in fog who cannot tell where north-west is. */
function WayBackPointer() {
  const isLargeText = useIsLargeText();
  const hasHeading = useAppStore('compass', (state) => state.headingDeg !== null);
  const bearingDeg = useActiveWalk(({ instruction }) =>
    'wayBack' in instruction && !instruction.isSignalWeak ? Math.round(instruction.wayBack.bearingDeg) : null,
  );
  if (!hasHeading || bearingDeg === null) return null;

  return (
    <View style={styles.footer}>
      <BearingArrow bearingDeg={bearingDeg} size={36} fixedColor={BANNER_COLORS.foreground} />
      <BannerText variant="bodyStrong">
        {isLargeText ? 'This way, if safe' : 'This way, if the ground is safe'}
      </BannerText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomLeftRadius: RADII.banner,
    borderBottomRightRadius: RADII.banner,
    backgroundColor: BANNER_COLORS.footer,
  },
  warningFooter: { backgroundColor: BANNER_TONE_COLORS.warning },
  chevron: { marginLeft: 'auto' },
});
