// Bugsnag asks whether the phone is online. The real module would find out by calling a public address.
export const fetch = async () => ({ isConnected: true });
export const addEventListener = () => () => {};
