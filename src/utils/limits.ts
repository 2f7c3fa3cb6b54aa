export const MAX_LENGTH_MM = 10_000;
export const MAX_KERF_MM = 20;
export const MAX_TRIM_MM = 500;
export const MAX_QUANTITY = 9_999;
export const MAX_PRICE_MINOR = 9_999_999_999;

/** In UTF-16 code units, as `TextInput` counts them. */
export const MAX_NAME_LENGTH = 120;

/** Per project. */
export const MAX_PART_ROW_COUNT = 5_000;

/** The sum of the quantities in one project. */
export const MAX_PART_INSTANCE_COUNT = 100_000;

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;
