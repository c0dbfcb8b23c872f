import { createContext, useContext } from 'react';

export const MessagingContext = createContext(null);

/** Returns `{ chatSession, supportOutbox }`. */
export function useMessaging() {
  return useContext(MessagingContext);
}
