import type { Project, UnitSystem } from '../../types';
import { BAND_EDGES } from '../../utils/edges';
import { convertToMm } from '../../utils/length';
import type { AppThunk } from '../types';
import { enterMaterial, type MaterialEntry } from './enterMaterialThunks';
import { createProject } from './projectThunks';

/** Four 600 mm (24") base cabinets, each with two doors and a shelf, on a timber plinth. */
function listSampleEntries(units: UnitSystem): MaterialEntry[] {
  /** Chooses between a metric shop's value and an inch shop's. */
  function pickValue<Value>(mm: Value, inches: Value): Value {
    return units === 'mm' ? mm : inches;
  }

  const sawSettings = { kerfMm: null, trimMm: null };
  return [
    {
      material: {
        name: 'Birch plywood',
        kind: 'sheet',
        hasGrain: true,
        thicknessMm: convertToMm(pickValue(18, 0.75), units),
        ...sawSettings,
      },
      parts: [
        { name: 'Side', size: pickValue([720, 560], [30.5, 23]), quantity: 8, edges: ['L1'] },
        { name: 'Shelf', size: pickValue([562, 500], [22.375, 20]), quantity: 4, edges: ['L1'] },
        { name: 'Rail', size: pickValue([564, 100], [22.5, 4]), quantity: 8, grain: 'free' },
        { name: 'Bottom', size: pickValue([564, 560], [22.5, 23]), quantity: 4, edges: ['L1'] },
        {
          name: 'Door',
          size: pickValue([716, 296], [30.25, 11.875]),
          quantity: 8,
          edges: BAND_EDGES,
        },
      ],
      stock: [{ size: pickValue([2440, 1220], [96, 48]), priceMinor: 6800 }],
    },
    {
      material: {
        name: 'MDF',
        kind: 'sheet',
        hasGrain: false,
        thicknessMm: convertToMm(pickValue(6, 0.25), units),
        ...sawSettings,
      },
      parts: [{ name: 'Back', size: pickValue([720, 582], [30.5, 23.25]), quantity: 4 }],
      stock: [{ size: pickValue([2440, 1220], [96, 48]), priceMinor: 1900 }],
    },
    {
      material: {
        name: 'Plinth timber',
        kind: 'linear',
        hasGrain: false,
        thicknessMm: null,
        ...sawSettings,
      },
      parts: [
        { name: 'Plinth rail', size: pickValue([2360], [94.5]), quantity: 2 },
        { name: 'Plinth spacer', size: pickValue([420], [17]), quantity: 5 },
      ],
      stock: [{ size: pickValue([2400], [96]), priceMinor: 650 }],
    },
  ];
}

/** Creates an ordinary project in the default units, ready to optimize. */
export function createSampleProject(): AppThunk<Project> {
  return dispatch => {
    const project = dispatch(createProject('Kitchen base run'));
    listSampleEntries(project.units).forEach(entry => dispatch(enterMaterial(project, entry)));
    return project;
  };
}
