import { useState } from 'react';

import { selectSortedNotes } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { spacing } from '../../../shared/theme';
import { useAddNote } from '../useAddNote';
import { NoteRow } from './NoteRow';

const PAGE_SIZE = 5;

/** Lists the notes whose `linkField` equals that of `links`. A new note gets all of `links`. */
export function LinkedNotes({ linkField, links }) {
  const addNote = useAddNote();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const notes = selectSortedNotes(useCollection('journalNotes')).filter(
    (note) => note[linkField] === links[linkField],
  );

  return (
    <>
      <SectionHeader
        title={`Journal · ${notes.length}`}
        action={{ label: 'Add note', onPress: () => addNote(links) }}
      />
      {notes.length > 0 && (
        <RowGroup dividerIndent={spacing.lg}>
          {notes.slice(0, visibleCount).map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
        </RowGroup>
      )}
      {notes.length > visibleCount && (
        <Button
          variant="text"
          label="Show older notes"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
