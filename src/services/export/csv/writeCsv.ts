import type { LengthFormat } from '../../../types';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Quotes every possible delimiter, in case a spreadsheet splits on another one than ours. */
function quoteField(field: string, delimiter: string): string {
  const isDecimal = delimiter === ';' && /^\d+,\d+$/.test(field);
  return !isDecimal && /[",;\t\r\n]/.test(field) ? `"${field.replace(/"/g, '""')}"` : field;
}

/** Spreadsheets expect semicolons where the decimal separator is a comma. */
export function writeCsvLines(rows: string[][], { decimalSeparator }: LengthFormat): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const lines = rows.map(
    fields => `${fields.map(field => quoteField(field, delimiter)).join(delimiter)}\r\n`,
  );
  return lines.join('');
}

export function writeCsv(rows: string[][], format: LengthFormat): string {
  return BYTE_ORDER_MARK + writeCsvLines(rows, format);
}
