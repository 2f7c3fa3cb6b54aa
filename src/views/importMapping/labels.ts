import type { ColumnField, Delimiter } from '../../services/import';
import type { DecimalSeparator } from '../../utils/decimal';
import type { LengthUnit } from '../../utils/length';
import type { MenuOption } from '../components';

export const DELIMITER_LABELS: Record<Delimiter, string> = {
  '\t': 'Tab',
  ';': 'Semicolon',
  ',': 'Comma',
  '|': 'Vertical bar',
};

export const UNIT_LABELS: Record<LengthUnit, string> = {
  mm: 'Millimetres',
  cm: 'Centimetres',
  m: 'Metres',
  in: 'Inches',
  ft: 'Feet',
};

export const DECIMAL_SEPARATOR_LABELS: Record<DecimalSeparator, string> = {
  '.': 'Point (1,200.5)',
  ',': 'Comma (1.200,5)',
};

export type ColumnChoice = ColumnField | 'skip';

/** In menu order. */
export const COLUMN_CHOICES: Record<ColumnChoice, { label: string; description?: string }> = {
  skip: { label: 'Skip' },
  name: { label: 'Name' },
  length: { label: 'Length' },
  width: { label: 'Width' },
  quantity: { label: 'Qty' },
  material: { label: 'Material' },
  thickness: { label: 'Thickness' },
  size: { label: 'Size', description: 'Length and width in one cell, as in 720 × 560' },
  grain: { label: 'Grain', description: 'Yes keeps the length along the grain' },
  rotation: { label: 'Can rotate', description: 'Yes lets the part turn' },
  bandL1: { label: 'Band L1' },
  bandL2: { label: 'Band L2' },
  bandW1: { label: 'Band W1' },
  bandW2: { label: 'Band W2' },
  banding: { label: 'Banding', description: 'All edges in one cell, as in 2L 1W' },
  bandLength: { label: 'Long edges', description: 'How many are banded: 0, 1 or 2' },
  bandWidth: { label: 'Short edges', description: 'How many are banded: 0, 1 or 2' },
  bandType: { label: 'Band type' },
  sawLength: { label: 'Saw length', description: 'Already allows for banding' },
  sawWidth: { label: 'Saw width', description: 'Already allows for banding' },
  variant: { label: 'Variant', description: 'A colour or gauge. Each is its own material' },
  section: { label: 'Section', description: 'Of a board, bar or pipe, as in 2x4' },
  unit: { label: 'Unit', description: 'The unit of each row' },
  enabled: { label: 'Include', description: 'No leaves the row out' },
};

export function listMenuOptions<Value extends string>(
  labels: Record<Value, string>,
): MenuOption<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}
