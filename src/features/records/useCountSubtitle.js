import { RECORD_TYPES } from './recordTypes';
import { formatCount } from '../../domain/text';
import { useIsCollectionComplete } from '../../services/hooks';

/** Returns a list's subtitle, such as "34 surgeons". It never claims emptiness before a sync. */
export function useCountSubtitle(collection, count) {
  const isComplete = useIsCollectionComplete(collection);
  const { noun } = RECORD_TYPES[collection];
  if (count > 0) return formatCount(count, noun);
  return isComplete ? `No ${noun}s yet` : 'Loading…';
}
