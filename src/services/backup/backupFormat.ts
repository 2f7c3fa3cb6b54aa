export const BACKUP_FORMAT = 'ripwise-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;
