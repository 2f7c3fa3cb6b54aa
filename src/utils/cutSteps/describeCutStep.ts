import type { LengthFormat, Part, Rectangle } from '../../types';
import { formatLength, formatSizeValue } from '../length';
import { capitalize, formatPartLabel } from '../text';
import type { CutOutcome, CutStep, CutStepText } from './types';

type PartsById = Record<string, Pick<Part, 'partNumber' | 'name'>>;

/** The wording of a step on screen and in every export. */
export function describeCutStep(
  step: CutStep,
  partsById: PartsById,
  format: LengthFormat,
): CutStepText {
  function describeOutcome(outcome: CutOutcome): string {
    switch (outcome.kind) {
      case 'workpiece':
        return outcome.name;
      case 'part':
        return formatPartLabel(partsById[outcome.partId]);
      case 'offcut':
        return `offcut ${formatPieceSize(outcome.rectangle, step.isLinear, format)}`;
      case 'waste':
        return 'waste';
    }
  }

  const action = describeAction(step);
  const size = formatLength(step.sizeMm, format);
  const object = step.kind === 'trim' ? '' : `off ${step.source.name}`;
  const gives = describeOutcome(step.gives);
  const leaves = step.leaves && describeOutcome(step.leaves);
  const summary = [
    capitalize(gives),
    leaves && `leaves ${leaves}`,
    step.isSameSetting && 'same setting',
  ];
  return {
    instruction: [action, size, object].filter(Boolean).join(' '),
    action,
    size,
    object,
    gives,
    leaves,
    summary: summary.filter(Boolean).join(' · '),
  };
}

/** "top edge" on a sheet, "left end" on linear stock. */
export function describeEdge({ edge, isLinear }: CutStep): string {
  return `${edge} ${isLinear ? 'end' : 'edge'}`;
}

/** The size along the stock's length comes first, whichever way a part is rotated. */
export function formatPieceSize(piece: Rectangle, isLinear: boolean, format: LengthFormat): string {
  return formatSizeValue(piece.width, isLinear ? null : piece.height, format);
}

function describeAction(step: CutStep): string {
  if (step.kind === 'trim') return `Trim the ${describeEdge(step)}, leaving`;
  if (step.isLinear) return 'Cut';
  return step.kind === 'rip' ? 'Rip' : 'Crosscut';
}
