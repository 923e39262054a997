import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  accent: '#6A2C91',
  accentSubtle: '#F1E8F7',
  onAccent: '#FFFFFF',
  background: '#F6F6F2',
  surface: '#FFFFFF',
  surfaceSecondary: '#F0F0EB',
  controlTrack: '#E8E8E2',
  controlThumb: '#FFFFFF',
  text: '#1A1D1A',
  textSecondary: '#626860',
  border: '#ECEDE8',
  sheetHandle: '#D3D5CE',
  danger: '#C62828',
  dangerSubtle: '#FDEEEC',
  warning: '#8A5300',
  warningSubtle: '#FDF2DC',
  success: '#17693A',
  successSubtle: '#E3F3E8',
  location: '#0A7AFF',
  scrim: 'rgba(12, 14, 12, 0.45)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  accent: '#C9A0E8',
  accentSubtle: '#33243F',
  onAccent: '#22102F',
  background: '#111311',
  surface: '#1C1F1C',
  surfaceSecondary: '#2A2E2A',
  controlTrack: '#2A2E2A',
  controlThumb: '#474C46',
  text: '#F2F3EF',
  textSecondary: '#A6ACA3',
  border: '#30342F',
  sheetHandle: '#4A4F49',
  danger: '#FF8A80',
  dangerSubtle: '#3D2220',
  warning: '#F2C066',
  warningSubtle: '#382D16',
  success: '#7BD69B',
  successSubtle: '#1B3325',
  location: '#0A7AFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** The map keeps its light colours in dark mode, so everything drawn on it has one palette. */
export const MAP_COLORS = {
  land: '#F1F5E6',
  route: LIGHT_COLORS.accent,
  routeWalked: '#B79BCB',
  casing: '#FFFFFF',
  labelPlate: 'rgba(255, 255, 255, 0.92)',
  danger: LIGHT_COLORS.danger,
  warning: LIGHT_COLORS.warning,
  success: LIGHT_COLORS.success,
  location: LIGHT_COLORS.location,
  parking: '#1D5FB8',
  text: LIGHT_COLORS.text,
  muted: LIGHT_COLORS.textSecondary,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  figure: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const SCREEN_MARGIN = SPACING.lg;

export const RADII = { tile: 12, field: 16, card: 20, banner: 24, sheet: 28, pill: 999 };

export const SIZES = { touchTarget: 44, mapButton: 52, primaryButton: 54 };

export const SHADOWS = {
  card: '0 1px 3px rgba(20, 24, 20, 0.06)',
  floating: '0 2px 10px rgba(20, 24, 20, 0.18)',
  sheet: '0 -2px 16px rgba(20, 24, 20, 0.14)',
};
