import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which is slow while suites run in parallel.
configure({ asyncUtilTimeout: 20_000 });

Object.defineProperty(globalThis, 'fetch', { value: globalThis.nodeFetch, writable: true });

// A response that arrives after its test starts a query's 5-minute garbage collection timer,
// which would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// LegendList renders no rows until it has measured a layout.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

// Responses from the real server arrive at any time, and so outside act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('act(')) logError(message, ...details);
};
