import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary.jsx';
import { useColors } from '../hooks/useColors.js';
import { useEntitlement } from '../hooks/useEntitlement.js';
import { useFeedback } from '../hooks/useFeedback.js';
import { useRecordStoreState } from '../hooks/useRecords.js';
import { LaunchScreen, StorageErrorScreen } from './LaunchScreen.jsx';
import { LOCKED_ROUTES, PUBLIC_ROUTES, SUBSCRIBER_ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();
// A full-screen back swipe would compete with dragging a pin or the compare slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const DOCUMENT_TITLE = { enabled: false };

const renderScreenLayout = ({ navigation, children }) => (
  <ScreenErrorBoundary navigation={navigation}>{children}</ScreenErrorBoundary>
);

export function RootNavigator({ linking }) {
  const { background } = useColors();
  const { dismissStaleToast } = useFeedback();
  const storageStatus = useRecordStoreState(state => state.status);
  const entitlementStatus = useEntitlement().status;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  if (storageStatus === 'loading' || entitlementStatus === 'checking') return <LaunchScreen />;
  if (storageStatus !== 'ready') return <StorageErrorScreen status={storageStatus} />;

  const routes = {
    ...(entitlementStatus === 'active' ? SUBSCRIBER_ROUTES : LOCKED_ROUTES),
    ...PUBLIC_ROUTES,
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={dismissStaleToast}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
