import type { Rectangle } from '../../../types';
import { MM_PER_UNIT } from '../../../utils/length';
import { PAPER_SIZES, POINTS_PER_MILLIMETRE, type PaperName } from '../paperSizes';

/** A sheet of labels whose grid is centred on the page, with no gap between rows. */
export interface LabelSheet {
  productName: string;
  /** The size of one label as its packet gives it. */
  sizeText: string;
  paperName: PaperName;
  columnCount: number;
  rowCount: number;
  labelWidthMm: number;
  labelHeightMm: number;
  columnGapMm: number;
}

export const LABEL_SHEETS: LabelSheet[] = [
  {
    productName: 'Avery L7160',
    sizeText: '63.5 × 38.1 mm',
    paperName: 'A4',
    columnCount: 3,
    rowCount: 7,
    labelWidthMm: 63.5,
    labelHeightMm: 38.1,
    columnGapMm: 2.54,
  },
  {
    productName: 'Avery Zweckform 3475',
    sizeText: '70 × 36 mm',
    paperName: 'A4',
    columnCount: 3,
    rowCount: 8,
    labelWidthMm: 70,
    labelHeightMm: 36,
    columnGapMm: 0,
  },
  {
    productName: 'Avery L7163',
    sizeText: '99.1 × 38.1 mm',
    paperName: 'A4',
    columnCount: 2,
    rowCount: 7,
    labelWidthMm: 99.06,
    labelHeightMm: 38.1,
    columnGapMm: 2.54,
  },
  {
    productName: 'Avery 5160',
    sizeText: '2-5/8" × 1"',
    paperName: 'Letter',
    columnCount: 3,
    rowCount: 10,
    labelWidthMm: 2.625 * MM_PER_UNIT.in,
    labelHeightMm: MM_PER_UNIT.in,
    columnGapMm: 0.125 * MM_PER_UNIT.in,
  },
  {
    productName: 'Avery 5162',
    sizeText: '4" × 1-1/3"',
    paperName: 'Letter',
    columnCount: 2,
    rowCount: 7,
    labelWidthMm: 4 * MM_PER_UNIT.in,
    labelHeightMm: (4 / 3) * MM_PER_UNIT.in,
    columnGapMm: 0.1875 * MM_PER_UNIT.in,
  },
  {
    productName: 'Avery 5163',
    sizeText: '4" × 2"',
    paperName: 'Letter',
    columnCount: 2,
    rowCount: 5,
    labelWidthMm: 4 * MM_PER_UNIT.in,
    labelHeightMm: 2 * MM_PER_UNIT.in,
    columnGapMm: 0.1875 * MM_PER_UNIT.in,
  },
];

export function countLabelsPerPage(sheet: LabelSheet): number {
  return sheet.columnCount * sheet.rowCount;
}

/** The bounds in points of the label at `index` on its page, counted along the rows. */
export function getLabelBounds(sheet: LabelSheet, index: number): Rectangle {
  const page = PAPER_SIZES[sheet.paperName];
  const width = sheet.labelWidthMm * POINTS_PER_MILLIMETRE;
  const height = sheet.labelHeightMm * POINTS_PER_MILLIMETRE;
  const gap = sheet.columnGapMm * POINTS_PER_MILLIMETRE;
  const left = (page.width - sheet.columnCount * (width + gap) + gap) / 2;
  const top = (page.height - sheet.rowCount * height) / 2;
  return {
    x: left + (index % sheet.columnCount) * (width + gap),
    y: top + Math.floor(index / sheet.columnCount) * height,
    width,
    height,
  };
}
