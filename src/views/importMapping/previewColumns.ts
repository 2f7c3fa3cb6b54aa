import { countColumns, findColumnField, type ColumnIndexes, type Row } from '../../services/import';
import { COLUMN_CHOICES, type ColumnChoice } from './labels';

export interface PreviewColumn {
  index: number;
  choice: ColumnChoice;
  /** The file's own header, or null without a header row. */
  header: string | null;
  /** In points at the default text size. */
  width: number;
}

const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 18;
const DROPDOWN_PADDING = 34;
const MAX_COLUMN_WIDTH = 170;

function measureColumn(label: string, cells: string[]): number {
  const cellWidth = Math.max(0, ...cells.map(cell => cell.length)) * CHARACTER_WIDTH + CELL_PADDING;
  const labelWidth = label.length * CHARACTER_WIDTH + DROPDOWN_PADDING;
  return Math.ceil(Math.max(labelWidth, Math.min(cellWidth, MAX_COLUMN_WIDTH)));
}

function isLeadingColumn(columns: ColumnIndexes, index: number): boolean {
  const field = findColumnField(columns, index);
  return field === 'sawLength' || field === 'sawWidth'
    ? columns.length === undefined
    : field !== null;
}

/**
 * The columns of `proposedColumns` come first, so that a wide export shows its sizes without
 * scrolling. The order does not change when the user remaps a column.
 */
export function listPreviewColumns(
  header: Row | null,
  rows: Row[],
  columns: ColumnIndexes,
  proposedColumns: ColumnIndexes,
): PreviewColumn[] {
  const columnCount = countColumns(header ? [header, ...rows] : rows);
  const indexes = Array.from({ length: columnCount }, (_, index) => index);
  const isSecondary = (index: number) => !isLeadingColumn(proposedColumns, index);
  return [...indexes.filter(index => !isSecondary(index)), ...indexes.filter(isSecondary)].map(
    index => {
      const choice = findColumnField(columns, index) ?? 'skip';
      const cells = rows.map(row => row.cells[index] ?? '');
      return {
        index,
        choice,
        header: header && (header.cells[index] ?? ''),
        width: measureColumn(COLUMN_CHOICES[choice].label, cells),
      };
    },
  );
}
