import { format } from 'date-fns/format';
import { useState } from 'react';

import { writeArchives } from './writeArchives';
import { buildExport } from '../../domain/exportFormat';
import { selectActiveRecords } from '../../domain/selectors';
import { formatCount } from '../../domain/text';
import { createOutgoingFile } from '../../services/device/files';
import { useProfile, useSession } from '../../services/hooks';
import { selectDrafts } from '../../services/store/stateSelectors';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useTask } from '../records/useTask';

function createExportFile(extension, partNumber = 1) {
  const part = partNumber > 1 ? ` part ${partNumber}` : '';
  return createOutgoingFile(
    `Scrubfolio ${format(Date.now(), 'yyyy-MM-dd')}${part}.${extension}`,
    `application/${extension}`,
  );
}

export function useExport() {
  const { account, store, photoLibrary } = useSession();
  const profile = useProfile();
  const dialog = useDialog();
  const { isRunning, runTask } = useTask('Couldn’t export your data');
  const [progress, setProgress] = useState(null);

  function encodeExport() {
    const exportedAccount = {
      id: account.uid,
      email: account.email,
      displayName: profile?.displayName ?? '',
    };
    const data = buildExport({
      account: exportedAccount,
      records: store.getState().records,
      drafts: selectDrafts(store.getState()),
      now: Date.now(),
    });
    return new TextEncoder().encode(JSON.stringify(data, null, 2));
  }

  async function shareJson() {
    setProgress(null);
    const file = createExportFile('json');
    file.appendBytes(encodeExport());
    await file.share();
  }

  function confirmMissingPhotos(missingCount) {
    return dialog.confirmAction({
      title: `${formatCount(missingCount, 'photo')} couldn’t be included`,
      message:
        'Photos that aren’t on this device need a connection. Everything else is in the file.',
      confirmLabel: 'Export the rest',
    });
  }

  async function shareArchive() {
    const { files, missingCount } = await writeArchives({
      createFile: (partNumber) => createExportFile('zip', partNumber),
      jsonBytes: encodeExport(),
      photos: selectActiveRecords(store.getState().records.photos),
      photoLibrary,
      onProgress: setProgress,
    });
    if (missingCount > 0 && !(await confirmMissingPhotos(missingCount))) return;
    if (files.length > 1) {
      await dialog.showMessage({
        title: `Your export has ${files.length} parts`,
        message: 'Keep all of them. Each has some of your photos.',
      });
    }
    for (const file of files) await file.share();
  }

  return {
    isExporting: isRunning,
    progress: isRunning ? progress : null,
    exportJson: () => runTask(shareJson),
    exportArchive: () => runTask(shareArchive),
  };
}
