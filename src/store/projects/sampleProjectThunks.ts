import type { BandEdge, PartGrain, Project } from '../../types';
import { BAND_EDGES } from '../../utils/edges';
import { convertInchesToMm } from '../../utils/length';
import {
  getDefaultPartGrain,
  getDefaultStockGrain,
  isSameMaterial,
  type MaterialValues,
} from '../../utils/materials';
import { listCommonStockSizes } from '../../utils/stockSizes';
import { selectMaterials } from '../materials/materialsSlice';
import { createMaterial } from '../materials/materialThunks';
import { addParts } from '../parts/partThunks';
import { addStockItem } from '../stock/stockThunks';
import type { AppThunk } from '../types';
import { createProject } from './projectThunks';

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
  priceMinor: number;
  parts: SamplePart[];
}

/** Four 600 mm (24") base cabinets, each with two doors and a shelf, on a timber plinth. */
const SAMPLE_MATERIALS: SampleMaterial[] = [
  {
    name: 'Birch plywood',
    kind: 'sheet',
    hasGrain: true,
    thickness: [18, 0.75],
    priceMinor: 6800,
    parts: [
      { name: 'Side', length: [720, 30.5], width: [560, 23], quantity: 8, edges: ['L1'] },
      { name: 'Shelf', length: [562, 22.375], width: [500, 20], quantity: 4, edges: ['L1'] },
      { name: 'Rail', length: [564, 22.5], width: [100, 4], quantity: 8, grain: 'free' },
      { name: 'Bottom', length: [564, 22.5], width: [560, 23], quantity: 4, edges: ['L1'] },
      { name: 'Door', length: [716, 30.25], width: [296, 11.875], quantity: 8, edges: BAND_EDGES },
    ],
  },
  {
    name: 'MDF',
    kind: 'sheet',
    hasGrain: false,
    thickness: [6, 0.25],
    priceMinor: 1900,
    parts: [{ name: 'Back', length: [720, 30.5], width: [582, 23.25], quantity: 4, grain: 'free' }],
  },
  {
    name: 'Plinth timber',
    kind: 'linear',
    hasGrain: false,
    priceMinor: 650,
    parts: [
      { name: 'Plinth rail', length: [2360, 94.5], quantity: 2 },
      { name: 'Plinth spacer', length: [420, 17], quantity: 5 },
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
      grain: part.grain ?? getDefaultPartGrain(sample),
      bands: (part.edges ?? []).map(edge => ({ edge, bandTypeId: null })),
    }));
    dispatch(addParts(project.id, parts));
    dispatch(
      addStockItem(project.id, {
        ...listCommonStockSizes(kind, project.units)[0],
        materialId: material.id,
        grain: getDefaultStockGrain(material),
        count: null,
        priceMinor: sample.priceMinor,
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
