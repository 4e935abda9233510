import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { exportPhoto } from './exportPhoto';
import { useSession } from '../../services/hooks';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { useShareConfirmation } from '../records/useShareConfirmation';
import { useTask } from '../records/useTask';

/** Returns the viewer's Share and Delete actions. */
export function usePhotoActions(photo, { photoIndex, hasFile }) {
  const session = useSession();
  const confirmShare = useShareConfirmation();
  const deleteRecord = useDeleteRecord('photos');
  const { runTask } = useTask('Couldn’t share the photo');

  async function sharePhoto() {
    if (!(await confirmShare('Share this photo?'))) return;
    const file = await exportPhoto(session, photo, photoIndex);
    await file.share();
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
