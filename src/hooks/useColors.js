import { createContext, useContext } from 'react';
import { LIGHT_COLORS } from '../constants/theme.js';

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors() {
  return useContext(ColorsContext);
}
