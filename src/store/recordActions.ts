/** The actions that more than one slice handles. Thunks dispatch them; views do not. */
import { createAction } from '@reduxjs/toolkit';
import type { Catalog, ProjectContent, StoredContent } from '../services/database/types';
import type { Offcut, Part, Project, Result, StockItem } from '../types';

/** Adds stored records to the state, at start-up and after a restore. */
export const catalogLoaded = createAction<Catalog>('records/catalogLoaded');

export const projectLoaded = createAction<{ projectId: string; content: StoredContent }>(
  'records/projectLoaded',
);

export const projectAdded = createAction<{ project: Project; content: ProjectContent }>(
  'records/projectAdded',
);

export const projectDeleted = createAction<{ projectId: string }>('records/projectDeleted');

export interface ProjectEdit {
  projectId: string;
  editedAt: string;
}

/** `parts` is the project's whole list, in which unchanged parts keep their identity. */
export const partsChanged = createAction<ProjectEdit & { parts: Part[] }>('records/partsChanged');

/** `stock` is the project's whole list. */
export const stockChanged = createAction<ProjectEdit & { stock: StockItem[] }>(
  'records/stockChanged',
);

export const resultReplaced = createAction<ProjectEdit & { result: Result }>(
  'records/resultReplaced',
);

export const resultUpdated = createAction<
  ProjectEdit & { result: Result; removedRecutIds: string[] }
>('records/resultUpdated');

export interface OffcutChanges {
  /** Inserted, or replaced by id. */
  savedOffcuts?: Offcut[];
  deletedOffcutIds?: string[];
}

export const offcutsChanged = createAction<OffcutChanges>('records/offcutsChanged');
