import type { Services, SolverOutcome, SqlConnection, SqlRow } from '../../src/services/types';

type InjectFault = (services: Services) => Partial<Services>;

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

function rejectWith(message: string): () => Promise<never> {
  return () => Promise.reject(new Error(message));
}

function overrideConnection(
  getOverrides: (connection: SqlConnection) => Partial<SqlConnection>,
): InjectFault {
  return services => ({
    async openDatabase() {
      const connection = await services.openDatabase();
      return { ...connection, ...getOverrides(connection) };
    },
  });
}

/** Passes the rows of each query that contains `sqlFragment` through `transformRows`. */
function overrideQuery(
  sqlFragment: string,
  transformRows: (rows: SqlRow[]) => SqlRow[] | Promise<SqlRow[]>,
): InjectFault {
  return overrideConnection(connection => ({
    async queryRows(statement) {
      const rows = await connection.queryRows(statement);
      return statement.sql.includes(sqlFragment) ? transformRows(rows) : rows;
    },
  }));
}

function overrideOutcome(getOutcome: () => Promise<SolverOutcome>): InjectFault {
  return () => ({ startSolver: () => ({ outcome: getOutcome(), stop() {} }) });
}

/** Reports the real solver's progress as if its first job never finished. */
function stallAfterProgress(services: Services): Partial<Services> {
  return {
    startSolver(request, onProgress) {
      const run = services.startSolver(request, progress => {
        const jobs = progress.jobs.map((job, index) =>
          job && index === 0 ? { ...job, isFinished: false } : job,
        );
        onProgress({ jobs, activeJobIndex: 0, fraction: 0.4 });
      });
      return { ...run, outcome: waitForever() };
    },
  };
}

/** Stand-ins that fail or stall, to show the loading and error states. */
export const FAULTS = {
  'startup-stalls': () => ({ openDatabase: waitForever }),
  'startup-fails': () => ({ openDatabase: rejectWith('unable to open database file') }),
  'newer-database': overrideQuery('user_version', () => [{ user_version: 99 }]),
  'project-stalls': overrideQuery('FROM parts', waitForever),
  'project-fails': overrideQuery('FROM parts', rejectWith('disk I/O error')),
  'damaged-result': overrideQuery('FROM results', rows => rows.map(row => ({ ...row, json: '' }))),
  'save-fails': overrideConnection(() => ({ executeTransaction: rejectWith('disk is full') })),
  'solver-stalls': overrideOutcome(waitForever),
  'solver-keeps-searching': stallAfterProgress,
  'solver-fails': overrideOutcome(rejectWith('Out of memory')),
  'check-fails': overrideOutcome(async () => ({
    status: 'check-failed',
    violations: ['Layout 1: placements 2 and 3 overlap'],
  })),
  'share-fails': () => ({ shareFile: rejectWith('disk is full') }),
  'render-fails': () => ({
    getCurrentDate() {
      throw new Error('Injected rendering fault');
    },
  }),
} satisfies Record<string, InjectFault>;

export type FaultName = keyof typeof FAULTS;
