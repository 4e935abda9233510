import { unzipSync } from 'fflate';

import { writeArchives } from './writeArchives';

function createFile() {
  const chunks = [];
  return { chunks, appendBytes: (chunk) => chunks.push(chunk) };
}

test('a large export is split into parts that each have the JSON', async () => {
  const { files } = await writeArchives({
    createFile,
    jsonBytes: new Uint8Array(1),
    photos: [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
    photoLibrary: {
      ensureFile: async () => true,
      files: { readBytes: async () => new Uint8Array(10) },
    },
    onProgress: jest.fn(),
    maxPhotoBytes: 25,
  });

  expect(files.map(({ chunks }) => Object.keys(unzipSync(Buffer.concat(chunks))))).toEqual([
    ['scrubfolio.json', 'photos/a.jpg', 'photos/b.jpg'],
    ['scrubfolio.json', 'photos/c.jpg'],
  ]);
});
