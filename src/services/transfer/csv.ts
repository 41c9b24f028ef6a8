export type CsvValue = string | number | Date | null;

export type CsvColumn<Row> = readonly [header: string, getValue: (row: Row) => CsvValue];

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets evaluate text that starts with one of these signs, in their full-width forms too. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Spreadsheets turn text such as `20/10`, `1:30` or `007` into a date, a time or a number. */
const NUMERIC_PATTERN = /^[\d\s.,:/%-]+$/;

function formatText(text: string): string {
  const isConverted = FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text);
  return `"${isConverted ? "'" : ''}${text.replace(/"/g, '""')}"`;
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
