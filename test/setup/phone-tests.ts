import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// Each of these is the test double that the library itself ships for its native module.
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

// This library throws on import without its native module, and ships no test double.
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  clean: jest.fn(),
  cleanSingle: jest.fn(),
}));

// jest-expo's double for the legacy API returns nothing, so this one reads the in-memory module.
jest.mock('expo-file-system/legacy', () => ({
  async readDirectoryAsync(uri) {
    const { Directory } = jest.requireActual('expo-file-system');
    return new Directory(uri).list().map((entry) => entry.name);
  },
}));

// Timers of the query cache, the form library and toasts outlive the app that started them. They
// must not keep the Jest worker alive.
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...parameters) => startTimer(...parameters).unref();
}

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The whole app runs on real timers and a real database, so updates arrive outside any `act` call.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
