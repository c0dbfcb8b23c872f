// Android's react-native-fs takes a 32-bit read offset.
export const MAX_BACKUP_GIGABYTES = 2;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1e9;
// With the record batches, this stays under the 65,535 entries of a ZIP file without ZIP64.
export const MAX_BACKUP_PHOTO_FILES = 60_000;
export const MAX_BACKUP_RECORDS = 200_000;

export const MAX_CSV_MEGABYTES = 5;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1e6;
export const MAX_CSV_ROWS = 10_000;
export const MAX_CSV_ROWS_LABEL = '10,000';
