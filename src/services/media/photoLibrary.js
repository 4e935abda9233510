import { createStore } from 'zustand/vanilla';

import { TransferError } from './mediaClient';

/**
 * Knows which photo files this device has, and downloads the others on request. `state.localIds` is
 * the set of the former. `state.uploadStates` maps a photo id to "uploading", "failed" or "done".
 */
export function createPhotoLibrary({ files, client, isServerReachable }) {
  const state = createStore(() => ({ isLoaded: false, localIds: new Set(), uploadStates: {} }));
  const downloads = new Map();
  const hasFile = (photoId) => state.getState().localIds.has(photoId);

  function addLocalIds(photoIds) {
    state.setState(({ localIds }) => ({ localIds: new Set([...localIds, ...photoIds]) }));
  }

  async function saveFile(photoId, bytes) {
    await files.writeBytes(photoId, bytes);
    addLocalIds([photoId]);
  }

  async function downloadFile(photoId) {
    try {
      await saveFile(photoId, await client.downloadFile(photoId));
      return true;
    } catch (error) {
      if (error instanceof TransferError) return false;
      throw error;
    } finally {
      downloads.delete(photoId);
    }
  }

  return {
    state,
    files,
    client,
    hasFile,
    saveFile,

    /** Picks up the files of an earlier launch, or of another browser tab. */
    async refreshLocalIds() {
      addLocalIds(await files.listPhotoIds());
      state.setState({ isLoaded: true });
    },

    /** Resolves to whether the device has the file of `photo`, after downloading it if it can. */
    async ensureFile({ id, uploadState }) {
      if (hasFile(id)) return true;
      if (uploadState !== 'done' || !isServerReachable()) return false;
      if (!downloads.has(id)) downloads.set(id, downloadFile(id));
      return downloads.get(id);
    },

    /** Removes each local file whose id satisfies `shouldRemove`. */
    async removeFiles(shouldRemove) {
      const removedIds = new Set([...state.getState().localIds].filter(shouldRemove));
      if (removedIds.size === 0) return;
      await Promise.all([...removedIds].map(files.removeFile));
      state.setState(({ localIds }) => ({
        localIds: new Set([...localIds].filter((id) => !removedIds.has(id))),
      }));
    },

    setUploadState(photoId, uploadState) {
      state.setState(({ uploadStates }) => ({
        uploadStates: { ...uploadStates, [photoId]: uploadState },
      }));
    },
  };
}
