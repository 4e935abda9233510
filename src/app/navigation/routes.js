import { procedureRoutes } from '../../features/procedures/routes';
import { ProcedureListScreen } from '../../features/procedures/screens/ProcedureListScreen';
import { RECORD_TYPES } from '../../features/records/recordTypes';
import { settingsRoutes } from '../../features/settings/routes';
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
    hint: { title: 'Choose a surgeon', message: 'Their gloves, preferences and cards open here.' },
  },
  {
    name: 'Procedures',
    path: 'procedures',
    icon: RECORD_TYPES.procedures.icon,
    component: ProcedureListScreen,
    hint: { title: 'Choose a card', message: 'It opens here, ready to read or edit.' },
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
  ...settingsRoutes,
  ...syncStatusRoutes,
];

export function getRouteDefinition(routeName) {
  return STACK_ROUTES.find((route) => route.name === routeName);
}
