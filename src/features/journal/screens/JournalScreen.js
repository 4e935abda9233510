import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import groupBy from 'lodash/groupBy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';

import { selectSortedNotes } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { GroupedList } from '../../../shared/components/GroupedList';
import { TabScreen } from '../../../shared/layout/TabScreen';
import { CollectionEmptyState } from '../../records/components/CollectionEmptyState';
import { useCountSubtitle } from '../../records/useCountSubtitle';
import { NoteRow } from '../components/NoteRow';
import { useAddNote } from '../useAddNote';

function groupNotesByMonth(sortedNotes) {
  const notesByMonth = groupBy(sortedNotes, ({ createdAt }) =>
    startOfMonth(createdAt).toISOString(),
  );
  return Object.entries(notesByMonth).map(([key, items]) => ({
    key,
    title: format(items[0].createdAt, 'MMMM yyyy'),
    items,
  }));
}

export function JournalScreen() {
  const addNote = useAddNote();
  const notes = selectSortedNotes(useCollection('journalNotes'));
  const groups = useMemo(() => groupNotesByMonth(notes), [notes]);
  const subtitle = useCountSubtitle('journalNotes', notes.length);
  const addAction = { label: 'Add note', icon: Plus, onPress: addNote };
  const isEmpty = notes.length === 0;

  return (
    <TabScreen title="Journal" subtitle={subtitle} addAction={isEmpty ? null : addAction}>
      {isEmpty ? (
        <CollectionEmptyState
          collection="journalNotes"
          icon={NotebookPen}
          title="Keep what you learn"
          message="Write down what worked after a case, and link it to the surgeon or the card."
          actions={[addAction]}
        />
      ) : (
        <GroupedList
          groups={groups}
          renderItem={(note) => <NoteRow note={note} />}
          hasSeparateCards
        />
      )}
    </TabScreen>
  );
}
