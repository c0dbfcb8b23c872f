// Each library's own documented Jest setup. The app's services are passed to <App>, never mocked.
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first render of a test file also transforms React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 30_000 });
