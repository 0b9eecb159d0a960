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

// The default of 1 s is too short for a screen's first render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
