import { z } from 'zod';

import { isWithinLimit, type Limit } from './limits';

export type NumberFormat = 'integer' | 'duration' | 'percent';

/** The rules of one typed number, shared by its schema, its stepper buttons and its keypad. */
export interface NumberField {
  format: NumberFormat;
  limit: Limit;
  defaultValue: number;
  /** Shown for an empty field and for a value outside `limit`. */
  rangeMessage: string;
  /** The distance between the stepper's stops at `value`. 1 when omitted. */
  getStepSize?: (value: number) => number;
}

export interface FormResult<Values, Data> {
  /** Null when there is an error. */
  data: Data | null;
  /** The first message of each invalid field, in the order of the schema's keys. */
  errors: Partial<Record<keyof Values, string>>;
}

const FULL_WIDTH_OFFSET = 0xfee0;
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g;
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';
/** Zero-width characters and direction marks, which pasted text can carry. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '').trim();
}

function convertToAscii(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(FULL_WIDTH_CHARACTERS, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}

type ParsedNumber = { value: number } | { error: string };

// The parsers accept a minus sign, so that a negative number is reported as out of range.

function parseInteger(text: string): ParsedNumber {
  return /^(\d+|-0*[1-9]\d*)$/.test(text)
    ? { value: Number(text) }
    : { error: 'Use a whole number, in digits only' };
}

function parseDuration(text: string): ParsedNumber {
  const [, minutes, seconds] = /^(\d+)\s*:\s*(\d+)$/.exec(text) ?? [];
  if (minutes === undefined || seconds === undefined) {
    const parsedSeconds = parseInteger(text);
    return 'value' in parsedSeconds
      ? parsedSeconds
      : { error: 'Use seconds (90) or minutes and seconds (1:30)' };
  }
  return /^[0-5]\d$/.test(seconds)
    ? { value: Number(minutes) * 60 + Number(seconds) }
    : { error: 'Use 00 to 59 after the colon' };
}

function parsePercent(text: string): ParsedNumber {
  const [, decimal] = /^(-?\d+(?:[.,]\d+)?)\s*%?$/.exec(text) ?? [];
  return decimal === undefined
    ? { error: 'Use a number, like 70 or 72.5' }
    : { value: Number(decimal.replace(',', '.')) };
}

const PARSERS = { integer: parseInteger, duration: parseDuration, percent: parsePercent };

/** Reads the number without checking `field.limit`. */
function parseNumber(field: NumberField, text: string): ParsedNumber {
  const asciiText = convertToAscii(text);
  return asciiText === '' ? { error: field.rangeMessage } : PARSERS[field.format](asciiText);
}

/** The value of `text`, or null when it is malformed or outside `field.limit`. */
export function getFieldValue(field: NumberField, text: string): number | null {
  const parsed = parseNumber(field, text);
  return 'value' in parsed && isWithinLimit(parsed.value, field.limit) ? parsed.value : null;
}

/** Text that parses back to `value`. An hour is `60:00`. */
export function formatFieldValue({ format }: NumberField, value: number): string {
  return format === 'duration'
    ? `${Math.floor(value / 60)}:${String(value % 60).padStart(2, '0')}`
    : String(value);
}

/** The stepper's next stop from `text`, inside the limit. Malformed text steps to the default. */
export function stepFieldValue(field: NumberField, text: string, direction: 1 | -1): number {
  const parsed = parseNumber(field, text);
  if ('error' in parsed) return field.defaultValue;

  // Downward, the size is that of the range below the value, so that both directions use the same stops.
  const stepSize = field.getStepSize?.(direction === 1 ? parsed.value : parsed.value - 1) ?? 1;
  const stopIndex =
    direction === 1 ? Math.floor(parsed.value / stepSize) + 1 : Math.ceil(parsed.value / stepSize) - 1;
  return Math.min(field.limit.max, Math.max(field.limit.min, stopIndex * stepSize));
}

export function buildNumberSchema(field: NumberField) {
  return z.string().transform((text, context) => {
    const parsed = parseNumber(field, text);
    if ('value' in parsed && isWithinLimit(parsed.value, field.limit)) return parsed.value;
    context.addIssue('error' in parsed ? parsed.error : field.rangeMessage);
    return z.NEVER;
  });
}

export function parseForm<Values, Data>(schema: z.ZodType<Data>, values: Values): FormResult<Values, Data> {
  const result = schema.safeParse(values);
  const errors: FormResult<Values, Data>['errors'] = {};
  for (const { path, message } of result.error?.issues ?? []) errors[path[0] as keyof Values] ??= message;
  return { data: result.data ?? null, errors };
}
