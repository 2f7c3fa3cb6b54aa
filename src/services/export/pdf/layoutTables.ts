import { buildCutSteps, describeCutStep, type CutStep } from '../../../utils/cutSteps';
import { getStockNoun } from '../../../utils/jobs';
import { formatSizeValue } from '../../../utils/length';
import type { ReportLayout, ReportPart } from '../../../utils/report';
import { formatInteger } from '../../../utils/text';
import { countLayoutParts, type ExportSource } from '../wording';
import type { Table } from './measureTable';
import { createPartNumberTag, PART_NUMBER_TAG_WIDTH } from './partNumberTag';
import { TEXT } from './styles';
import { createTickBoxes, getTickBoxesWidth } from './tickBoxes';

/** A layout with up to this many copies has a tick box for each. */
const MAX_TICK_BOX_COUNT = 4;

export function createKeyTable(
  layout: ReportLayout,
  { report, format }: ExportSource,
): Table<{ part: ReportPart; count: number }> {
  const quantityTitle = layout.layout.repeatCount > 1 ? `Per ${getStockNoun(layout.stock)}` : 'Qty';
  return {
    panelCount: 2,
    columns: [
      { title: 'Key', width: PART_NUMBER_TAG_WIDTH },
      { title: '' },
      { title: 'Saw size', width: 'content' },
      { title: quantityTitle, width: 'content', align: 'right' },
    ],
    items: countLayoutParts(layout, report),
    getCells: ({ part, count }) => [
      createPartNumberTag(part.partNumber),
      part.name,
      [{ text: formatSizeValue(part.sawLengthMm, part.sawWidthMm, format), style: TEXT.strong }],
      formatInteger(count),
    ],
  };
}

/** A compact table has two panels, and the outcome of each cut in the cell of its instruction. */
export function createCutTable(
  layout: ReportLayout,
  { report, format }: ExportSource,
  density: 'compact' | 'spacious',
): Table<CutStep> {
  const { repeatCount } = layout.layout;
  const boxCount = repeatCount <= MAX_TICK_BOX_COUNT ? repeatCount : 1;
  const tickBoxes = createTickBoxes(boxCount);
  const isCompact = density === 'compact';
  return {
    panelCount: isCompact ? 2 : 1,
    columns: [
      { title: '', width: getTickBoxesWidth(boxCount) },
      { title: '', width: 'content', align: 'right' },
      ...(isCompact ? [{ title: 'Cuts' }] : [{ title: 'Cuts', width: 200 }, { title: 'Gives' }]),
    ],
    items: buildCutSteps(layout),
    getCells(step) {
      const { action, size, object, summary } = describeCutStep(step, report.partsById, format);
      const stepNumber = [{ text: `${step.stepNumber}.`, style: TEXT.strong }];
      const instruction = [
        { text: `${action} `, style: TEXT.body },
        { text: size, style: TEXT.strong },
        { text: object && ` ${object}`, style: TEXT.body },
      ];
      return isCompact
        ? [tickBoxes, stepNumber, [...instruction, { text: `  → ${summary}`, style: TEXT.caption }]]
        : [tickBoxes, stepNumber, instruction, [{ text: summary, style: TEXT.secondary }]];
    },
  };
}
