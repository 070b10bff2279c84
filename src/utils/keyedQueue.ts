export type EnqueueOperation = <Result>(
  key: string,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Runs the operations of one key in order, and those of different keys concurrently. */
export function createKeyedQueue(): EnqueueOperation {
  const lastOperations = new Map<string, Promise<unknown>>();

  return (key, operation) => {
    const result = (lastOperations.get(key) ?? Promise.resolve()).then(operation);
    // The caller receives the rejection through `result`; later operations still run.
    const settlement: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => lastOperations.get(key) === settlement && lastOperations.delete(key));
    lastOperations.set(key, settlement);
    return result;
  };
}
