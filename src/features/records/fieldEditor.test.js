import { createFieldEditor } from './fieldEditor';
import { createOfflineStore } from '../../../tests/support/imports';
import { buildCreateChanges, buildUpdateChanges } from '../../domain/changes';
import { selectDraftNames } from '../../services/store/stateSelectors';

const TARGET = { collection: 'journalNotes', recordId: 'note', field: 'title' };
let store;
let editor;

beforeEach(() => {
  jest.useFakeTimers();
  store = createOfflineStore();
  store.commitChanges(buildCreateChanges('journalNotes', 'note', { title: 'Heparin 5000' }));
  editor = createFieldEditor(store, TARGET);
  editor.handleFocus();
});

function receiveTitle(title) {
  store.commitChanges(
    buildUpdateChanges('journalNotes', store.getRecord('journalNotes', 'note'), { title }),
  );
  editor.discardStaleEdit();
}

test('an editor drops a draft that another editor has resolved', () => {
  editor.handleChangeText('x'.repeat(201));
  editor.handleBlur();
  const otherEditor = createFieldEditor(store, TARGET);
  otherEditor.handleChangeText('Heparin');
  otherEditor.handleBlur();

  editor.discardStaleEdit();

  expect(editor.state.getState().edit).toBeNull();
});

test('a field follows an incoming change once typing has stopped for a minute', async () => {
  editor.handleChangeText('Heparin 4000');
  editor.saveText();
  receiveTitle('Heparin 3000');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(editor.state.getState().edit).toBeNull();
});

test('an editor leaves the draft of another editor alone', () => {
  const otherEditor = createFieldEditor(store, TARGET);
  editor.handleChangeText('x'.repeat(201));
  editor.handleBlur();

  otherEditor.handleChangeText('Heparin');
  otherEditor.handleBlur();

  expect(selectDraftNames(store.getState())).toHaveLength(1);
});
