import fc from 'fast-check';
import type { Job, JobPart, JobStock, MaterialKind, SheetEdge } from '../../../src/types';
import { SHEET_EDGES } from '../../../src/utils/edges';

export interface TinyJobLimits {
  maxRowCount: number;
  minQuantity: number;
  maxQuantity: number;
}

function generateInteger(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min, max }));
}

function addIds<Fields>(records: Fields[]): (Fields & { id: string })[] {
  return records.map((record, index) => ({ ...record, id: String(index) }));
}

/** Jobs a few whole millimetres in size, with every setting, for the brute-force oracle. */
export function generateTinyJobs(kind: MaterialKind, limits: TinyJobLimits): fc.Arbitrary<Job> {
  const isSheet = kind === 'sheet';
  const stock: fc.Arbitrary<Omit<JobStock, 'id'>> = fc
    .record({
      lengthMm: isSheet ? generateInteger(6, 11) : generateInteger(20, 60),
      widthMm: isSheet ? generateInteger(5, 8) : fc.constant(null),
      grain: fc.constantFrom('length', 'width', 'none'),
      count: fc.option(generateInteger(1, 3), { freq: 2 }),
      priceMinor: generateInteger(0, 9),
      isOffcut: fc.constantFrom(false, false, false, true),
    })
    .map(fields => (fields.isOffcut ? { ...fields, count: fields.count ?? 1 } : fields));
  const part: fc.Arbitrary<Omit<JobPart, 'id'>> = fc.record({
    lengthMm: isSheet ? generateInteger(1, 6) : generateInteger(3, 25),
    widthMm: isSheet ? generateInteger(1, 5) : fc.constant(null),
    quantity: generateInteger(limits.minQuantity, limits.maxQuantity),
    grain: fc.constantFrom('fixed', 'free'),
  });
  return fc.record({
    kind: fc.constant(kind),
    kerfMm: generateInteger(0, 1),
    trimMm: fc.constantFrom(0, 0, 1),
    trimmedEdges: isSheet ? fc.subarray(SHEET_EDGES) : fc.constant<SheetEdge[]>(['left', 'right']),
    cutDirection: fc.constantFrom('best', 'rip', 'cross'),
    maxStageCount: fc.constantFrom(null, 2, 3),
    objective: fc.constantFrom('area', 'cost'),
    stock: fc.array(stock, { minLength: 1, maxLength: 3 }).map(addIds),
    parts: fc.array(part, { minLength: 2, maxLength: limits.maxRowCount }).map(addIds),
  });
}

/**
 * Jobs whose parts were sawn from one sheet without waste. They fit on one sheet only in a few ways,
 * so the first cut and the stage limit often decide the count.
 */
export function generateSawnJobs(partCount: number): fc.Arbitrary<Job> {
  const jobs = generateTinyJobs('sheet', { maxRowCount: 2, minQuantity: 1, maxQuantity: 1 });
  const cut = fc.record({ pick: generateInteger(0, 999), isAlongLength: fc.boolean() });
  const cutLists = fc.array(cut, { minLength: partCount - 1, maxLength: partCount - 1 });
  return fc.tuple(jobs, cutLists).map(([job, cuts]) => {
    const stock: JobStock = { ...job.stock[0], grain: 'length', count: null, isOffcut: false };
    const pieces = [{ lengthMm: stock.lengthMm, widthMm: stock.widthMm! }];
    for (const { pick, isAlongLength } of cuts) {
      pieces.sort((a, b) => b.lengthMm * b.widthMm - a.lengthMm * a.widthMm);
      const field = isAlongLength ? 'widthMm' : 'lengthMm';
      const size = pieces[0][field];
      if (size < 2) continue;
      const removedSize = 1 + (pick % (size - 1));
      pieces.push({ ...pieces[0], [field]: removedSize });
      pieces[0][field] -= removedSize;
    }
    const parts = addIds(pieces.map(piece => ({ ...job.parts[0], ...piece })));
    return { ...job, kerfMm: 0, trimMm: 0, stock: [stock], parts };
  });
}
