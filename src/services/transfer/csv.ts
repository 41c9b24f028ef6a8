export type CsvValue = string | number | Date | null;

export type CsvColumn<Row> = readonly [header: string, getValue: (row: Row) => CsvValue];

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A zero-width space. It keeps a field as text like a leading apostrophe, which Excel and LibreOffice display. */
const TEXT_MARKER = '\u200B';

/** Spreadsheets evaluate text that starts with one of these signs, in their full-width forms too. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Spreadsheets convert `TRUE` and `#N/A` to a boolean and an error. */
const CONSTANT_PATTERN = /^\s*(?:(?:true|false)\s*$|#)/i;

/** The only letters in what a spreadsheet reads as a date, a time or a number: `May 4`, `10 am`, `1e5`. */
const NUMERIC_WORD_PATTERN = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|e/gi;

function isNumericText(text: string): boolean {
  return /\p{Nd}/u.test(text) && !/\p{L}/u.test(text.replace(NUMERIC_WORD_PATTERN, ''));
}

function formatText(text: string): string {
  const isConverted = FORMULA_PATTERN.test(text) || CONSTANT_PATTERN.test(text) || isNumericText(text);
  return `"${isConverted ? TEXT_MARKER : ''}${text.replace(/"/g, '""')}"`;
}

function formatValue(value: CsvValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return formatText(value);
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  // Spreadsheets recognize this form of ISO 8601 as a date, and not the one with "T" and "Z".
  return value.toISOString().slice(0, 19).replace('T', ' ');
}

/** RFC 4180 text. Numbers have at most two decimals, dates are in UTC, and null is an empty field. */
export function formatCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  const lines = [
    columns.map(([header]) => formatText(header)),
    ...rows.map((row) => columns.map(([, getValue]) => formatValue(getValue(row)))),
  ];
  return BYTE_ORDER_MARK + lines.map((fields) => `${fields.join(',')}\r\n`).join('');
}
