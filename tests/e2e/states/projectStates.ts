import type { Page } from '@playwright/test';
import { createProject, fillFields, getField, showTab, tapButton } from '../flows/project';
import { setClipboard } from '../support';
import {
  INCH_PROJECT,
  KITCHEN,
  LINEAR_PROJECT,
  LONG_NAMED_PROJECT,
  PROJECT_WITHOUT_STOCK,
  type ScreenStates,
} from './screenState';

const FIRST_PART = /^#1 .*, quantity/;

const PASTED_LIST = [
  'Name;Length;Width;Qty',
  'Side;720;560;2',
  'Shelf;562,5;500;3',
  'Plinth;tbc;150;1',
  'Top;600;580;1',
  'Filler;720;60;0',
  'Back;720;582;1',
].join('\n');

function createPasteStep(text: string) {
  return async (page: Page) => {
    await setClipboard(page, text);
    await tapButton(page, 'Paste');
  };
}

/** The Parts, Stock and Settings tabs, and their forms. */
export const PROJECT_STATES: ScreenStates = {
  'project-loading': { fault: 'project-stalls', project: KITCHEN, text: 'Opening the project' },
  'project-error': { fault: 'project-fails', project: KITCHEN, text: 'could not be opened' },
  'project-save-error': {
    fault: 'save-fails',
    project: KITCHEN,
    steps: ['Copy #1 Side'],
    text: 'not saved yet',
  },
  'parts-empty': { isDatabaseEmpty: true, steps: [createProject], text: 'No parts yet' },
  parts: { project: KITCHEN, text: 'Side' },
  'parts-inches': { project: INCH_PROJECT, text: '95-\u206015/\u206016"' },
  'parts-linear': { project: LINEAR_PROJECT, text: 'Long rail' },
  'parts-long-names': { project: LONG_NAMED_PROJECT, text: 'Full-height' },
  'parts-undo': { project: KITCHEN, steps: [FIRST_PART, 'Delete part'], text: 'Deleted #1' },
  'reorder-parts': {
    project: KITCHEN,
    steps: ['Project actions', 'Reorder parts'],
    text: 'Hold a row',
  },
  'part-form-error': {
    isDatabaseEmpty: true,
    steps: [createProject, 'Add part', 'Save'],
    text: 'Enter a size',
  },
  'part-form-inches': {
    project: INCH_PROJECT,
    steps: [FIRST_PART, page => getField(page, 'Length').focus()],
    text: '/16',
  },
  'part-form-long-names': { project: LONG_NAMED_PROJECT, steps: [FIRST_PART], text: 'Edit part' },
  'part-form-discard': {
    project: KITCHEN,
    steps: [FIRST_PART, 'Raise quantity', 'Close'],
    text: 'Discard your changes?',
  },
  'material-picker': {
    project: KITCHEN,
    steps: ['Add part', /^Material: /],
    text: 'Your materials',
  },
  'material-form': {
    project: KITCHEN,
    steps: ['Add part', /^Material: /, 'New material'],
    text: 'Comes in',
  },
  'band-type-picker': { project: KITCHEN, steps: [FIRST_PART, /^Band type: /], text: 'per metre' },
  'band-type-form': {
    project: INCH_PROJECT,
    steps: [FIRST_PART, /^Band type: /, /^Edit Solid maple/],
    text: 'Edit band type',
  },
  import: { project: KITCHEN, steps: [createPasteStep(PASTED_LIST)], text: 'Add 4 rows' },
  'import-error': {
    project: KITCHEN,
    steps: [createPasteStep('Side,720,560\n'.repeat(6000))],
    text: 'can’t be pasted',
  },
  'stock-empty': {
    isDatabaseEmpty: true,
    steps: [createProject, page => showTab(page, 'Stock')],
    text: 'No stock yet',
  },
  stock: { project: KITCHEN, tab: 'Stock', text: '£68.00' },
  'stock-long-names': { project: LONG_NAMED_PROJECT, tab: 'Stock', text: '12 in stock' },
  'stock-missing': { project: PROJECT_WITHOUT_STOCK, tab: 'Stock', text: 'No stock for' },
  'stock-request': { project: PROJECT_WITHOUT_STOCK, steps: ['Optimize'], text: 'Stock for OSB' },
  'stock-form': { project: KITCHEN, tab: 'Stock', steps: [/^2440 × 1220/], text: 'Edit stock' },
  settings: { project: KITCHEN, tab: 'Settings', text: 'Kerf' },
  'settings-inches-error': {
    project: INCH_PROJECT,
    tab: 'Settings',
    steps: [page => fillFields(page, { Kerf: 5 })],
    text: 'It stays at',
  },
};
