import { createContext, useContext } from 'react';

/** Holds `{ services, recordStore, entitlementStore }`. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}
