import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Without a layout engine every view measures 0 by 0, and FlashList would mount all of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

// A console warning fails the test that caused it.
afterEach(() => expect(consoleMessages).toEqual([]));
