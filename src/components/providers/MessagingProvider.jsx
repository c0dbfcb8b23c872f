import { useContext, useEffect, useState } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange.js';
import { MessagingContext } from '../../hooks/useMessaging.js';
import { useRecordStoreState } from '../../hooks/useRecords.js';
import { AppContext } from '../../hooks/useServices.js';
import { createChatSession } from '../../utils/chat/chatSession.js';
import { createSupportOutbox } from '../../utils/support/supportOutbox.js';

/** Sits above the navigator, so requests continue on every screen, including the paywall. */
export function MessagingProvider({ children }) {
  const app = useContext(AppContext);
  const isStoreReady = useRecordStoreState(state => state.status === 'ready');
  const [messaging] = useState(() => ({
    chatSession: createChatSession(app),
    supportOutbox: createSupportOutbox(app),
  }));
  const { supportOutbox } = messaging;

  useEffect(() => (isStoreReady ? supportOutbox.startSending() : undefined), [isStoreReady, supportOutbox]);
  useAppStateChange('active', supportOutbox.flushQueue);

  return <MessagingContext value={messaging}>{children}</MessagingContext>;
}
