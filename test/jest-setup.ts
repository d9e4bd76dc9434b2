import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// These libraries have native code, and each ships the mock that is used here.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Importing Reanimated schedules the creation of its frame callback registry.
jest.runOnlyPendingTimers();

// Jest has no layout, and a dropdown opens only after it has measured its field.
View.prototype.measureInWindow = (callback) => callback(16, 100, 358, 50);

// Reanimated warns about two calls inside react-native-sortables: one passes a dependency array,
// and one needs the native tag of a scroll view, which Jest's views lack.
const SORTABLES_WARNING =
  /Dependencies should only be used on the web|not initialized in useScrollOffset/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SORTABLES_WARNING.test(message)) printWarning(message, ...details);
};
