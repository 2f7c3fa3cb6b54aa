import { listenForUnsavedChanges } from './autosave';
import { listenForStaleOverviews } from './overviewThunks';
import type { AppStartListening } from './types';

export function registerListeners(startListening: AppStartListening): void {
  listenForUnsavedChanges(startListening);
  listenForStaleOverviews(startListening);
}
