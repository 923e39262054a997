import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, MAP_COLORS, RADII, SHADOWS, SIZES } from '@/constants/theme';
import type { Coordinate } from '@/domain/geo/types';

import { MapMarker } from './mapElements';

interface MapPinProps {
  point: Coordinate;
  /** The accessible name. */
  label: string;
  icon?: IconName;
  /** A count, shown in place of the icon. Its size is fixed, so label must include it. */
  text?: string;
  color?: string;
  sizePt?: number;
  hasHalo?: boolean;
  onPress?: () => void;
  /** Drawn over the disc. */
  children?: ReactNode;
}

/** A coloured disc with a white rim, centred on a coordinate. */
export function MapPin({
  point,
  label,
  icon,
  text,
  color = MAP_COLORS.route,
  sizePt = 36,
  hasHalo,
  onPress,
  children,
}: MapPinProps) {
  const disc = (
    <View style={[styles.disc, { width: sizePt, height: sizePt, backgroundColor: color }]}>
      {icon && <Icon name={icon} size={sizePt * 0.48} fixedColor={MAP_COLORS.casing} />}
      {text !== undefined && (
        <Text allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );

  return (
    <MapMarker point={point} isInert={!onPress}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
          {hasHalo && <View style={[styles.halo, { backgroundColor: color }]} />}
          {disc}
          {children}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.touchTarget}>
          {disc}
          {children}
        </View>
      )}
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', inset: -3, borderRadius: RADII.pill, opacity: 0.25 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: MAP_COLORS.casing,
    boxShadow: SHADOWS.floating,
  },
  text: { fontFamily: FONTS.bold, fontSize: 14, color: MAP_COLORS.casing },
});
