import { RECORD_TYPES } from './recordTypes';
import { formatCount } from '../../domain/text';
import { useHasPullFailed, useIsCollectionComplete, useIsConnected } from '../../services/hooks';

/** Returns a list's subtitle, such as "34 surgeons". It never claims emptiness before a sync. */
export function useCountSubtitle(collection, count) {
  const isComplete = useIsCollectionComplete(collection);
  const isOffline = useIsConnected() === false;
  const hasPullFailed = useHasPullFailed();
  const { noun } = RECORD_TYPES[collection];
  if (count > 0) return formatCount(count, noun);
  if (isComplete) return `No ${noun}s yet`;
  return isOffline || hasPullFailed ? 'Not downloaded yet' : 'Loading…';
}
