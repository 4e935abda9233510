import { FirstSyncState } from './FirstSyncState';
import { useIsCollectionComplete } from '../../../services/hooks';
import { EmptyState } from '../../../shared/components/EmptyState';

/** An EmptyState that appears only once `collection` is known to be empty. */
export function CollectionEmptyState({ collection, ...props }) {
  const isComplete = useIsCollectionComplete(collection);
  return isComplete ? (
    <EmptyState {...props} />
  ) : (
    <FirstSyncState collection={collection} actions={props.actions} />
  );
}
