import { clampValue } from '../utils/measure/index.js';
import { useLayout } from './useLayout.js';

/** The number of columns that fit across the page. `minColumnWidth` is in points, and scales with the text size. */
export function useColumnCount(minColumnWidth, { minCount = 1, maxCount = Infinity }) {
  const { contentWidth, fontScale } = useLayout();
  return clampValue(Math.floor(contentWidth / (minColumnWidth * fontScale)), minCount, maxCount);
}
