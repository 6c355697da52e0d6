import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The server's port is known only once it runs, so the address is read at each call.
jest.mock('@/lib/core/device/server-address', () => ({ serverAddress: () => process.env.TEST_SERVER_URL }));

configure({ asyncUtilTimeout: 30_000 });

// The real database and server answer in their own time, which React reports as updates outside act().
const report = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) report(message, ...rest);
};
