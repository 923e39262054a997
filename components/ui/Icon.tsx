import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces color where the background is the same in both schemes, as on the map. */
  fixedColor?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', fixedColor }: IconProps) {
  const colors = useColors();

  return <Ionicons name={name} size={size} color={fixedColor ?? colors[color]} aria-hidden />;
}
