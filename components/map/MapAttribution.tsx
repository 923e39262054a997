import { StyleSheet, Text } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { FONTS, MAP_COLORS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useParkManifest } from '@/hooks/useParkManifest';

import { mapFooterStyles } from './mapFooterStyles';

const SHORT_ATTRIBUTION = 'OS data © Crown copyright · © OpenStreetMap, ODbL';

/** Extends the 17-point plate to a full touch target. */
const HIT_SLOP = { top: 21, bottom: 6 };

/** Its size is fixed like the map's own labels. About, which it opens, has the full texts at any size. */
export function MapAttribution() {
  const navigation = useAppNavigation();
  const { isSample } = useParkManifest();

  return (
    <Touchable
      role="link"
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('About')}
      style={mapFooterStyles.plate}
    >
      {isSample && (
        <Text allowFontScaling={false} style={[mapFooterStyles.text, styles.sampleWarning]}>
          Sample map. Not for navigation
        </Text>
      )}
      <Text allowFontScaling={false} style={mapFooterStyles.text}>
        {SHORT_ATTRIBUTION}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sampleWarning: { fontFamily: FONTS.bold, color: MAP_COLORS.warning },
});
