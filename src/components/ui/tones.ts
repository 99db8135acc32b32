import type { ColorToken } from '@/theme/palettes';

/** A tinted background and the text colour that is legible on it. */
export const TONES = {
  neutral: { background: 'bg-secondary', color: 'muted' },
  primary: { background: 'bg-primary-tint', color: 'primary' },
  success: { background: 'bg-success-tint', color: 'success' },
  warning: { background: 'bg-winner-tint', color: 'winner' },
  error: { background: 'bg-primary-tint', color: 'destructive' },
} satisfies Record<string, { background: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
