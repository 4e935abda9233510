import pick from 'lodash/pick';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildCreateChanges, buildUpdateChanges } from '../../../domain/changes';
import { formatDate } from '../../../services/dateFormat';
import { useIsCollectionLoaded, useLocalStore, useRecord } from '../../../services/hooks';
import { useMenuAction } from '../../../shared/dialogs/useMenuAction';
import { KeyboardAvoidingView, useIsKeyboardVisible } from '../../../shared/layout/keyboard';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { spacing } from '../../../shared/theme';
import { ConflictNotice } from '../../history/components/ConflictNotice';
import { useHistoryAction } from '../../history/useHistoryAction';
import { UnavailableRecordScreen } from '../../records/components/RecordGuard';
import { NoteFields } from '../components/NoteFields';
import { NoteLinkChips } from '../components/NoteLinkChips';
import { NOTE_LINKS } from '../noteLinks';
import { useDeleteNoteAction } from '../useDeleteNoteAction';

const HIDE_KEYBOARD_ACTION = {
  label: 'Hide keyboard',
  icon: KeyboardOff,
  onPress: () => Keyboard.dismiss(),
};

/** `note` is undefined until a new note has any content. */
function NoteEditor({ noteId, note, initialLinks }) {
  const store = useLocalStore();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const actions = [useHistoryAction('journalNotes', noteId), useDeleteNoteAction(noteId)];
  const menuAction = useMenuAction('This note', actions);

  function buildCreationChanges(values) {
    return buildCreateChanges('journalNotes', noteId, { ...initialLinks, ...values });
  }

  function saveLinks(links) {
    const currentNote = store.getRecord('journalNotes', noteId);
    store.commitChanges(
      currentNote
        ? buildUpdateChanges('journalNotes', currentNote, links)
        : buildCreationChanges(links),
    );
  }

  return (
    <PlainScreen
      title={note ? formatDate(note.createdAt) : 'New note'}
      headerActions={[isKeyboardVisible && HIDE_KEYBOARD_ACTION, note && menuAction].filter(
        Boolean,
      )}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
        <View style={[styles.content, !isKeyboardVisible && { marginBottom: insets.bottom }]}>
          <ConflictNotice collection="journalNotes" recordId={noteId} />
          {!isKeyboardVisible && (
            <NoteLinkChips links={note ?? initialLinks} onChange={saveLinks} />
          )}
          <NoteFields
            noteId={noteId}
            buildCreationChanges={buildCreationChanges}
            autoFocus={!note}
          />
        </View>
      </KeyboardAvoidingView>
    </PlainScreen>
  );
}

export function NoteEditorScreen({ route }) {
  const { noteId, isNew } = route.params;
  const note = useRecord('journalNotes', noteId);
  const isLoaded = useIsCollectionLoaded('journalNotes');
  const isEditable = note ? !note.deleted : isNew && isLoaded;
  if (!isEditable) return <UnavailableRecordScreen collection="journalNotes" record={note} />;

  const initialLinks = pick(
    route.params,
    NOTE_LINKS.map(({ field }) => field),
  );
  return <NoteEditor key={noteId} noteId={noteId} note={note} initialLinks={initialLinks} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flex: 1, gap: spacing.md, padding: spacing.lg },
});
