import type { ColorName } from '../theme';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorName; container: ColorName }> = {
  neutral: { content: 'textSecondary', container: 'surfaceVariant' },
  primary: { content: 'text', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
