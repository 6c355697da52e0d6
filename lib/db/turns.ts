export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Makes a queue that runs work one piece at a time, in order, whether or not earlier pieces fail. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Turns in order, where neighbouring `shared` pieces run together and a piece that runs `alone` overlaps none. */
export function shareTurns(): { shared: InTurn; alone: InTurn } {
  let lastAlone: Promise<unknown> = Promise.resolve();
  let everything = lastAlone;

  function after<Result>(earlier: Promise<unknown>, work: () => Promise<Result>): Promise<Result> {
    const result = earlier.then(work);
    everything = Promise.allSettled([everything, result]).then(() => undefined);
    return result;
  }

  return {
    shared: (work) => after(lastAlone, work),
    alone(work) {
      const result = after(everything, work);
      lastAlone = everything;
      return result;
    },
  };
}
