export const LOG_PREFIX = '[Ninekey]';

/** Records a handled failure in the device log. `operation` must not contain user data. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${LOG_PREFIX} ${operation} failed: ${String(error)}`);
}

/** Starts an operation whose failure needs no response beyond the log. */
export function runDetached(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(operation, error));
}
