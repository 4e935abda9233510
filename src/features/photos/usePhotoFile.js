import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { reportError } from '../../services/errorReporting';
import { useIsConnected, useSession } from '../../services/hooks';

function getFileStatus({ isUploaded, isLocal, localUploadState, isDownloadFailed, isLoaded }) {
  if (!isLoaded) return 'loading';
  if (isUploaded && isLocal) return 'ready';
  if (isUploaded) return isDownloadFailed ? 'notDownloaded' : 'loading';
  return localUploadState ?? (isLocal ? 'pending' : 'remotePending');
}

/**
 * Returns a photo's `uri`, downloading its file if needed. `status` is "ready", "loading",
 * "notDownloaded", "pending", "uploading", "failed" or "remotePending" (not yet sent by its device).
 */
export function usePhotoFile({ id, uploadState }) {
  const { photoLibrary } = useSession();
  const isConnected = useIsConnected();
  const [file, setFile] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const { isLoaded, isLocal, localUploadState } = useStore(
    photoLibrary.state,
    useShallow((state) => ({
      isLoaded: state.isLoaded,
      isLocal: state.localIds.has(id),
      localUploadState: state.uploadStates[id],
    })),
  );

  // A download is attempted again whenever one of these changes.
  const attemptKey = [id, uploadState, isConnected, isLocal, retryCount].join();

  useEffect(() => {
    let isCurrent = true;
    async function loadFile() {
      const isAvailable = await photoLibrary.ensureFile({ id, uploadState });
      const uri = isAvailable ? await photoLibrary.files.getDisplayUri(id) : null;
      if (isCurrent) setFile({ id, uri, attemptKey });
    }
    if (isLoaded) loadFile().catch(reportError);
    return () => {
      isCurrent = false;
    };
  }, [attemptKey, id, isLoaded, photoLibrary, uploadState]);

  function retryTransfer() {
    photoLibrary.setUploadState(id, undefined);
    setRetryCount(retryCount + 1);
  }

  const uri = file?.id === id ? file.uri : null;
  const isDownloadFailed = file?.attemptKey === attemptKey && !uri;
  const isUploaded = uploadState === 'done' || localUploadState === 'done';
  return {
    uri,
    retryTransfer,
    status: getFileStatus({ isUploaded, isLocal, localUploadState, isDownloadFailed, isLoaded }),
  };
}
