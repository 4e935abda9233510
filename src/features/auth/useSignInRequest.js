import { useState } from 'react';

import { describeSignInError } from './describeSignInError';

/** Tracks one sign-in request: whether it is pending, and the message if it failed. */
export function useSignInRequest() {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runRequest(request) {
    if (isPending) return;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, setErrorMessage, runRequest };
}
