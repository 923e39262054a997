import type { ColorName } from '@/constants/theme';

export const TONE_COLORS = {
  accent: { foreground: 'accent', background: 'accentSubtle' },
  neutral: { foreground: 'textSecondary', background: 'surfaceSecondary' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
