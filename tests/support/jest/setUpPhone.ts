import { configure } from '@testing-library/react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
  setUpTests,
} from 'react-native-reanimated';
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// Reanimated warns about the dependency arrays inside @gorhom/bottom-sheet.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 20_000 });
