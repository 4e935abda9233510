import { millisecondsInDay } from 'date-fns/constants';

import { buildUpdateChanges } from './changes.js';

const OUTDATED_AFTER_MS = 90 * millisecondsInDay;

/** The values that a procedure takes whenever its code changes. */
const UNCHECKED_VALUES = {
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

/** Builds the changes that clear the result when the code of `procedure` is about to become `code`. */
export function buildResultResetChanges(procedure, code) {
  return code === procedure.code
    ? []
    : buildUpdateChanges('procedures', procedure, UNCHECKED_VALUES);
}

export function isResultOutdated(result, now) {
  return now - result.checkedAt > OUTDATED_AFTER_MS;
}
