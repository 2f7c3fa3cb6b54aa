import type {
  BandType,
  CutProgress,
  Material,
  Offcut,
  Part,
  Project,
  StockItem,
} from '../../types';
import { createRepository } from './repository';

export const projectRepository = createRepository<Project>({
  name: 'projects',
  keyFields: ['id'],
  encodings: {
    id: 'plain',
    name: 'plain',
    units: 'plain',
    fractionDenominator: 'plain',
    kerfMm: 'plain',
    edgeTrimMm: 'plain',
    trimmedEdges: 'json',
    endTrimMm: 'plain',
    cutDirection: 'plain',
    objective: 'plain',
    maxStageCount: 'plain',
    bandingAllowanceMm: 'plain',
    isBandingDeducted: 'boolean',
    currency: 'plain',
    nextPartNumber: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
});

export const overviewRepository = createRepository<{ projectId: string; json: string }>({
  name: 'overviews',
  keyFields: ['projectId'],
  encodings: { projectId: 'plain', json: 'plain' },
});

export const materialRepository = createRepository<Material>({
  name: 'materials',
  keyFields: ['id'],
  encodings: {
    id: 'plain',
    name: 'plain',
    kind: 'plain',
    thicknessMm: 'plain',
    hasGrain: 'boolean',
    kerfMm: 'plain',
    trimMm: 'plain',
  },
});

export const bandTypeRepository = createRepository<BandType>({
  name: 'band_types',
  keyFields: ['id'],
  encodings: {
    id: 'plain',
    name: 'plain',
    widthMm: 'plain',
    thicknessMm: 'plain',
    pricePerMeterMinor: 'plain',
    currency: 'plain',
  },
});

export const offcutRepository = createRepository<Offcut>({
  name: 'offcuts',
  keyFields: ['id'],
  encodings: {
    id: 'plain',
    materialId: 'plain',
    lengthMm: 'plain',
    widthMm: 'plain',
    grain: 'plain',
    sourceProjectId: 'plain',
    sourceResultId: 'plain',
    reservedByProjectId: 'plain',
    consumedByResultId: 'plain',
    createdAt: 'plain',
  },
});

/** Triggers keep this table in step with `offcuts`. Restore reads it. */
export const deletedOffcutRepository = createRepository<{ id: string }>({
  name: 'deleted_offcuts',
  keyFields: ['id'],
  encodings: { id: 'plain' },
});

export const partRepository = createRepository<Part>({
  name: 'parts',
  keyFields: ['projectId', 'id'],
  orderBy: 'sortIndex',
  encodings: {
    projectId: 'plain',
    id: 'plain',
    partNumber: 'plain',
    name: 'plain',
    materialId: 'plain',
    lengthMm: 'plain',
    widthMm: 'plain',
    quantity: 'plain',
    grain: 'plain',
    bands: 'json',
    sortIndex: 'plain',
  },
});

export const stockRepository = createRepository<StockItem & { sortIndex: number }>({
  name: 'stock_items',
  keyFields: ['projectId', 'id'],
  orderBy: 'sortIndex',
  encodings: {
    projectId: 'plain',
    id: 'plain',
    materialId: 'plain',
    lengthMm: 'plain',
    widthMm: 'plain',
    grain: 'plain',
    count: 'plain',
    priceMinor: 'plain',
    offcutId: 'plain',
    sortIndex: 'plain',
  },
});

export interface ResultRow {
  projectId: string;
  json: string;
  checksum: string;
}

export const resultRepository = createRepository<ResultRow>({
  name: 'results',
  keyFields: ['projectId'],
  encodings: { projectId: 'plain', json: 'plain', checksum: 'plain' },
});

export const cutProgressRepository = createRepository<CutProgress & { projectId: string }>({
  name: 'cut_progress',
  keyFields: ['projectId', 'layoutId', 'copyIndex'],
  encodings: {
    projectId: 'plain',
    layoutId: 'plain',
    copyIndex: 'plain',
    checkedStepNumbers: 'json',
  },
});
