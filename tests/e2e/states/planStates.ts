import type { Page } from '@playwright/test';
import { createProject, getButton, showTab } from '../flows/project';
import { getCentre, getDrawing } from '../flows/saw';
import {
  INCH_PROJECT,
  KITCHEN,
  LINEAR_PROJECT,
  LONG_NAMED_PROJECT,
  OUT_OF_DATE_PROJECT,
  PROJECT_WITHOUT_STOCK,
  type ScreenState,
  type ScreenStates,
} from './screenState';

const FIRST_LAYOUT = /^Layout 1 /;

async function selectPart(page: Page) {
  const { x, y } = await getCentre(getDrawing(page).getByText(/^#\d/).first());
  await page.touchscreen.tap(x, y);
}

async function completeAllSteps(page: Page) {
  const button = getButton(page, 'Done, next cut');
  await button.waitFor();
  while (await button.isVisible()) await button.tap();
}

/** Leaves the request for the PDF builder unanswered, so that the export stays in progress. */
function stallPdfModule(page: Page) {
  return page.route(/buildPlanPdf/, () => {});
}

function defineResults(
  project: string,
  text: ScreenState['text'],
  ...steps: NonNullable<ScreenState['steps']>
): ScreenState {
  return { project, tab: 'Results', steps, text };
}

function defineRun(fault: ScreenState['fault'], text: string): ScreenState {
  return { fault, project: OUT_OF_DATE_PROJECT, steps: ['Optimize'], text };
}

/** The Results tab, and the screens that open from it. */
export const PLAN_STATES: ScreenStates = {
  'results-empty': {
    isDatabaseEmpty: true,
    steps: [createProject, page => showTab(page, 'Results')],
    text: 'Nothing to cut yet',
  },
  'results-ready': defineResults(PROJECT_WITHOUT_STOCK, 'Ready to optimize'),
  'results-damaged': { ...defineResults(KITCHEN, 'could not be read'), fault: 'damaged-result' },
  'run-starting': defineRun('solver-stalls', 'Laying out your parts'),
  'run-searching': defineRun('solver-keeps-searching', 'Best so far'),
  'run-error': defineRun('solver-fails', 'Optimizing stopped'),
  'run-check-failed': defineRun('check-fails', 'Layout check failed'),
  'run-confirmation': {
    project: INCH_PROJECT,
    steps: ['Copy #1 Upright', 'Optimize'],
    text: 'Did you cut this plan?',
  },
  results: defineResults(KITCHEN, 'Yield'),
  'results-inches': defineResults(INCH_PROJECT, 'Yield'),
  'results-linear': defineResults(LINEAR_PROJECT, 'Yield'),
  'results-unplaced': defineResults(LONG_NAMED_PROJECT, 'not in this plan'),
  'results-out-of-date': defineResults(OUT_OF_DATE_PROJECT, 'Out of date'),
  'results-suggestion': {
    project: PROJECT_WITHOUT_STOCK,
    steps: ['Optimize', '2440 × 1220 mm'],
    text: 'Save a sheet',
  },
  'export-loading': defineResults(KITCHEN, 'Making the PDF', stallPdfModule, 'Export PDF'),
  'export-error': {
    ...defineResults(KITCHEN, 'could not be shared', 'Export CSV'),
    fault: 'share-fails',
  },
  'label-picker': defineResults(KITCHEN, /\d labels/, 'Part labels'),
  'shopping-list': defineResults(KITCHEN, 'Share list', 'Shopping list'),
  'shopping-list-long-names': defineResults(LONG_NAMED_PROJECT, 'Share list', 'Shopping list'),
  'sheet-view': defineResults(KITCHEN, 'on this sheet', FIRST_LAYOUT, 'Fit to screen', selectPart),
  'sheet-view-inches': defineResults(INCH_PROJECT, 'Tap a part', FIRST_LAYOUT),
  'sheet-view-linear': defineResults(LINEAR_PROJECT, 'On this length', FIRST_LAYOUT),
  'sheet-view-long-names': defineResults(LONG_NAMED_PROJECT, 'Tap a part', FIRST_LAYOUT),
  'cut-steps': defineResults(KITCHEN, 'Step 5 of', 'Continue cutting'),
  'cut-steps-spoiled': defineResults(
    LINEAR_PROJECT,
    'as spoiled',
    FIRST_LAYOUT,
    'Cuts',
    'Done, next cut',
    'Done, next cut',
    /^Spoiled a piece/,
  ),
  'cut-steps-inches': defineResults(INCH_PROJECT, 'Step 1 of', FIRST_LAYOUT, 'Cuts'),
  'cut-steps-long-names': defineResults(LONG_NAMED_PROJECT, 'Step 1 of', FIRST_LAYOUT, 'Cuts'),
  'cut-steps-out-of-date': defineResults(OUT_OF_DATE_PROJECT, 'Step 1 of', FIRST_LAYOUT, 'Cuts'),
  'cut-steps-finished': defineResults(
    LINEAR_PROJECT,
    /is cut$/,
    FIRST_LAYOUT,
    'Cuts',
    completeAllSteps,
  ),
};
