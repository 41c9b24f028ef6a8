import { formatNumber } from '@/src/utils/format';

/** `Power, 240 watts`, or `Power, no reading`. */
export function describeReading(name: string, value: number | null, unit: string): string {
  return `${name}, ${value === null ? 'no reading' : `${formatNumber(value)} ${unit}`}`;
}

/** Joins the parts that are present, with a pause between each two. */
export function joinSpokenParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
