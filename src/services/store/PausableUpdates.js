import { useLayoutEffect, useMemo } from 'react';

import { SubscribeContext, useSubscribe } from '../hooks';
import { createPausableSubscription } from './pausableSubscription';

/** While `isPaused`, changes to the local store do not re-render `children`. */
export function PausableUpdates({ isPaused, children }) {
  const subscribe = useSubscribe();
  const subscription = useMemo(() => createPausableSubscription(subscribe), [subscribe]);
  useLayoutEffect(() => subscription.setPaused(isPaused), [isPaused, subscription]);
  return <SubscribeContext value={subscription.subscribe}>{children}</SubscribeContext>;
}
