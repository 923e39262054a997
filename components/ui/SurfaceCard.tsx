import { View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface SurfaceCardProps extends ViewProps {
  /** 'rows' leaves the vertical padding to the InfoRows inside. */
  padding?: 'full' | 'rows' | 'none';
}

export function SurfaceCard({ padding = 'full', style, ...props }: SurfaceCardProps) {
  const styles = useStyles();

  return <View style={[styles.card, styles[padding], style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  full: { padding: SPACING.lg },
  rows: { paddingHorizontal: SPACING.lg },
  none: { overflow: 'hidden' },
}));
