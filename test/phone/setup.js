/* global jest */

// The libraries' own mocks of their native halves.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real sheet, from the entry that Metro takes. The worklets of its CommonJS build cannot be compiled.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

// The sheet and the sortable list find no native views here, and the stack imports an API that React Native has deprecated.
const EXPECTED_WARNING = /scrollable node handle|not initialized in useScrollOffset|^InteractionManager has/;
const { warn } = console;
console.warn = (...parts) => EXPECTED_WARNING.test(parts[0]) || warn(...parts);
