import { sumBy } from '../../../utils/collections';
import type { Canvas } from './Canvas';
import { COLUMN_GAP, LINE_HEIGHT, measureTable, PANEL_GAP, ROW_PADDING } from './measureTable';
import type { MeasuredRow, MeasuredTable, Table } from './measureTable';
import type { PageFlow } from './PageFlow';
import { COLORS, TEXT } from './styles';

const HEADER_HEIGHT = 15;

/** The height that `table` takes on a single page. */
export function getTableHeight(table: MeasuredTable): number {
  return HEADER_HEIGHT + getBalancedHeight(table.rows, table.panelCount);
}

/** Adds `table` over as many pages as it needs, with whole rows and a header on every panel. */
export async function addMeasuredTable(flow: PageFlow, table: MeasuredTable): Promise<void> {
  let remainingRows = table.rows;
  while (remainingRows.length > 0) {
    await flow.task.yieldIfDue();
    flow.reserveHeight(HEADER_HEIGHT + remainingRows[0].height);
    const maxHeight = Math.min(
      flow.getFreeHeight() - HEADER_HEIGHT,
      getBalancedHeight(remainingRows, table.panelCount),
    );
    let bottom = flow.y;
    for (let panelIndex = 0; panelIndex < table.panelCount; panelIndex++) {
      // The first row always goes in, so that a rounding error cannot stall the loop.
      const rowCount = Math.max(
        countFittingRows(remainingRows, maxHeight),
        panelIndex === 0 ? 1 : 0,
      );
      if (rowCount === 0) break;
      const x = flow.frame.x + panelIndex * (table.panelWidth + PANEL_GAP);
      const rows = remainingRows.slice(0, rowCount);
      bottom = Math.max(bottom, drawPanel(flow.canvas, { ...table, rows }, x, flow.y));
      remainingRows = remainingRows.slice(rowCount);
    }
    flow.y = bottom;
  }
}

export async function addTable<Item>(flow: PageFlow, table: Table<Item>): Promise<void> {
  await addMeasuredTable(flow, await measureTable(flow, table));
}

/** The height at which all panels but the last hold at least an equal share of `rows`. */
function getBalancedHeight(rows: MeasuredRow[], panelCount: number): number {
  const totalHeight = sumBy(rows, row => row.height);
  const maxRowHeight = rows.reduce((max, row) => Math.max(max, row.height), 0);
  return (totalHeight + (panelCount - 1) * maxRowHeight) / panelCount + 0.01;
}

function countFittingRows(rows: MeasuredRow[], maxHeight: number): number {
  let height = 0;
  for (const [index, row] of rows.entries()) {
    height += row.height;
    if (height > maxHeight) return index;
  }
  return rows.length;
}

/** Returns the y of the panel's bottom edge. */
function drawPanel(canvas: Canvas, table: MeasuredTable, left: number, top: number): number {
  const titles = table.columns.map(({ title }) => [[{ text: title, style: TEXT.captionStrong }]]);
  drawCells(canvas, table, titles, left, top);
  let y = top + HEADER_HEIGHT;
  canvas.drawRule(left, y, table.panelWidth, COLORS.text, 0.75);
  for (const row of table.rows) {
    drawCells(canvas, table, row.cells, left, y + ROW_PADDING);
    y += row.height;
    canvas.drawRule(left, y, table.panelWidth, COLORS.rule);
  }
  return y;
}

function drawCells(
  canvas: Canvas,
  table: MeasuredTable,
  cells: MeasuredRow['cells'],
  left: number,
  top: number,
): void {
  let x = left;
  cells.forEach((cell, columnIndex) => {
    const width = table.columnWidths[columnIndex];
    const { align } = table.columns[columnIndex];
    if (typeof cell === 'function') {
      cell(canvas, x, top + LINE_HEIGHT / 2);
    } else {
      cell.forEach((line, lineIndex) => {
        const baseline = top + TEXT.body.size + lineIndex * LINE_HEIGHT;
        canvas.drawText(line, align === 'right' ? x + width : x, baseline, { align });
      });
    }
    x += width + COLUMN_GAP;
  });
}
