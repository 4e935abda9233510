import { ImportScreen } from './screens/ImportScreen';
import { PasteNotesScreen } from './screens/PasteNotesScreen';
import { PastePreviewScreen } from './screens/PastePreviewScreen';

export const importRoutes = [
  { name: 'Import', path: 'import', section: 'Settings', component: ImportScreen },
  { name: 'PasteNotes', path: 'import/notes', section: 'Settings', component: PasteNotesScreen },
  {
    name: 'PastePreview',
    path: 'import/notes/preview',
    section: 'Settings',
    component: PastePreviewScreen,
  },
];
