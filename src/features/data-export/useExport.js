import { format } from 'date-fns/format';
import { useState } from 'react';

import { writeArchive } from './writeArchive';
import { buildExport } from '../../domain/exportFormat';
import { selectActiveRecords } from '../../domain/selectors';
import { formatCount } from '../../domain/text';
import { createOutgoingFile } from '../../services/device/files';
import { useProfile, useSession } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useTask } from '../records/useTask';

function createExportFile(extension) {
  return createOutgoingFile(
    `Scrubfolio ${format(Date.now(), 'yyyy-MM-dd')}.${extension}`,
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
    const file = createExportFile('zip');
    const photos = selectActiveRecords(store.getState().records.photos);
    const missingCount = await writeArchive(file, {
      jsonBytes: encodeExport(),
      photos,
      photoLibrary,
      onProgress: setProgress,
    });
    if (missingCount === 0 || (await confirmMissingPhotos(missingCount))) await file.share();
  }

  return {
    isExporting: isRunning,
    progress: isRunning ? progress : null,
    exportJson: () => runTask(shareJson),
    exportArchive: () => runTask(shareArchive),
  };
}
