import { MISSING_VALUE } from '@/src/utils/format';

/** `6.52 km` for screen readers, or `no data` where `text` is `MISSING_VALUE`. */
export function formatSpokenValue(text: string, unit?: string): string {
  if (text === MISSING_VALUE) return 'no data';
  return unit ? `${text} ${unit}` : text;
}
