import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback, useContext } from 'react';

import { RECORD_TYPES } from './recordTypes';

/** Returns `openRecord(collection, recordId, extraParams)`, which pushes that record's screen. */
export function useOpenRecord() {
  const rootNavigation = useContext(NavigationContainerRefContext);

  return useCallback(
    (collection, recordId, extraParams) => {
      const { routeName, idParam } = RECORD_TYPES[collection];
      const params = { [idParam]: recordId, ...extraParams };
      const currentRoute = rootNavigation.getCurrentRoute();
      if (currentRoute.name === routeName && isEqual(currentRoute.params, params)) return;
      rootNavigation.dispatch(StackActions.push(routeName, params));
    },
    [rootNavigation],
  );
}
