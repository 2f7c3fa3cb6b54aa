import type { Job, MaterialPlan, Plan, Project } from '../../types';

/** One small change to a project. Part sizes and kerf are never among them. */
export type Relaxation =
  | { kind: 'edge-trim'; changes: Pick<Project, 'edgeTrimMm'> }
  | { kind: 'end-trim'; changes: Pick<Project, 'endTrimMm'> }
  | { kind: 'trimmed-edges'; changes: Pick<Project, 'trimmedEdges'> }
  | { kind: 'first-cut'; changes: Pick<Project, 'cutDirection'> }
  | { kind: 'stage-limit'; changes: Pick<Project, 'maxStageCount'> }
  | { kind: 'grain'; partId: string };

export interface Suggestion {
  /** The material that needs less stock. */
  materialId: string;
  relaxation: Relaxation;
  newStockCount: number;
  savedStockCount: number;
  /** The hash of the input with `relaxation` applied. */
  inputHash: string;
  /** The checked plans of every material for that input. */
  materialPlans: MaterialPlan[];
}

/** Resolves with a checked plan, or with null when there is none or the search was stopped. */
export type SolveFunction = (job: Job, timeLimitMs: number) => Promise<Plan | null>;
