import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { exportPhoto } from './exportPhoto';
import { useSession } from '../../services/hooks';
import { Button } from '../../shared/components/Button';
import { DialogBody } from '../../shared/dialogs/DialogBody';
import { useDialog } from '../../shared/dialogs/useDialog';
import { PatientInformationNotice } from '../records/components/PatientInformationNotice';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { useTask } from '../records/useTask';

/** Returns the viewer's Share and Delete actions. */
export function usePhotoActions(photo, { photoIndex, hasFile }) {
  const session = useSession();
  const { showDialog } = useDialog();
  const deleteRecord = useDeleteRecord('photos');
  const { runTask } = useTask('Couldn’t share the photo');

  async function sharePhoto() {
    const isConfirmed = await showDialog({
      title: 'Share this photo?',
      renderContent: (closeDialog) => (
        <DialogBody>
          <PatientInformationNotice />
          <Button label="Share" icon={Share} onPress={() => closeDialog(true)} />
        </DialogBody>
      ),
    });
    if (isConfirmed) await (await exportPhoto(session, photo, photoIndex)).share();
  }

  function deletePhoto() {
    return deleteRecord(photo.id, {
      title: 'Delete this photo?',
      message: 'Links to it that you shared stop working.',
    });
  }

  return [
    { label: 'Share photo', icon: Share, isDisabled: !hasFile, onPress: () => runTask(sharePhoto) },
    { label: 'Delete', icon: Trash2, onPress: deletePhoto },
  ];
}
