type RunExclusively = (operation: () => Promise<void>) => Promise<void>;

/** Returns a function that runs operations one at a time, in call order, also after a rejection. */
export function createMutex(): RunExclusively {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
