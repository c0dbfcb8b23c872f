export const MAX_DIMENSION_IN = 200;
export const MAX_YARDAGE_IN = 3600;
export const MAX_PIECE_SIZES = 50;
export const MAX_PIECE_COUNT = 20000;
export const MAX_NAME_LENGTH = 60;
