export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns the result of `operation`, or `failureResult` if it throws. */
export function tryOperation(operation, failureResult) {
  try {
    return operation();
  } catch {
    return failureResult;
  }
}
