import Camera from 'lucide-react-native/icons/camera';

import { describePhoto } from '../../../domain/photos';
import { useRecord, useSession } from '../../../services/hooks';
import { ListRow } from '../../../shared/components/ListRow';
import { TextButtonRow } from '../../../shared/components/TextButtonRow';

export function UnsentPhotoRow({ photo, hasFailed }) {
  const { photoLibrary } = useSession();
  const procedure = useRecord('procedures', photo.procedureId);
  const retryAction = {
    label: 'Retry upload',
    onPress: () => photoLibrary.setUploadState(photo.id, undefined),
  };
  return (
    <ListRow
      icon={Camera}
      tone={hasFailed ? 'danger' : 'accent'}
      title={procedure?.title ?? 'Photo'}
      subtitle={`Photo · ${describePhoto(photo)}`}
    >
      <TextButtonRow actions={hasFailed ? [retryAction] : []} />
    </ListRow>
  );
}
