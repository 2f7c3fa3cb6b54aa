import { tapButton, tapDialogButton } from '../flows/project';
import { pickFile } from '../support';
import { KITCHEN, LONG_NAMED_PROJECT, type ScreenStates } from './screenState';

const longNamedMenu = `Actions for ${LONG_NAMED_PROJECT}`;

/** Start-up, the Projects list, and the screens that open from it. */
export const APP_STATES: ScreenStates = {
  'startup-loading': { fault: 'startup-stalls', text: 'Opening your projects' },
  'startup-error': { fault: 'startup-fails', text: 'could not be opened' },
  'startup-newer-database': { fault: 'newer-database', text: 'Update Ripwise' },
  recovery: { fault: 'render-fails', text: 'could not be shown' },
  'projects-empty': { isDatabaseEmpty: true, text: 'No projects yet' },
  projects: { text: KITCHEN },
  'projects-name-error': {
    steps: ['New project', page => tapDialogButton(page, 'Create')],
    text: 'Enter a name',
  },
  'projects-menu': { steps: [longNamedMenu], text: 'Duplicate' },
  'projects-delete': { steps: [longNamedMenu, 'Delete'], text: 'cannot be undone' },
  'rack-empty': { isDatabaseEmpty: true, steps: ['Offcut rack'], text: 'No offcuts yet' },
  rack: { steps: ['Offcut rack'], text: '910 × 600 mm' },
  'offcut-form-error': { steps: ['Offcut rack', 'Add offcut', 'Save'], text: 'Enter a size' },
  'app-settings': { steps: ['App settings'], text: 'Theme' },
  'app-settings-restore-error': {
    steps: [
      'App settings',
      page =>
        pickFile(page, { name: 'notes.json', content: '{}' }, () => tapButton(page, /^Restore/)),
    ],
    text: 'Couldn’t restore',
  },
  about: { steps: ['App settings', 'About and safety'], text: 'Before you cut' },
};
