import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogBackground } from './components/providers/DialogBackground.jsx';
import { FeedbackProvider } from './components/providers/FeedbackProvider.jsx';
import { LayoutProvider } from './components/providers/LayoutProvider.jsx';
import { MessagingProvider } from './components/providers/MessagingProvider.jsx';
import { ThemeProvider } from './components/providers/ThemeProvider.jsx';
import { useAppStateChange } from './hooks/useAppStateChange.js';
import { usePhotoCleanup } from './hooks/usePhotoCleanup.js';
import { AppContext } from './hooks/useServices.js';
import { useStorageLifecycle } from './hooks/useStorageLifecycle.js';
import { RootNavigator } from './screens/RootNavigator.jsx';
import { createEntitlementStore } from './utils/billing/entitlementStore.js';
import { createRecordStore } from './utils/storage/recordStore.js';

/** `services` comes from the entry point. `linking` is React Navigation's optional URL configuration. */
export function App({ services, linking }) {
  const [app] = useState(() => ({
    services,
    recordStore: createRecordStore(services),
    entitlementStore: createEntitlementStore(services),
  }));

  useStorageLifecycle(app);
  usePhotoCleanup(app);
  useEffect(() => {
    app.entitlementStore.loadEntitlement();
  }, [app]);
  useAppStateChange('active', app.entitlementStore.refreshEntitlement);

  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LayoutProvider>
            <ThemeProvider>
              <DialogBackground>
                <FeedbackProvider>
                  <MessagingProvider>
                    <RootNavigator linking={linking} />
                  </MessagingProvider>
                </FeedbackProvider>
              </DialogBackground>
            </ThemeProvider>
          </LayoutProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
