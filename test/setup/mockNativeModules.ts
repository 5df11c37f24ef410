import { getMockContext as mockGetContext } from 'expo-router/testing-library';

// `require.context` is a Metro feature.
jest.mock('../../src/routeContext', () => ({
  routeContext: mockGetContext('./src/app'),
}));

// Jest has no layout engine.
jest.mock('../../src/hooks/useMeasuredSize', () => {
  const measurement = [{ width: 400, height: 400 }, jest.fn()];
  return { useMeasuredSize: () => measurement };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 200 }),
}));

jest.mock('../../src/services/reportError');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: () => Promise.resolve() }));
jest.mock('expo-font', () => ({ loadAsync: () => Promise.resolve(), isLoaded: () => true }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
