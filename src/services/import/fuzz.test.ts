import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildImportTarget } from '../../../tests/support/importLists';
import { MAX_LENGTH_MM, MAX_NAME_LENGTH, MAX_QUANTITY } from '../../utils/limits';
import {
  assignColumn,
  getDataRows,
  planImport,
  proposeMapping,
  readPartList,
  readTable,
  type ColumnField,
} from '.';

const FIXTURE_DIRECTORY = join(__dirname, '../../../tests/fixtures/import');
const FIXTURE_TEXTS = readdirSync(FIXTURE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.csv'))
  .map(fileName => readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'));

const fragmentArbitrary = fc.constantFrom(
  ...',;\t"\n\r 0-x/.()\'',
  '',
  '__proto__',
  '99999',
  'Length',
);
const editArbitrary = fc.record({
  position: fc.nat(),
  deletedCount: fc.nat(12),
  insertion: fragmentArbitrary,
});
const damagedFixtureArbitrary = fc
  .tuple(fc.constantFrom(...FIXTURE_TEXTS), fc.array(editArbitrary, { maxLength: 8 }))
  .map(([fixture, edits]) =>
    edits.reduce((text, { position, deletedCount, insertion }) => {
      const start = position % (text.length + 1);
      return text.slice(0, start) + insertion + text.slice(start + deletedCount);
    }, fixture),
  );
const textArbitrary = fc.oneof(
  { weight: 2, arbitrary: damagedFixtureArbitrary },
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fragmentArbitrary }),
);
const fieldArbitrary = fc.constantFrom<ColumnField | null>(
  ...([
    null,
    'length',
    'size',
    'sawLength',
    'sawWidth',
    'material',
    'bandL1',
    'banding',
    'unit',
    'grain',
  ] as const),
);

it('turns every row of any text into a valid part or a named problem', () => {
  fc.assert(
    fc.property(textArbitrary, fc.nat(12), fieldArbitrary, (text, columnIndex, field) => {
      const table = readTable(text);
      if (!table.isValid) return;
      const proposal = proposeMapping(table.value, 'mm');
      const mapping = { ...proposal, columns: assignColumn(proposal.columns, columnIndex, field) };

      const { parts, invalidRows } = readPartList(table.value, mapping);
      const plan = planImport(parts, buildImportTarget());

      const rowCount = getDataRows(table.value, mapping.headerIndex).length;
      expect(parts.length + invalidRows.length).toBe(rowCount);
      expect(invalidRows.filter(row => row.problem === '')).toEqual([]);
      for (const part of plan.isValid ? plan.value.parts : []) {
        const sides = [part.lengthMm, part.widthMm ?? 1];
        expect(sides.every(side => side > 0 && side <= MAX_LENGTH_MM)).toBe(true);
        expect(part.quantity >= 1 && part.quantity <= MAX_QUANTITY).toBe(true);
        expect(part.name.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});
