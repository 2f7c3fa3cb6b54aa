/** A sparse column of the constraint matrix, with its objective coefficient. */
export interface Column {
  cost: number;
  rows: number[];
  coefficients: number[];
}

/** The state of a revised simplex that minimises cost subject to `A x = b`, `x >= 0`. */
export interface Simplex<BasisColumn extends Column> {
  basis: BasisColumn[];
  /** The value of each basis column. */
  amounts: Float64Array;
  duals: Float64Array;
  /** The dense inverse of the basis matrix, by row. */
  inverse: Float64Array[];
}

const PIVOT_TOLERANCE = 1e-7;
const ZERO_TOLERANCE = 1e-11;

/** `unitColumns[row]` must be the unit vector of `row`, and `rightHandSide` non-negative. */
export function createSimplex<BasisColumn extends Column>(
  unitColumns: BasisColumn[],
  rightHandSide: number[],
): Simplex<BasisColumn> {
  return {
    basis: unitColumns.slice(),
    amounts: new Float64Array(rightHandSide),
    duals: new Float64Array(unitColumns.map(column => column.cost)),
    inverse: unitColumns.map((_, row) => {
      const values = new Float64Array(unitColumns.length);
      values[row] = 1;
      return values;
    }),
  };
}

function multiplyByColumn(vector: Float64Array, { rows, coefficients }: Column): number {
  let sum = 0;
  for (let index = 0; index < rows.length; index++)
    sum += vector[rows[index]] * coefficients[index];
  return sum;
}

export function getReducedCost(simplex: Simplex<Column>, column: Column): number {
  return column.cost - multiplyByColumn(simplex.duals, column);
}

function findLeavingRow(amounts: Float64Array, direction: number[]): number | null {
  let leavingRow: number | null = null;
  let minRatio = Infinity;
  for (let row = 0; row < direction.length; row++) {
    if (direction[row] > PIVOT_TOLERANCE && amounts[row] / direction[row] < minRatio) {
      minRatio = amounts[row] / direction[row];
      leavingRow = row;
    }
  }
  return leavingRow;
}

/** Brings `column` into the basis. Returns false, and changes nothing, if no row can leave. */
export function pivotColumn<BasisColumn extends Column>(
  simplex: Simplex<BasisColumn>,
  column: BasisColumn,
): boolean {
  const { amounts, duals, inverse } = simplex;
  const direction = inverse.map(row => multiplyByColumn(row, column));
  const leavingRow = findLeavingRow(amounts, direction);
  if (leavingRow === null) return false;

  const reducedCost = getReducedCost(simplex, column);
  const pivotRow = inverse[leavingRow];
  const nonZeroIndexes: number[] = [];
  for (let index = 0; index < pivotRow.length; index++) {
    if (pivotRow[index] < ZERO_TOLERANCE && pivotRow[index] > -ZERO_TOLERANCE) continue;
    pivotRow[index] /= direction[leavingRow];
    duals[index] += reducedCost * pivotRow[index];
    nonZeroIndexes.push(index);
  }

  const step = amounts[leavingRow] / direction[leavingRow];
  const nonZeroCount = nonZeroIndexes.length;
  for (let row = 0; row < inverse.length; row++) {
    const factor = direction[row];
    if (row === leavingRow || (factor < ZERO_TOLERANCE && factor > -ZERO_TOLERANCE)) continue;
    const values = inverse[row];
    for (let position = 0; position < nonZeroCount; position++) {
      const index = nonZeroIndexes[position];
      values[index] -= factor * pivotRow[index];
    }
    amounts[row] = Math.max(0, amounts[row] - factor * step);
  }
  amounts[leavingRow] = step;
  simplex.basis[leavingRow] = column;
  return true;
}
