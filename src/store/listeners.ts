import { listenForUnsavedChanges } from './persistence/autosave';
import { listenForStaleOverviews } from './projects/overviewThunks';
import type { AppStartListening } from './types';

export function registerListeners(startListening: AppStartListening): void {
  listenForUnsavedChanges(startListening);
  listenForStaleOverviews(startListening);
}
