import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { readFileBytes, removeTemporaryFile } from './files';
import { getResizeConstraint } from '../../domain/photos';

const JPEG_QUALITY = 0.8;

/**
 * Resolves to `{ bytes, width, height }` of an upright JPEG within the size limit. Small images are
 * re-encoded too, which drops their location data.
 */
export async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const constraint = getResizeConstraint(image);
    if (constraint) {
      image.release();
      image = await context.resize(constraint).renderAsync();
    }
    const {
      uri: jpegUri,
      width,
      height,
    } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const bytes = await readFileBytes(jpegUri);
    removeTemporaryFile(jpegUri);
    return { bytes, width, height };
  } finally {
    image?.release();
    context.release();
  }
}
