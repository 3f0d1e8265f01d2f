import Ionicons from '@expo/vector-icons/Ionicons';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

setUpTests();

// Phones have these, and React Native's Jest preset leaves them out.
global.requestIdleCallback = (callback) => setTimeout(callback, 0);
global.cancelIdleCallback = (handle) => clearTimeout(handle);

// As in the app, icons are drawn only after their font has loaded.
beforeAll(() => Ionicons.loadFont());
