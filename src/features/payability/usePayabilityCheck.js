import without from 'lodash/without';
import { create } from 'zustand';

import { buildUpdateChanges } from '../../domain/changes';
import { getPayabilityState } from '../../domain/payability';
import { useLocalStore, useServices } from '../../services/hooks';

const CHECK_TIMEOUT_MS = 9_000;

const useRunningChecks = create(() => ({ checkKeys: [] }));
const getCheckKey = ({ id, code }) => `${id}:${code}`;

/** Returns the payability state of `procedure`, or "checking". */
export function usePayabilityState(procedure) {
  const isChecking = useRunningChecks(({ checkKeys }) =>
    checkKeys.includes(getCheckKey(procedure)),
  );
  return isChecking ? 'checking' : getPayabilityState(procedure);
}

/** Returns `checkPayability(procedureId)`, which checks that card's saved code and stores the outcome. */
export function usePayabilityCheck() {
  const store = useLocalStore();
  const { callFunction, connectivity } = useServices();

  async function requestValues(code) {
    const failedValues = { payability: 'error' };
    if (!connectivity.state.getState().isOnline) return failedValues;
    return callFunction('checkPayability', { code }, { timeoutMs: CHECK_TIMEOUT_MS }).then(
      (result) => ({
        payability: result.state,
        payabilityCheckedAt: result.checkedAt,
        payabilityResult: result,
      }),
      () => failedValues,
    );
  }

  return async function checkPayability(procedureId) {
    const procedure = store.getRecord('procedures', procedureId);
    const checkKey = getCheckKey(procedure);
    if (procedure.code === null || useRunningChecks.getState().checkKeys.includes(checkKey)) return;

    useRunningChecks.setState(({ checkKeys }) => ({ checkKeys: [...checkKeys, checkKey] }));
    const values = await requestValues(procedure.code);
    const currentProcedure = store.getRecord('procedures', procedureId);
    if (currentProcedure.code === procedure.code) {
      store.commitChanges(buildUpdateChanges('procedures', currentProcedure, values));
    }
    useRunningChecks.setState(({ checkKeys }) => ({ checkKeys: without(checkKeys, checkKey) }));
  };
}
