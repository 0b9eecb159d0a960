// The Jest mocks that these libraries publish for their native parts. The app's own device
// capabilities are not mocked: tests inject the fake Platform.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The library's own cleanup first yields to timers, whose updates would then run outside `act`.
// This hook precedes it, because the library registers its hook when its main module loads.
afterEach(() => require('@testing-library/react-native/pure').cleanupAsync());

// The default of 1 s is too short for a screen's first render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// It also times every component, and the preset's `jest.fn(Date.now)` would record each call.
performance.now = Date.now;
