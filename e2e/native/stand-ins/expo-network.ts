export const addNetworkStateListener = jest.fn(() => ({ remove() {} }));
