import type { Parsed } from '../../../types';
import { acceptValue } from '../../../utils/parsed';
import { isBlankOrAbsent } from '../cells/cellWords';
import { LINEAR_WIDTH, readDimension, readSize, type SizeWithThickness } from '../cells/sizeCells';
import type { ColumnField, ImportedSize, Row } from '../types';
import { getCell, getNotation, type RowFormat } from './rowFormat';

const ZERO = /^0(?:[.,]0+)?(?: ?mm)?$/;

function readField(row: Row, field: ColumnField, label: string, format: RowFormat): Parsed<number> {
  return readDimension(getCell(row, field, format), label, getNotation(row, field, format));
}

function readSides(row: Row, format: RowFormat): Parsed<SizeWithThickness> {
  if (format.lengthField === 'size') {
    const notation = getNotation(row, 'size', format);
    return readSize(getCell(row, 'size', format), notation, format.isWidthFirst);
  }
  const length = readField(row, format.lengthField, 'length', format);
  if (!length.isValid) {
    return length;
  }
  const widthCell = getCell(row, format.widthField, format);
  const width =
    isBlankOrAbsent(widthCell) || widthCell === LINEAR_WIDTH
      ? acceptValue(null)
      : readField(row, format.widthField, 'width', format);
  return width.isValid
    ? acceptValue({ lengthMm: length.value, widthMm: width.value, thicknessMm: null })
    : width;
}

export function readRowSize(row: Row, format: RowFormat): Parsed<SizeWithThickness> {
  const sides = readSides(row, format);
  const thicknessCell = getCell(row, 'thickness', format);
  if (!sides.isValid || isBlankOrAbsent(thicknessCell) || ZERO.test(thicknessCell)) {
    return sides;
  }
  const thickness = readField(row, 'thickness', 'thickness', format);
  return thickness.isValid
    ? acceptValue({ ...sides.value, thicknessMm: thickness.value })
    : thickness;
}

/** Returns the saw size that stands beside the finished size, if the row has a readable one. */
export function readStatedSawSize(row: Row, format: RowFormat): ImportedSize | null {
  if (format.hasSawSizes || format.columns.sawLength === undefined) {
    return null;
  }
  const length = readField(row, 'sawLength', 'length', format);
  const width = readField(row, 'sawWidth', 'width', format);
  return length.isValid
    ? { lengthMm: length.value, widthMm: width.isValid ? width.value : null }
    : null;
}
