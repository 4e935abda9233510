import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createFieldEditor } from './fieldEditor';
import { getFieldValue } from '../../domain/changes';
import { getLengthError } from '../../domain/text';
import { useLocalState, useLocalStore } from '../../services/hooks';
import { useBackgroundListener } from '../../shared/hooks/useBackgroundListener';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';

/**
 * Binds a text input to a field that saves on blur, after a pause, on leaving and on backgrounding.
 * `target` is read once, so give the component a `key` if its record can change.
 */
export function useAutosavedField(target) {
  const store = useLocalStore();
  const [editor] = useState(() => createFieldEditor(store, target));
  const { edit, isFocused, isSaved } = useStore(editor.state);
  const storedText = useLocalState((state) => {
    const record = state.records[target.collection].get(target.recordId);
    return record ? getFieldValue(record, target.field) : '';
  });
  const hasStoredDraft = useLocalState((state) => editor.draftName in state.deviceValues);

  useEffect(() => editor.discardStaleEdit(), [editor, hasStoredDraft, storedText]);
  // React Native skips onBlur when an input unmounts or its screen is covered.
  useFocusEffect(useCallback(() => editor.handleBlur, [editor]));
  useBackgroundListener(editor.saveText);
  useUnloadWarning(edit !== null && edit.text !== edit.savedText);

  const value = edit?.text ?? storedText;
  return {
    isFocused,
    isSaved,
    error: getLengthError(value, editor.maxLength),
    inputProps: {
      value,
      onChangeText: editor.handleChangeText,
      onFocus: editor.handleFocus,
      onBlur: editor.handleBlur,
    },
  };
}
