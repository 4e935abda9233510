import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import findLast from 'lodash/findLast';

import { getRouteDefinition, TABS } from './routes';

/** Returns the sidebar section for the stack's `routes`, and the route in the detail pane. */
export function findActiveSection(routes) {
  const detailRoute = findLast(routes, (route) => !getRouteDefinition(route.name)?.isDialog);
  const tabsRoute = findLast(routes, (route) => route.name === 'Tabs');
  const tabName = getFocusedRouteNameFromRoute(tabsRoute) ?? TABS[0].name;
  const routeSection = getRouteDefinition(detailRoute.name)?.section ?? tabName;
  // The results stay beside a record that was opened from Search.
  const isSearchResult = tabName === 'Search' && TABS.some((tab) => tab.name === routeSection);
  return { section: isSearchResult ? tabName : routeSection, detailRoute };
}
