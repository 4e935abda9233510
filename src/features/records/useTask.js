import { useState } from 'react';

import { reportError } from '../../services/errorReporting';
import { useDialog } from '../../shared/dialogs/useDialog';

const COMMON_MESSAGES = {
  unreachable: 'We couldn’t reach Scrubfolio. Check your connection and try again.',
  'rate-limited': 'That was too many in a row. Try again later.',
};
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong on this device. Please try again.';

/**
 * Runs an action that can fail, one at a time. A failure opens a dialog titled `failureTitle`, with
 * the message for the error's `reason` in `messagesByReason`.
 */
export function useTask(failureTitle, messagesByReason = {}) {
  const dialog = useDialog();
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task) {
    if (isRunning) return;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      const message = { ...COMMON_MESSAGES, ...messagesByReason }[error.reason];
      if (!message) reportError(error);
      dialog.showMessage({ title: failureTitle, message: message ?? UNEXPECTED_ERROR_MESSAGE });
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
