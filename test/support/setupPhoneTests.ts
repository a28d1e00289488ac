import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

import { setFontScale } from './fontScale';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList is given a phone-sized viewport and fixed row heights.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 30 }),
}));

// Test views have no native handle, without which the bottom sheet warns.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Decorative images take long to rasterize without a GPU. test/components, test/drawing and test/browser cover them.
jest.mock('@/components/RenderedImage', () => ({ RenderedImage: () => null }));

// React captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// React Native's mock reports 200% text.
beforeEach(() => setFontScale(1));

// The library's own cleanup first yields to timers, which would update the still mounted app outside `act`.
afterEach(cleanupAsync);
