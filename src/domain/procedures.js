import { buildCreateChanges, buildUpdateChanges } from './changes.js';
import { buildRelinkChanges } from './links.js';

/** Builds the changes that create a card and link it to `values.surgeonIds`, on both sides. */
export function buildCreateProcedureChanges(procedureId, { surgeonIds, ...values }) {
  return [
    ...buildCreateChanges('procedures', procedureId, values),
    ...buildRelinkChanges(procedureId, [], surgeonIds),
  ];
}

/** Builds the change that marks `procedure` as confirmed at the current time. */
export function buildConfirmationChanges(procedure) {
  return buildUpdateChanges('procedures', procedure, { confirmedAt: Date.now() });
}
