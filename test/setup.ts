import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Icons and backdrops are decorative, and plain host elements render them faster.
jest.mock('react-native-svg', () => {
  const shapeNames = ['Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
  const otherNames = ['Defs', 'G', 'LinearGradient', 'RadialGradient', 'Stop', 'Svg'];
  const elements = Object.fromEntries([...shapeNames, ...otherNames].map((name) => [name, name]));
  return { __esModule: true, default: 'Svg', ...elements };
});

// Without a layout engine every view measures 0 by 0, and FlashList would mount all of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

// React captures a stack trace for each element in development, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// React reads this clock for each fiber, and the preset's `jest.fn` would record every call.
performance.now = Date.now;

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
