import { sumBy } from '../../../utils/collections';
import type { Canvas } from './Canvas';
import type { PageFlow } from './PageFlow';
import { getLineHeight, TEXT, type Span } from './styles';
import { measureLine, measureSpan, wrapSpans } from './textLayout';

export interface Column {
  title: string;
  /** Points, or the width of the widest cell. Columns without one share the rest equally. */
  width?: number | 'content';
  align?: 'right';
}

/** Draws a one-line cell, given its left edge and vertical centre. */
export type CellDrawer = (canvas: Canvas, x: number, centreY: number) => void;
export type Cell = string | Span[] | CellDrawer;

export interface Table<Item> {
  columns: Column[];
  items: Item[];
  getCells(item: Item): Cell[];
  /** The number of side-by-side panels. Rows fill one panel, then the next. */
  panelCount?: number;
}

export interface MeasuredRow {
  height: number;
  cells: (Span[][] | CellDrawer)[];
}

export interface MeasuredTable {
  columns: Column[];
  columnWidths: number[];
  panelCount: number;
  panelWidth: number;
  rows: MeasuredRow[];
}

export const LINE_HEIGHT = getLineHeight(TEXT.body);
export const ROW_PADDING = 2;
export const COLUMN_GAP = 8;
export const PANEL_GAP = 16;

type StyledCell = Span[] | CellDrawer;

/** Fixes the widths of the columns and wraps the text of every cell. */
export async function measureTable<Item>(
  flow: PageFlow,
  table: Table<Item>,
): Promise<MeasuredTable> {
  const { columns, panelCount = 1 } = table;
  const panelWidth = (flow.frame.width - PANEL_GAP * (panelCount - 1)) / panelCount;
  const cellRows = await flow.task.mapItems(table.items, item =>
    table.getCells(item).map(styleCell),
  );

  const fixedWidths = columns.map((column, index) =>
    column.width === 'content'
      ? measureContent(
          flow,
          column,
          cellRows.map(cells => cells[index]),
        )
      : column.width,
  );
  const freeWidth =
    panelWidth - sumBy(fixedWidths, width => width ?? 0) - COLUMN_GAP * (columns.length - 1);
  const flexibleCount = fixedWidths.filter(width => width === undefined).length;
  const columnWidths = fixedWidths.map(width => width ?? freeWidth / flexibleCount);

  const rows = await flow.task.mapItems(cellRows, cellRow => {
    const cells = cellRow.map((cell, index) =>
      typeof cell === 'function' ? cell : wrapSpans(flow.typefaces, cell, columnWidths[index]),
    );
    const lineCount = Math.max(
      ...cells.map(cell => (typeof cell === 'function' ? 1 : cell.length)),
    );
    return { height: lineCount * LINE_HEIGHT + 2 * ROW_PADDING, cells };
  });
  return { columns, columnWidths, panelCount, panelWidth, rows };
}

function styleCell(cell: Cell): StyledCell {
  return typeof cell === 'string' ? [{ text: cell, style: TEXT.body }] : cell;
}

function measureContent(
  { typefaces }: PageFlow,
  { title, align }: Column,
  cells: StyledCell[],
): number {
  const width = cells.reduce(
    (max, cell) => (typeof cell === 'function' ? max : Math.max(max, measureLine(typefaces, cell))),
    measureSpan(typefaces, { text: title, style: TEXT.captionStrong }),
  );
  return align === 'right' ? width : width + COLUMN_GAP / 2;
}
