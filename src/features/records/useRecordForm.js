import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { rebaseFormDraft } from './rebaseFormDraft';
import { useFormDraft } from './useFormDraft';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';

/**
 * A validated form that creates a record or edits `record`, keeps a draft under `formId`, and asks
 * before discarding changes. `onSave` receives `{ values, changedValues, loadedRecord }`;
 * `loadedRecord` is the record as the form first showed it, the base for `buildUpdateChanges`.
 */
export function useRecordForm({ formId, record, schema, initialValues, onSave }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { initialDraft, saveDraft, removeDraft } = useFormDraft(formId);
  const [{ base, values: draftValues }] = useState(() => {
    const currentBase = { record, values: initialValues };
    return initialDraft ? rebaseFormDraft(initialDraft, currentBase) : { base: currentBase };
  });
  const { control, formState, getValues, handleSubmit, reset, setFocus, setValue, subscribe } =
    useForm({
      resolver: standardSchemaResolver(schema),
      defaultValues: base.values,
    });
  const isSavedRef = useRef(false);

  useEffect(() => {
    if (draftValues) reset(draftValues, { keepDefaultValues: true });
  }, [draftValues, reset]);

  useEffect(() => {
    function handleValuesChange({ values }) {
      if (isSavedRef.current) return;
      saveDraft(isEqual(values, base.values) ? null : { base, values });
    }
    return subscribe({ formState: { values: true }, callback: handleValuesChange });
  }, [base, saveDraft, subscribe]);

  function confirmDiscard() {
    return dialog.confirmAction({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      tone: 'danger',
    });
  }

  useUnloadWarning(formState.isDirty);
  usePreventRemove(formState.isDirty, async ({ data }) => {
    if (!isSavedRef.current && !(await confirmDiscard())) return;
    removeDraft();
    navigation.dispatch(data.action);
  });

  function saveValues(values) {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    const changedValues = pickBy(
      values,
      (_value, name) => !isEqual(getValues(name), base.values[name]),
    );
    onSave({ values, changedValues, loadedRecord: base.record });
    removeDraft();
  }

  return {
    control,
    setFocus,
    setValue: (name, value) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted }),
    submit: () => handleSubmit(saveValues)(),
    hasRestoredDraft: Boolean(initialDraft),
  };
}
