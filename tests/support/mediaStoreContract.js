import { randomUUID } from 'node:crypto';

import pRetry from 'p-retry';

const BYTES = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80]);

/** Defines the tests that every MediaStore must pass. */
export function defineMediaStoreContract(getStore) {
  let store;
  let key;

  beforeEach(async () => {
    store = getStore();
    key = `contract/${randomUUID()}.jpg`;
    await store.put(key, BYTES, 'image/jpeg');
  });

  afterEach(() => store.delete(key));

  test('get returns the stored bytes and content type', async () => {
    expect(await store.get(key)).toEqual({ bytes: BYTES, contentType: 'image/jpeg' });
  });

  test('put replaces an existing file', async () => {
    await store.put(key, Buffer.from('new'), 'text/plain');

    expect((await store.get(key)).bytes.toString()).toBe('new');
  });

  test('get returns null after delete', async () => {
    await store.delete(key);

    expect(await store.get(key)).toBeNull();
  });

  test('delete accepts a missing file', async () => {
    await expect(store.delete('contract/missing.jpg')).resolves.toBeUndefined();
  });

  test('a 7-day signed URL serves the file', async () => {
    const response = await fetch(await store.signedUrl(key, 604_800));

    expect(Buffer.from(await response.arrayBuffer())).toEqual(BYTES);
  });

  test('a URL signed for another key is refused', async () => {
    const url = await store.signedUrl(key.replace('.jpg', '.png'), 60);

    expect((await fetch(url.replace('.png', '.jpg'))).status).toBe(403);
  });

  test('a signed URL expires', async () => {
    const url = await store.signedUrl(key, 1);

    await pRetry(async () => expect((await fetch(url)).status).toBe(403), {
      retries: 20,
      factor: 1,
      minTimeout: 250,
    });
  });

  test('a ttl over 7 days is refused', async () => {
    await expect(store.signedUrl(key, 604_801)).rejects.toThrow('received 604801');
  });
}
