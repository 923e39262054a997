import type { ColorName } from '@/constants/theme';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS = {
  accent: { foreground: 'accent', background: 'accentSubtle' },
  neutral: { foreground: 'textSecondary', background: 'surfaceSecondary' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONE_COLORS;

export const BUTTON_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceSecondary' },
  subtle: TONE_COLORS.accent,
  destructive: TONE_COLORS.danger,
  inverse: { foreground: 'surface', background: 'text' },
} satisfies Record<string, ColorPair>;
