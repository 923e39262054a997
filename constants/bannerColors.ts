import { MAP_COLORS } from './theme';

/** The guidance banner lies on the map, so it has one palette in both colour schemes. */
export const BANNER_COLORS = {
  foreground: MAP_COLORS.casing,
  tile: 'rgba(255, 255, 255, 0.18)',
  footer: 'rgba(0, 0, 0, 0.22)',
};

export const BANNER_TONE_COLORS = {
  route: MAP_COLORS.route,
  danger: MAP_COLORS.danger,
  warning: '#9C5700',
  success: MAP_COLORS.success,
  neutral: '#3B413A',
};

export type BannerTone = keyof typeof BANNER_TONE_COLORS;
