/**
 * Wraps `operation` so that a call made while another is pending resolves to `droppedResult`.
 * A double tap would otherwise open a system dialog twice, or make its module throw.
 */
export function dropConcurrentCalls<Arguments extends unknown[], Result>(
  operation: (...operationArguments: Arguments) => Promise<Result>,
  droppedResult: NoInfer<Result>,
): (...operationArguments: Arguments) => Promise<Result> {
  let isPending = false;

  return async (...operationArguments) => {
    if (isPending) {
      return droppedResult;
    }
    isPending = true;
    try {
      return await operation(...operationArguments);
    } finally {
      isPending = false;
    }
  };
}
