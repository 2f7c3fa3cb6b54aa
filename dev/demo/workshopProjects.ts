import { BAND_EDGES } from '../../src/utils/edges';
import * as materials from './materials';
import type { DemoProject } from './types';

const KITCHEN: DemoProject = {
  name: 'Kitchen base run',
  settings: { units: 'mm', currency: 'GBP' },
  stage: 'cutting',
  ageDays: 0,
  materials: [
    {
      material: materials.BIRCH_PLYWOOD,
      bandType: materials.BIRCH_BAND,
      parts: [
        { name: 'Side', size: [720, 560], quantity: 10, edges: ['L1'] },
        { name: 'Shelf', size: [562, 500], quantity: 9, edges: ['L1'] },
        { name: 'Rail', size: [564, 100], quantity: 12, grain: 'free' },
        { name: 'Bottom', size: [564, 560], quantity: 6, edges: ['L1'] },
        { name: 'Door', size: [716, 296], quantity: 10, edges: BAND_EDGES },
        { name: 'Drawer front', size: [596, 176], quantity: 4, edges: BAND_EDGES },
        { name: 'Divider', size: [480, 140], quantity: 8, grain: 'free' },
      ],
      stock: [{ size: [2440, 1220], priceMinor: 6800 }],
      offcuts: [
        [910, 600],
        [1040, 240],
      ],
    },
    {
      material: materials.MDF,
      parts: [
        { name: 'Back', size: [720, 582], quantity: 5 },
        { name: 'Drawer base', size: [520, 470], quantity: 6 },
      ],
      stock: [{ size: [2440, 1220], priceMinor: 1900 }],
    },
    {
      material: materials.OAK,
      parts: [
        { name: 'Plinth rail', size: [1480], quantity: 4 },
        { name: 'Plinth spacer', size: [420], quantity: 6 },
      ],
      stock: [{ size: [2400], priceMinor: 1150 }],
      offcuts: [[920]],
    },
  ],
};

const BOOKCASE: DemoProject = {
  name: 'Hall bookcase',
  settings: { units: 'in_frac', currency: 'USD' },
  stage: 'offcuts-saved',
  ageDays: 1,
  materials: [
    {
      material: materials.MAPLE_PLYWOOD,
      bandType: materials.MAPLE_BAND,
      parts: [
        { name: 'Upright', size: [95 + 15 / 16, 11 + 13 / 16], quantity: 4, edges: ['L1'] },
        { name: 'Shelf', size: [30 + 11 / 16, 11 + 7 / 16], quantity: 12, edges: ['L1'] },
        { name: 'Top', size: [63 + 3 / 16, 12.5], quantity: 1, edges: ['L1', 'W1', 'W2'] },
        { name: 'Toe kick', size: [61.625, 3.5], quantity: 1 },
      ],
      stock: [{ size: [96, 48], priceMinor: 10_499 }],
    },
  ],
};

const BENCH: DemoProject = {
  name: 'Steel bench frame',
  settings: { units: 'mm', currency: 'GBP', endTrimMm: 5 },
  stage: 'optimized',
  ageDays: 6,
  materials: [
    {
      material: materials.STEEL_TUBE,
      parts: [
        { name: 'Long rail', size: [1720], quantity: 4 },
        { name: 'Leg', size: [860], quantity: 6 },
        { name: 'Cross rail', size: [620], quantity: 8 },
        { name: 'Brace', size: [282.5], quantity: 4 },
      ],
      stock: [{ size: [3000], priceMinor: 2140 }],
    },
  ],
};

/** Has 60-character names, a part that fits no stock, and stock that runs out. */
const WARDROBE: DemoProject = {
  name: 'Fitted wardrobes for the second-floor bedroom at Ashgrove Rd',
  settings: { units: 'mm', currency: 'GBP', edgeTrimMm: 10 },
  stage: 'optimized',
  ageDays: 13,
  materials: [
    {
      material: materials.LONG_NAMED_SHEET,
      bandType: materials.LONG_NAMED_BAND,
      parts: [
        {
          name: 'Full-height end panel, scribed to the chimney breast (left 1)',
          size: [2310.5, 587.5],
          quantity: 4,
          edges: ['L1', 'W1'],
        },
        { name: 'Cornice', size: [3150, 120], quantity: 1 },
        { name: '', size: [964, 560], quantity: 120, edges: ['L1'] },
      ],
      stock: [{ size: [2800, 2070], priceMinor: 118_450, count: 12 }],
    },
  ],
};

const TOOL_CHEST: DemoProject = {
  name: 'Tool chest',
  settings: { units: 'mm', currency: 'GBP' },
  stage: 'out-of-date',
  ageDays: 20,
  materials: [
    {
      material: materials.BIRCH_PLYWOOD,
      parts: [
        { name: 'Front and back', size: [900, 450], quantity: 2 },
        { name: 'End', size: [464, 450], quantity: 2 },
        { name: 'Lid', size: [920, 520], quantity: 1 },
      ],
      stock: [{ size: [2440, 1220] }],
    },
  ],
};

/** Has no stock. */
const GARAGE: DemoProject = {
  name: 'Garage shelves',
  settings: { units: 'mm', currency: 'GBP', edgeTrimMm: 10 },
  stage: 'entered',
  ageDays: 400,
  materials: [
    {
      material: materials.OSB,
      parts: [{ name: 'Shelf', size: [1210, 600], quantity: 2 }],
      stock: [],
    },
  ],
};

/** In one material, so that Results shows a layout on its first screen. */
export const CABINETS_PROJECT: DemoProject = {
  ...KITCHEN,
  stage: 'optimized',
  materials: [{ ...KITCHEN.materials[0], bandType: undefined }],
};

export const WORKSHOP_PROJECTS = [KITCHEN, BOOKCASE, BENCH, WARDROBE, TOOL_CHEST, GARAGE];
