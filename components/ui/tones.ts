import type { Tone } from '@/src/theme/tokens';

// Tailwind finds classes by their whole names, so they cannot be assembled from the tone.

export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
  muted: 'bg-raised',
};

export const TEXT_CLASSES: Record<Tone, string> = {
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  muted: 'text-muted',
};
