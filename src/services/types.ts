import type { AppSettings, Job, Layout, Locale, Plan, Proof } from '../types';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQL statement with positional parameters. */
export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** An open database with foreign keys enabled. Calls run in the order in which they are made. */
export interface SqlConnection {
  queryRows(statement: SqlStatement): Promise<SqlRow[]>;
  /** Commits all of `statements`, or rejects and commits none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type PickedFile =
  | { status: 'picked'; name: string; base64: string }
  | { status: 'too-large' }
  | { status: 'cancelled' };

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export type ShareOutcome = 'shared' | 'dismissed' | 'no-app';

export interface SolverRequest {
  jobs: Job[];
  /** Replaces the default limit on the whole request. */
  timeLimitMs?: number;
}

/** The best checked plan of one job so far. */
export interface JobProgress {
  isFinished: boolean;
  newStockCount: number;
  offcutStockCount: number;
  proof: Proof;
  previewLayout: Layout | null;
}

export interface SolverProgress {
  /** From 0 to 1, never decreasing. */
  fraction: number;
  activeJobIndex: number;
  /** Parallel to `SolverRequest.jobs`. An entry is null until its job has a first plan. */
  jobs: (JobProgress | null)[];
}

/** `plans` is parallel to `SolverRequest.jobs`, and each has passed the checker. */
export type SolverOutcome =
  { status: 'solved'; plans: Plan[] } | { status: 'check-failed'; violations: string[] };

export interface SolverRun {
  /** Rejects if the solver throws. */
  outcome: Promise<SolverOutcome>;
  /** Ends the search, so that `outcome` resolves with the best plans so far. */
  stop(): void;
}

/** Everything that the app needs from its host. The entry point supplies it. */
export interface Services {
  /** Rejects if the database cannot be opened. May be called again after that. */
  openDatabase(): Promise<SqlConnection>;
  settingsStorage: SettingsStorage;
  locale: Locale;
  pickFile(kind: 'csv' | 'backup', maxByteCount: number): Promise<PickedFile>;
  /** Writes `file` to the cache and opens the share sheet. */
  shareFile(file: SharedFile): Promise<ShareOutcome>;
  readClipboard(): Promise<string>;
  /** Runs on the solver thread. Concurrent runs queue. */
  startSolver(request: SolverRequest, onProgress: (progress: SolverProgress) => void): SolverRun;
  triggerHapticTap(): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Makes the keyboard, the share sheet and the system bars follow the app's theme. */
  applyColorScheme(theme: AppSettings['theme']): void;
  hideSplashScreen(): void;
  getCurrentDate(): Date;
  createId(): string;
}
