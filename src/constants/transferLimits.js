// Android's react-native-fs takes a 32-bit read offset.
export const MAX_BACKUP_GIGABYTES = 2;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1e9;
// With the record batches, this stays under the 65,535 entries of a ZIP file without ZIP64.
export const MAX_BACKUP_PHOTO_FILES = 60_000;
// Bounds the memory that one entry, or a corrupt size field, can claim.
export const MAX_BACKUP_ENTRY_BYTES = 16 * 2 ** 20;
// A restore writes the old and the new keys as one object, which Hermes limits to 196,607 properties.
export const MAX_BACKUP_RECORDS = 90_000;

export const MAX_CSV_MEGABYTES = 5;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1e6;
export const MAX_CSV_ROWS = 10_000;
export const MAX_CSV_ROWS_LABEL = '10,000';
