import { NoteEditorScreen } from './screens/NoteEditorScreen';

export const journalRoutes = [
  { name: 'NoteEditor', path: 'journal/:noteId', section: 'Journal', component: NoteEditorScreen },
];
