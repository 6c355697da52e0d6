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
