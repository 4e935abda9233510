import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { useLocalStore } from '../../services/hooks';
import { DRAFT_PREFIX } from '../../services/store/storageLayout';
import { useBackgroundListener } from '../../shared/hooks/useBackgroundListener';

const DRAFT_DELAY_MS = 500;

/** Keeps a form's unsaved state on the device, so that it survives a crash or an expired sign-in. */
export function useFormDraft(formId) {
  const store = useLocalStore();
  const draftName = `${DRAFT_PREFIX}${formId}/form`;
  const [initialDraft] = useState(() => store.getState().deviceValues[draftName]);
  const saveDraft = useMemo(
    () => debounce((draft) => store.setDeviceValue(draftName, draft), DRAFT_DELAY_MS),
    [store, draftName],
  );

  useEffect(() => () => saveDraft.flush(), [saveDraft]);
  useBackgroundListener(saveDraft.flush);

  function removeDraft() {
    saveDraft.cancel();
    store.setDeviceValue(draftName, null);
  }

  return { initialDraft, saveDraft, removeDraft };
}
