import { useMemo } from 'react';
import { useLayout } from '../../hooks/useLayout.js';

/** A tall photo leaves this much of the window's height to the controls and the answer. */
const MAX_HEIGHT_FRACTION = 0.5;

/** The largest `{ width, height }` of `aspectRatio` at which `count` pictures fit in a row, `gap` apart. */
export function usePhotoFrame(aspectRatio, { count = 1, gap = 0 } = {}) {
  const layout = useLayout();
  const maxWidth = (layout.contentWidth - gap * (count - 1)) / count;
  const width = Math.min(maxWidth, layout.height * MAX_HEIGHT_FRACTION * aspectRatio);
  return useMemo(
    () => ({ width: Math.max(1, Math.floor(width)), height: Math.max(1, Math.round(width / aspectRatio)) }),
    [width, aspectRatio],
  );
}
