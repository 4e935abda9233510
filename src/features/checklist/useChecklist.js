import xor from 'lodash/xor';
import { useMemo, useState } from 'react';

import { buildChecklist } from './buildChecklist';
import {
  findCaseId,
  getSetupStateName,
  selectCurrentCases,
  UNSCHEDULED_CASE_ID,
} from './setupState';
import { playLightHaptic } from '../../services/device/haptics';
import { useDeviceValue, useLocalStore } from '../../services/hooks';

/** Returns the checklist of `procedure` for one case, and the functions that change its checks. */
export function useChecklist(procedure, appointmentId) {
  const store = useLocalStore();
  const stateName = getSetupStateName(procedure.id);
  const setupState = useDeviceValue(stateName);
  const [openedAt] = useState(Date.now);
  const cases = selectCurrentCases(setupState, openedAt);
  const [caseId] = useState(
    () =>
      appointmentId ??
      findCaseId({
        appointments: store.getState().records.appointments,
        procedureId: procedure.id,
        cases,
        now: openedAt,
      }),
  );
  const baseline = setupState?.baseline;
  const checkedIds = cases[caseId]?.checkedIds ?? [];

  function saveCase(caseState, newBaseline = baseline) {
    store.setDeviceValue(stateName, {
      baseline: newBaseline,
      cases: { ...cases, [caseId]: { ...caseState, updatedAt: Date.now() } },
    });
  }

  return {
    groups: useMemo(
      () => buildChecklist(procedure.sections, baseline),
      [procedure.sections, baseline],
    ),
    caseId,
    checkedIds,
    resetChecks: () => saveCase({ checkedIds: [] }),
    markFinished: () =>
      saveCase(
        { checkedIds: caseId === UNSCHEDULED_CASE_ID ? [] : checkedIds, isFinished: true },
        procedure.sections,
      ),

    toggleRow(rowId) {
      playLightHaptic();
      saveCase({ checkedIds: xor(checkedIds, [rowId]) });
    },
  };
}
