import { configure } from '@testing-library/react-native';

// The libraries' own mocks of their native modules.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  // The packaged mock lacks a real makeMutable, a stable useSharedValue and useReducedMotion.
  const makeMutable = (initialValue) => mock.useSharedValue(initialValue);
  return {
    ...mock,
    makeMutable,
    useSharedValue: (initialValue) => useState(() => makeMutable(initialValue))[0],
    useReducedMotion: () => true,
  };
});

// FlashList renders only the rows that fit, and nothing has a size without native layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// The bottom sheet warns because a rendered test tree has no native node handles.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('scrollable node handle')) logWarning(message, ...details);
};
