import { ConflictScreen } from './screens/ConflictScreen';
import { HistoryScreen } from './screens/HistoryScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

const RECORD_PATH = ':collection(surgeons|procedures|appointments|journalNotes|photos)/:recordId';

export const historyRoutes = [
  { name: 'History', path: `history/${RECORD_PATH}`, isDialog: true, component: HistoryScreen },
  {
    name: 'Conflicts',
    path: `conflicts/${RECORD_PATH}`,
    isDialog: true,
    component: ConflictScreen,
  },
  {
    name: 'RecentlyDeleted',
    path: 'settings/recently-deleted',
    section: 'Settings',
    component: RecentlyDeletedScreen,
  },
];
