import { createContext, useContext } from 'react';

export const LayoutContext = createContext(null);

/** Returns `{ width, height, contentWidth, fontScale, isLargeText }`. `contentWidth` excludes the page margins. */
export function useLayout() {
  return useContext(LayoutContext);
}
