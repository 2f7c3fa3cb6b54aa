import type { Parsed } from '../../../types';
import { acceptValue, rejectValue } from '../../../utils/parsed';
import { parseName } from '../../../utils/validation';
import { isBlankOrAbsent } from '../cells/cellWords';
import { unguardText } from '../cells/textGuard';
import type { Row } from '../types';
import type { ReadContext } from './readContext';
import { getCell } from './rowFormat';

const DITTO_MARK = /^(?:ditto|as above|dito|idem|〃|"|''|-"-)$/i;
const SECTION_IN_NAME = /\d[\d.,/]*(?: ?[x×] ?\d[\d.,/]*)+/i;

function readMaterialCell(row: Row, context: ReadContext): string {
  const cell = getCell(row, 'material', context.format);
  if (context.previousMaterial === '' || !DITTO_MARK.test(cell)) {
    context.previousMaterial = cell;
  }
  return context.previousMaterial || (context.headingMaterial ?? '');
}

/** The cut list of a welded frame states the section only in each description. */
function readSection(row: Row, { format }: ReadContext): string {
  const hasMaterialColumn = (format.columns.material ?? format.columns.section) !== undefined;
  return hasMaterialColumn
    ? getCell(row, 'section', format)
    : (SECTION_IN_NAME.exec(getCell(row, 'name', format))?.[0] ?? '');
}

/** Variant and section are part of the name: grey MFC is not white MFC, nor 2x4 pine 2x6 pine. */
export function readMaterialName(
  row: Row,
  isLinear: boolean,
  context: ReadContext,
): Parsed<string | null> {
  const cells = [
    readMaterialCell(row, context),
    getCell(row, 'variant', context.format),
    isLinear ? readSection(row, context) : '',
  ];
  const name = parseName(unguardText(cells.filter(cell => !isBlankOrAbsent(cell)).join(' ')));
  return name.isValid
    ? acceptValue(name.value || null)
    : rejectValue(`material ${name.problem.toLowerCase()}`);
}
