import partition from 'lodash/partition';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectUnsentPhotos } from '../../domain/photos';
import { useDeviceValue, useLocalState, useSession } from '../../services/hooks';
import { selectDraftNames } from '../../services/store/stateSelectors';
import { UNSENT_DISPLAY_NAME } from '../../services/store/storageLayout';

/**
 * Lists what exists only on this device. An item is `{ id, type }`, where `type` is "mutation",
 * "photo", "displayName" or "draft". A mutation or photo item also has that value and `hasFailed`.
 */
export function useUnsyncedItems() {
  const { photoLibrary, syncEngine } = useSession();
  const { localIds, uploadStates } = useStore(photoLibrary.state);
  const refusals = useStore(syncEngine.status, (state) => state.refusals);
  const mutations = useLocalState((state) => state.mutations);
  const photos = useLocalState(
    useShallow((state) => selectUnsentPhotos(state.records.photos, localIds)),
  );
  const draftNames = useLocalState(useShallow(selectDraftNames));
  const hasUnsentName = useDeviceValue(UNSENT_DISPLAY_NAME) !== undefined;

  const items = [
    ...mutations.map((mutation) => ({
      id: mutation.id,
      type: 'mutation',
      mutation,
      hasFailed: refusals[mutation.id]?.attemptCount > 0,
    })),
    ...photos.map((photo) => ({
      id: photo.id,
      type: 'photo',
      photo,
      hasFailed: uploadStates[photo.id] === 'failed',
    })),
    ...(hasUnsentName ? [{ id: UNSENT_DISPLAY_NAME, type: 'displayName' }] : []),
  ];
  const [failedItems, pendingItems] = partition(items, 'hasFailed');
  return { failedItems, pendingItems, draftItems: draftNames.map((id) => ({ id, type: 'draft' })) };
}
