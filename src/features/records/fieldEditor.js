import debounce from 'lodash/debounce';
import { createStore } from 'zustand/vanilla';

import { getFieldValue } from '../../domain/changes';
import { COLLECTIONS } from '../../domain/collections';
import { buildRevisionChanges } from '../../domain/revisions';
import { DRAFT_PREFIX } from '../../services/store/storageLayout';

const AUTOSAVE_DELAY_MS = 800;
const AUTOSAVE_MAX_DELAY_MS = 5_000;
const IDLE_DELAY_MS = 60_000;

/**
 * Edits one text field of a record. While the user types, the editor holds the text itself, so an
 * incoming change cannot replace it. Text over the limit is stored as a draft on the device.
 * `buildCreationChanges`, if given, creates the record on the first save.
 */
export function createFieldEditor(store, { collection, recordId, field, buildCreationChanges }) {
  const { maxLength } = COLLECTIONS[collection].textFields[field];
  const draftName = `${DRAFT_PREFIX}${collection}/${recordId}/${field}`;
  // `edit` is null while the field shows the store's value.
  const state = createStore(() => ({
    edit: store.getState().deviceValues[draftName] ?? null,
    isFocused: false,
    isSaved: false,
  }));
  let hasDraft = state.getState().edit !== null;
  let idleTimer = null;
  const scheduleSave = debounce(saveText, AUTOSAVE_DELAY_MS, { maxWait: AUTOSAVE_MAX_DELAY_MS });

  function getOrStartEdit() {
    const { edit } = state.getState();
    if (edit) return edit;
    const record = store.getRecord(collection, recordId);
    const text = record ? getFieldValue(record, field) : '';
    const baseUpdatedAt = record?.fieldUpdatedAt[field] ?? null;
    return { text, savedText: text, baseUpdatedAt, needsRevision: text !== '' };
  }

  function buildMissingRecordChanges() {
    return store.getRecord(collection, recordId) ? [] : buildCreationChanges();
  }

  function buildEditChanges({ text, savedText, baseUpdatedAt, needsRevision }) {
    const target = { collection, recordId, field };
    const revision = { ...target, text: savedText, textUpdatedAt: baseUpdatedAt, reason: 'edit' };
    return [
      { ...target, value: text, baseUpdatedAt },
      ...buildMissingRecordChanges(),
      ...(needsRevision ? buildRevisionChanges(revision, Date.now()) : []),
    ];
  }

  function saveText() {
    scheduleSave.cancel();
    const { edit } = state.getState();
    if (!edit) return;
    if (edit.text.length > maxLength) {
      // A draft is reachable only through its record.
      store.commitChanges(buildMissingRecordChanges());
      store.setDeviceValue(draftName, edit);
      hasDraft = true;
      return;
    }
    if (edit.text !== edit.savedText) {
      const [{ updatedAt }] = store.commitChanges(buildEditChanges(edit)).changes;
      state.setState({
        edit: {
          text: edit.text,
          savedText: edit.text,
          baseUpdatedAt: updatedAt,
          needsRevision: false,
        },
      });
      store.flushWrites().then((isSaved) => state.setState({ isSaved }));
    }
    if (hasDraft) store.setDeviceValue(draftName, null);
    hasDraft = false;
  }

  /** A caret left in the field must not keep another device's change off the screen. */
  function discardStaleEdit() {
    const { edit } = state.getState();
    // Another editor of the same field may have resolved the draft.
    hasDraft &&= draftName in store.getState().deviceValues;
    if (!edit || hasDraft || idleTimer !== null) return;
    const record = store.getRecord(collection, recordId);
    if (record && getFieldValue(record, field) !== edit.text) state.setState({ edit: null });
  }

  function finishEdit() {
    clearTimeout(idleTimer);
    idleTimer = null;
    saveText();
    discardStaleEdit();
  }

  return {
    state,
    maxLength,
    draftName,
    saveText,
    discardStaleEdit,

    handleFocus() {
      state.setState({ isFocused: true, isSaved: false });
    },

    handleChangeText(text) {
      state.setState({ edit: { ...getOrStartEdit(), text }, isSaved: false });
      scheduleSave();
      clearTimeout(idleTimer);
      idleTimer = setTimeout(finishEdit, IDLE_DELAY_MS);
    },

    handleBlur() {
      finishEdit();
      state.setState(({ edit }) => ({ edit: hasDraft ? edit : null, isFocused: false }));
    },
  };
}
