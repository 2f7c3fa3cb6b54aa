import type {
  CutDirection,
  FractionDenominator,
  Objective,
  StageLimit,
  UnitSystem,
} from '../../types';
import type { Choice } from '../components';

export function listUnitChoices(fractionDenominator: FractionDenominator): Choice<UnitSystem>[] {
  return [
    { value: 'mm', label: 'Millimetres' },
    { value: 'in_frac', label: `Inches 1/${fractionDenominator}` },
    { value: 'in_dec', label: 'Inches 0.00' },
  ];
}

export const PRECISION_CHOICES: Choice<FractionDenominator>[] = [
  { value: 16, label: 'Nearest 1/16"' },
  { value: 32, label: 'Nearest 1/32"' },
];

export const CUT_DIRECTION_CHOICES: Choice<CutDirection>[] = [
  { value: 'rip', label: 'Rip', explanation: 'Each sheet is first cut along its grain.' },
  { value: 'cross', label: 'Crosscut', explanation: 'Each sheet is first cut across its grain.' },
  { value: 'best', label: 'Best of both', explanation: 'Whichever wastes less, sheet by sheet.' },
];

export const OBJECTIVE_CHOICES: Choice<Objective>[] = [
  { value: 'area', label: 'Least material' },
  {
    value: 'cost',
    label: 'Lowest cost',
    explanation: 'Needs a price on every stock size of a material.',
  },
];

export const STAGE_LIMIT_CHOICES: Choice<StageLimit>[] = [
  { value: null, label: 'No limit', explanation: 'Any order of cuts, for the least waste.' },
  {
    value: 3,
    label: '3 stages',
    explanation: 'Sheet into strips, strips into blocks, blocks into parts. Rarely costs a sheet.',
  },
  {
    value: 2,
    label: '2 stages',
    explanation: 'Sheet into strips, strips into parts. The simplest to saw, but can waste more.',
  },
];
