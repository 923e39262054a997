import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

/** The scale at which the app's text is drawn. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
