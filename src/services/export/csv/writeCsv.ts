import type { LengthFormat } from '../../../types';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function quoteField(field: string): string {
  return /[",;\t\r\n]/.test(field) ? `"${field.replace(/"/g, '""')}"` : field;
}

/** Spreadsheets expect semicolons where the decimal separator is a comma. */
export function writeCsv(rows: string[][], { decimalSeparator }: LengthFormat): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const lines = rows.map(fields => `${fields.map(quoteField).join(delimiter)}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
