import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '../../../shared/components/AppTextInput';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { Divider } from '../../../shared/components/Divider';
import { FieldError } from '../../../shared/components/FieldError';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../../shared/theme';
import { useAutosavedField } from '../../records/useAutosavedField';

/** The title and body of a note. `buildCreationChanges` creates a new note on its first save. */
export function NoteFields({ noteId, buildCreationChanges, autoFocus }) {
  const bodyRef = useRef(null);
  const target = { collection: 'journalNotes', recordId: noteId, buildCreationChanges };
  const title = useAutosavedField({ ...target, field: 'title' });
  const body = useAutosavedField({ ...target, field: 'body' });
  const isSaved = title.isFocused ? title.isSaved : body.isSaved;

  return (
    <Card style={styles.card}>
      <AppTextInput
        aria-label="Title"
        placeholder="Title"
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current.focus()}
        style={styles.title}
        {...title.inputProps}
      />
      <FieldError message={title.error} />
      <Divider indent={0} />
      {/* A fixed height that scrolls by itself spares a layout of the whole text per keystroke. */}
      <AppTextInput
        ref={bodyRef}
        multiline
        scrollEnabled
        aria-label="Note"
        placeholder="What do you want to remember?"
        style={styles.body}
        {...body.inputProps}
      />
      <FieldError message={body.error} />
      {isSaved && <Badge icon={Check} label="Saved" tone="success" style={styles.savedBadge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: spacing.sm },
  title: { minHeight: MIN_TOUCH_SIZE, fontSize: typography.heading.fontSize, fontWeight: '700' },
  body: { flex: 1, height: 0 },
  savedBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
});
