import pickBy from 'lodash/pickBy';

import { createRecordId } from '../../services/createRecordId';
import { useOpenRecord } from '../records/useOpenRecord';

/** Returns `addNote(links)`. It opens the editor; the note exists only once something is entered. */
export function useAddNote() {
  const openRecord = useOpenRecord();
  return (links) => openRecord('journalNotes', createRecordId(), { isNew: true, ...pickBy(links) });
}
