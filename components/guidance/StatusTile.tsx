import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { BANNER_COLORS } from '@/constants/bannerColors';
import type { GuidanceStatus } from '@/hooks/useGuidanceStatus';

import { TurnArrowIcon } from './TurnArrowIcon';

export function StatusTile({ status: { arrow, icon }, size }: { status: GuidanceStatus; size: number }) {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      {arrow && <TurnArrowIcon arrow={arrow} size={size * 0.64} color={BANNER_COLORS.foreground} />}
      {icon && <Icon name={icon} size={size * 0.54} fixedColor={BANNER_COLORS.foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: BANNER_COLORS.tile },
});
