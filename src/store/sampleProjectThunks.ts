import type { BandEdge, PartGrain, Project } from '../types';
import {
  convertInchesToMm,
  getDefaultStockGrain,
  isSameMaterial,
  listCommonStockSizes,
  type MaterialValues,
} from '../utils/catalog';
import { createMaterial } from './materialThunks';
import { selectMaterials } from './materialsSlice';
import { addParts } from './partThunks';
import { createProject } from './projectThunks';
import { addStockItem } from './stockThunks';
import type { AppThunk } from './types';

/** The same dimension as a metric shop and an inch shop would choose it. */
type Dimension = [mm: number, inches: number];

interface SamplePart {
  name: string;
  length: Dimension;
  width?: Dimension;
  quantity: number;
  grain?: PartGrain;
  edges?: BandEdge[];
}

interface SampleMaterial extends Pick<MaterialValues, 'name' | 'kind' | 'hasGrain'> {
  thickness?: Dimension;
  parts: SamplePart[];
}

const ALL_EDGES: BandEdge[] = ['L1', 'L2', 'W1', 'W2'];

/** Three 600 mm (24") base cabinets, each with two doors and a shelf, on a timber plinth. */
const SAMPLE_MATERIALS: SampleMaterial[] = [
  {
    name: 'Birch plywood',
    kind: 'sheet',
    hasGrain: true,
    thickness: [18, 0.75],
    parts: [
      { name: 'Side', length: [720, 30.5], width: [560, 23], quantity: 6, edges: ['L1'] },
      { name: 'Shelf', length: [562, 22.375], width: [500, 20], quantity: 3, edges: ['L1'] },
      { name: 'Rail', length: [564, 22.5], width: [100, 4], quantity: 6, grain: 'free' },
      { name: 'Bottom', length: [564, 22.5], width: [560, 23], quantity: 3, edges: ['L1'] },
      { name: 'Door', length: [716, 30.25], width: [296, 11.875], quantity: 6, edges: ALL_EDGES },
    ],
  },
  {
    name: 'MDF',
    kind: 'sheet',
    hasGrain: false,
    thickness: [6, 0.25],
    parts: [{ name: 'Back', length: [720, 30.5], width: [582, 23.25], quantity: 3, grain: 'free' }],
  },
  {
    name: 'Plinth timber',
    kind: 'linear',
    hasGrain: false,
    parts: [
      { name: 'Plinth rail', length: [1800, 72], quantity: 2 },
      { name: 'Plinth spacer', length: [420, 17], quantity: 4 },
    ],
  },
];

function addSampleMaterial(project: Project, sample: SampleMaterial): AppThunk {
  return (dispatch, getState) => {
    const getMm = ([mm, inches]: Dimension) =>
      project.units === 'mm' ? mm : convertInchesToMm(inches);
    const { name, kind, hasGrain, thickness } = sample;
    const thicknessMm = thickness ? getMm(thickness) : null;
    const values = { name, kind, hasGrain, thicknessMm, kerfMm: null, trimMm: null };
    const material =
      selectMaterials(getState()).find(
        existing => existing.kind === kind && isSameMaterial(existing, values),
      ) ?? dispatch(createMaterial(values));

    const parts = sample.parts.map(part => ({
      name: part.name,
      materialId: material.id,
      lengthMm: getMm(part.length),
      widthMm: part.width ? getMm(part.width) : null,
      quantity: part.quantity,
      grain: part.grain ?? (hasGrain ? 'fixed' : 'free'),
      bands: (part.edges ?? []).map(edge => ({ edge, bandTypeId: null })),
    }));
    dispatch(addParts(project.id, parts));
    dispatch(
      addStockItem(project.id, {
        ...listCommonStockSizes(kind, project.units)[0],
        materialId: material.id,
        grain: getDefaultStockGrain(material),
        count: null,
        priceMinor: null,
      }),
    );
  };
}

/** Creates an ordinary project in the default units, ready to optimize. */
export function createSampleProject(): AppThunk<Project> {
  return dispatch => {
    const project = dispatch(createProject('Kitchen base run'));
    SAMPLE_MATERIALS.forEach(sample => dispatch(addSampleMaterial(project, sample)));
    return project;
  };
}
