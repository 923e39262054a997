import type { Region } from '@/domain/park/types';
import type { BadgeRoute } from '@/domain/walks/types';

/** The colours of a badge's nine contour bands, from the lowest to the highest. */
export type ColorRamp = readonly string[];

export const REGION_RAMPS: Record<Region, ColorRamp> = {
  'Dark Peak': ['#2A1744', '#40215F', '#5B2A7E', '#7C3894', '#A24B9F', '#C667A4', '#E58EAC', '#F6BCBE', '#FFEBD9'],
  'White Peak': ['#0C352F', '#114B3C', '#196447', '#2A7F51', '#479B5A', '#72B565', '#A3CE76', '#D2E59B', '#FAF9DA'],
  'South West Peak': [
    '#43190D',
    '#652510',
    '#8A3714',
    '#B04F18',
    '#D06D21',
    '#E79033',
    '#F4B455',
    '#FAD68C',
    '#FFF3D3',
  ],
  'Eastern Moors': ['#102449', '#153665', '#194D84', '#20699F', '#3089B5', '#4FAAC6', '#7FC8D2', '#B5E3DE', '#EEFBF1'],
};

/** These stop at a middle tone, so that the pale route line stands out on every band. */
export const ROUTE_RAMPS: Record<BadgeRoute['kind'], ColorRamp> = {
  stage: ['#06262E', '#08333C', '#0B414A', '#0F5059', '#156168', '#1D7377', '#298686', '#3B9A94', '#55AFA3'],
  route: ['#2F0A1C', '#420E24', '#57122B', '#6E1832', '#862038', '#9E2B3E', '#B53B45', '#C9514E', '#DA6C5B'],
};

/** The band whose colour stands for a whole ramp, in each colour scheme. */
export const KEY_BAND_INDEXES = { light: 3, dark: 5 };

/** Of a badge's radius. */
export const RIM_WIDTH_FRACTION = 0.075;

export const RIM_COLORS = { highlight: '#FBEBB0', base: '#DDB253', shade: '#A97A26' };

export const ROUTE_LINE_COLOR = '#FFF3CF';

/** Text on the darkest band of any ramp. */
export const ON_BADGE_COLORS = { text: '#FFFFFF', textSecondary: 'rgba(255, 255, 255, 0.82)' };

export const BADGE_SHADOW = '0 6px 18px rgba(20, 12, 28, 0.28)';
export const MARKER_SHADOW = '0 1px 3px rgba(20, 12, 28, 0.45)';

export const SUMMIT_CIRCLE_FILL = 'rgba(106, 44, 145, 0.14)';

/** Gold, because a purple halo is lost under a walked path. */
export const SELECTED_PATH_HALO = '#F4C542';
