import type { Part } from '../../types';
import { formatPartLabel } from '../text';
import { estimateTextWidth } from './textMetrics';
import type { DiagramPart } from './types';

/** Lengths in characters to which a name is shortened, when it does not fit whole. */
const SHORT_NAME_LENGTHS = [28, 18, 12, 8, 5];

export interface TextRun {
  text: string;
  isBold: boolean;
  widthEm: number;
}

/** One wording of a label. */
export interface LabelVariant {
  tier: DiagramPart['labelTier'];
  /** The ways to break the wording into lines of runs, best first. */
  arrangements: TextRun[][][];
}

/** Most informative first. */
export function listPartLabelVariants(
  part: Pick<Part, 'partNumber' | 'name'>,
  size: string,
): LabelVariant[] {
  const titles = listNames(part.name).map(name => formatPartLabel({ ...part, name }));
  return [
    ...titles.map(title => createTitledSize(title, size)),
    ...titles.map(title => createSingleRun('name', createRun(title, true))),
    createSingleRun('number', createRun(`#${part.partNumber}`, true)),
    createSingleRun('number', createRun(String(part.partNumber), true)),
  ];
}

export function listOffcutLabelVariants(size: string): LabelVariant[] {
  return [createTitledSize('Offcut', size), createSingleRun('size', createRun(size, false))];
}

function listNames(name: string): string[] {
  const characters = [...name];
  const shortNames = SHORT_NAME_LENGTHS.filter(length => length + 1 < characters.length).map(
    length => `${characters.slice(0, length).join('').trimEnd()}…`,
  );
  return [name, ...shortNames];
}

function createTitledSize(title: string, size: string): LabelVariant {
  const titleRun = createRun(title, true);
  const sizeRun = createRun(size, false);
  return { tier: 'size', arrangements: [[[titleRun], [sizeRun]], [[titleRun, sizeRun]]] };
}

function createSingleRun(tier: LabelVariant['tier'], run: TextRun): LabelVariant {
  return { tier, arrangements: [[[run]]] };
}

function createRun(text: string, isBold: boolean): TextRun {
  return { text, isBold, widthEm: estimateTextWidth(text, 1) };
}
