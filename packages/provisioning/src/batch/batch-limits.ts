export const MAX_BATCH_ROW_COUNT = 500;

/** In characters; 500 rows of a manufacturing file with certificates need about 700,000. */
export const MAX_IMPORT_LENGTH = 2_000_000;
