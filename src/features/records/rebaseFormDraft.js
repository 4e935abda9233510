import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

/**
 * Moves a form's `draft` onto `currentBase`, `{ record, values }`. Edited fields keep the base that
 * the user saw, so sync still detects a conflict; the others take their current values.
 */
export function rebaseFormDraft({ base, values }, currentBase) {
  const editedNames = Object.keys(values).filter(
    (name) => !isEqual(values[name], base.values[name]),
  );
  const mergeEdited = (current, earlier) => ({
    ...omit(current, editedNames),
    ...pick(earlier, editedNames),
  });
  const record = currentBase.record && {
    ...mergeEdited(currentBase.record, base.record),
    fieldUpdatedAt: mergeEdited(currentBase.record.fieldUpdatedAt, base.record.fieldUpdatedAt),
  };
  return {
    base: { record, values: mergeEdited(currentBase.values, base.values) },
    values: mergeEdited(currentBase.values, values),
  };
}
