import { AxiosError } from 'axios';

/** Holds every request and answer until the simulation moves it on, in any order, or loses or repeats it. */
export function faultyNetwork(chance) {
  let inFlight = [];
  const lost = () => new AxiosError('Lost on the way.', AxiosError.ERR_NETWORK);

  async function move(call) {
    if (chance.odds(0.1)) return call.reject(lost());
    if (call.answer) return call.answer();
    // A repeated request arrives later, and nobody waits for its answer.
    if (chance.odds(0.1)) inFlight.push({ ...call, phone: null, resolve() {}, reject() {} });
    const answer = await call.send().then(
      (data) => () => call.resolve(data),
      (error) => () => call.reject(error),
    );
    inFlight.push({ ...call, answer });
  }

  return {
    carry: (phone) => (request, send) =>
      new Promise((resolve, reject) => inFlight.push({ phone, send: () => send(request), resolve, reject })),
    isQuiet: () => inFlight.length === 0,
    moveOne: () => move(inFlight.splice(chance.below(inFlight.length), 1)[0]),
    /** The app was killed: what it sent may still arrive, but it hears nothing more. */
    cutOff(phone) {
      inFlight = inFlight.map((call) =>
        call.phone === phone ? { ...call, resolve() {}, reject() {} } : call,
      );
    },
  };
}
