import { buildFileName } from '../../domain/fileName';
import { PHOTO_LABELS } from '../../domain/photos';
import { createOutgoingFile } from '../../services/device/files';

/** Copies a local photo to an outgoing file named like "Total knee - Back table 2.jpg". */
export async function exportPhoto({ store, photoLibrary }, photo, photoIndex) {
  const procedureTitle = store.getRecord('procedures', photo.procedureId)?.title ?? '';
  const name = buildFileName(
    [procedureTitle, `${PHOTO_LABELS[photo.label]} ${photoIndex + 1}`],
    'jpg',
  );
  const file = createOutgoingFile(name, 'image/jpeg');
  file.appendBytes(await photoLibrary.files.readBytes(photo.id));
  return file;
}
