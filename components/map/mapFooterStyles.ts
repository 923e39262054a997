import { StyleSheet } from 'react-native';

import { FONTS, MAP_COLORS } from '@/constants/theme';

export const mapFooterStyles = StyleSheet.create({
  plate: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 7, backgroundColor: MAP_COLORS.labelPlate },
  text: { fontFamily: FONTS.medium, fontSize: 9.5, lineHeight: 13, color: MAP_COLORS.text },
});
