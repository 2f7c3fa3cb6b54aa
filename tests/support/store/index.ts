export {
  createBackupText,
  createCabinetInProgress,
  restoreFile,
  startBackedUpPhone,
  startPhone,
} from './backups';
export { createFaultyServices } from './faults';
export { loadAllRecords, restartStore, startStore } from './lifecycle';
export { buildPartValues, createCabinet, createOffcut } from './projects';
