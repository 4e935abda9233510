import uniqueId from 'lodash/uniqueId';

import { fakeDevice } from '../fakeDevice';

export const SaveFormat = { JPEG: 'jpeg' };

function createImage(size) {
  async function saveAsync(options) {
    fakeDevice.imageSaveOptions = options;
    const uri = `file:///cache/${uniqueId('manipulated')}.jpg`;
    fakeDevice.files.set(uri, new Uint8Array([0xff, 0xd8, 0xff, 0xd9]));
    return { uri, ...size };
  }
  return { ...size, saveAsync, release: jest.fn() };
}

/** An image's size is part of its URI, as in "file:///4032x3024.heic". Any other is unreadable. */
export const ImageManipulator = {
  manipulate(uri) {
    const [width, height] = uri.match(/\d+/g)?.map(Number) ?? [];
    let scale = 1;
    const context = {
      release: jest.fn(),
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
        return context;
      },
      async renderAsync() {
        if (!height) throw new Error(`Could not load the image: ${uri}`);
        return createImage({
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        });
      },
    };
    return context;
  },
};
