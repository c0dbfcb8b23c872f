export const sumValues = values => values.reduce((sum, value) => sum + value, 0);
export const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);
