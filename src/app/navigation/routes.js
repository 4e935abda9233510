import Search from 'lucide-react-native/icons/search';

import { authRoutes } from '../../features/auth/routes';
import { checklistRoutes } from '../../features/checklist/routes';
import { exportRoutes } from '../../features/data-export/routes';
import { importRoutes } from '../../features/data-import/routes';
import { historyRoutes } from '../../features/history/routes';
import { journalRoutes } from '../../features/journal/routes';
import { JournalScreen } from '../../features/journal/screens/JournalScreen';
import { organizationRoutes } from '../../features/organization/routes';
import { payabilityRoutes } from '../../features/payability/routes';
import { photoRoutes } from '../../features/photos/routes';
import { procedureRoutes } from '../../features/procedures/routes';
import { ProcedureListScreen } from '../../features/procedures/screens/ProcedureListScreen';
import { RECORD_TYPES } from '../../features/records/recordTypes';
import { scheduleRoutes } from '../../features/schedule/routes';
import { ScheduleScreen } from '../../features/schedule/screens/ScheduleScreen';
import { SearchScreen } from '../../features/search/screens/SearchScreen';
import { settingsRoutes } from '../../features/settings/routes';
import { sharingRoutes } from '../../features/sharing/routes';
import { surgeonRoutes } from '../../features/surgeons/routes';
import { SurgeonListScreen } from '../../features/surgeons/screens/SurgeonListScreen';
import { syncStatusRoutes } from '../../features/sync-status/routes';

/** `hint` fills the wide portal's detail pane until something is chosen from the tab's list. */
export const TABS = [
  {
    name: 'Surgeons',
    path: 'surgeons',
    icon: RECORD_TYPES.surgeons.icon,
    component: SurgeonListScreen,
    hint: { title: 'No surgeon open', message: 'Gloves, preferences and cards show here.' },
  },
  {
    name: 'Procedures',
    path: 'procedures',
    icon: RECORD_TYPES.procedures.icon,
    component: ProcedureListScreen,
    hint: { title: 'No card open', message: 'Cards show here, ready to read or edit.' },
  },
  {
    name: 'Schedule',
    path: 'schedule',
    icon: RECORD_TYPES.appointments.icon,
    component: ScheduleScreen,
    hint: { title: 'No case open', message: 'Time, room, card and notes show here.' },
  },
  {
    name: 'Journal',
    path: 'journal',
    icon: RECORD_TYPES.journalNotes.icon,
    component: JournalScreen,
    hint: { title: 'No note open', message: 'Notes show here and save as you type.' },
  },
  {
    name: 'Search',
    path: 'search',
    icon: Search,
    component: SearchScreen,
    hint: { title: 'No result open', message: 'Press / on any screen to search.' },
  },
];

/**
 * The screens above the tabs: `{ name, path, component }`. On the wide portal, `section` names the
 * sidebar item and list to show beside the screen, and `isDialog` opens it over the current one,
 * filling the window if `isFullScreen`.
 */
export const STACK_ROUTES = [
  ...surgeonRoutes,
  ...procedureRoutes,
  ...payabilityRoutes,
  ...photoRoutes,
  ...sharingRoutes,
  ...scheduleRoutes,
  ...journalRoutes,
  ...checklistRoutes,
  ...historyRoutes,
  ...settingsRoutes,
  ...authRoutes,
  ...organizationRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...syncStatusRoutes,
];

export function getRouteDefinition(routeName) {
  return STACK_ROUTES.find((route) => route.name === routeName);
}
