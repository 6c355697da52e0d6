// Bugsnag asks whether the phone is online. Unless told not to, the real module then calls a public address.
export const outside = { calls: 0 };

const DEFAULTS = { reachabilityShouldRun: () => true };
let settings = DEFAULTS;

export const configure = (given) => void (settings = { ...DEFAULTS, ...given });
export const addEventListener = () => () => {};

export async function fetch() {
  if (settings.reachabilityShouldRun()) outside.calls++;
  return { isConnected: true };
}
