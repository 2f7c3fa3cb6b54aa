export { createBackupText, createCabinetInProgress, restoreFile } from './backups';
export { createFaultyServices } from './faults';
export { loadAllRecords, restartStore, startStore, unwrapValue } from './lifecycle';
export { buildPartValues, createCabinet, createOffcut } from './projects';
