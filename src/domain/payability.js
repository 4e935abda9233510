const OUTDATED_AFTER_MS = 90 * 86_400_000;

/** The values that a procedure takes whenever its code changes. */
export const UNCHECKED_VALUES = {
  payability: 'unknown',
  payabilityCheckedAt: null,
  payabilityResult: null,
};

/** Returns the last successful check of the procedure's current code, or null. */
export function getPayabilityResult({ code, payabilityResult }) {
  return payabilityResult?.code === code ? payabilityResult : null;
}

/**
 * Returns "unknown", "payable", "notPayable", "notFound" or "error". A merge can pair one device's
 * code with another's `payability`, so the state comes from the result, which names its code.
 */
export function getPayabilityState(procedure) {
  if (procedure.code !== null && procedure.payability === 'error') return 'error';
  return getPayabilityResult(procedure)?.state ?? 'unknown';
}

export function isResultOutdated(result, now) {
  return now - result.checkedAt > OUTDATED_AFTER_MS;
}
