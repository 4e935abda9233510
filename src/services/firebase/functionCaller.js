import { httpsCallableFromURL } from 'firebase/functions';
import pTimeout from 'p-timeout';

const DEFAULT_TIMEOUT_MS = 30_000;

/**
 * A failed function call. `reason` is the code that the function refused with, or "unreachable" if
 * it gave none. `details` holds the other values that it sent.
 */
class FunctionCallError extends Error {
  constructor(functionName, cause) {
    const { reason = 'unreachable', ...details } = cause.details ?? {};
    super(`${functionName} failed with reason ${reason}`, { cause });
    this.name = 'FunctionCallError';
    this.reason = reason;
    this.details = details;
  }
}

/** Returns `callFunction(name, input, { timeoutMs })`, which rejects with a FunctionCallError. */
export function createFunctionCaller(functions, getFunctionUrl) {
  return async function callFunction(name, input = {}, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    const callable = httpsCallableFromURL(functions, getFunctionUrl(name), { timeout: timeoutMs });
    try {
      // The SDK starts its own timeout only after it has an ID token, which can stall too.
      const response = await pTimeout(callable(input), { milliseconds: timeoutMs });
      return response.data;
    } catch (error) {
      throw new FunctionCallError(name, error);
    }
  };
}
