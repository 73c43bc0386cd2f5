/**
 * Calls `start` when it is the operation's turn. The function that `start` receives, which is also
 * the return value, removes the operation from the queue.
 */
export type EnqueueOperation = (start: (dequeueOperation: () => void) => void) => () => void;

export function createOperationQueue({ isSerial }: { isSerial: boolean }): EnqueueOperation {
  const operations: (() => void)[] = [];

  return (start) => {
    const operation = (): void => start(dequeueOperation);

    function dequeueOperation(): void {
      const index = operations.indexOf(operation);
      if (index === -1) return;
      operations.splice(index, 1);
      if (isSerial && index === 0) operations[0]?.();
    }

    operations.push(operation);
    if (!isSerial || operations.length === 1) operation();
    return dequeueOperation;
  };
}
