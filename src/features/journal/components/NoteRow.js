import { format } from 'date-fns/format';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatRecordTitle } from '../../../domain/recordTitle';
import { useLocalState } from '../../../services/hooks';
import { ActionRow } from '../../../shared/components/ActionRow';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { spacing } from '../../../shared/theme';
import { RECORD_TYPES } from '../../records/recordTypes';
import { useOpenRecord } from '../../records/useOpenRecord';
import { formatNoteLink, NOTE_LINKS } from '../noteLinks';
import { useDeleteNoteAction } from '../useDeleteNoteAction';

const EXCERPT_LENGTH = 400;

export const NoteRow = memo(function NoteRow({ note }) {
  const openRecord = useOpenRecord();
  const deleteAction = useDeleteNoteAction(note.id);
  const linkNames = useLocalState(
    useShallow(({ records }) => NOTE_LINKS.map((link) => formatNoteLink(note, link, records))),
  );
  const excerpt = note.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();

  return (
    <ActionRow
      itemId={note.id}
      title={formatRecordTitle('journalNotes', note)}
      titleDetail={format(note.createdAt, 'MMM d')}
      trailing={null}
      actions={[deleteAction]}
      onPress={() => openRecord('journalNotes', note.id)}
    >
      {excerpt !== '' && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
          {excerpt}
        </AppText>
      )}
      {linkNames.some(Boolean) && (
        <WrappingRow style={styles.links}>
          {NOTE_LINKS.map(
            ({ collection }, linkIndex) =>
              linkNames[linkIndex] && (
                <Badge
                  key={collection}
                  icon={RECORD_TYPES[collection].icon}
                  label={linkNames[linkIndex]}
                />
              ),
          )}
        </WrappingRow>
      )}
    </ActionRow>
  );
});

const styles = StyleSheet.create({
  links: { gap: 6, marginTop: spacing.sm },
});
