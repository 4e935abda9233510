import pTimeout from 'p-timeout';

const TRANSFER_TIMEOUT_MS = 120_000;

export class TransferError extends Error {}

/** Transfers photo files through the functions. */
export function createMediaClient({ getIdToken, getFunctionUrl, callFunction }) {
  async function sendRequest(photoId, options) {
    const response = await fetch(`${getFunctionUrl('photoFile')}?photoId=${photoId}`, {
      ...options,
      headers: { ...options.headers, Authorization: `Bearer ${await getIdToken()}` },
    });
    if (!response.ok) {
      throw new Error(`photoFile responded to photoId ${photoId} with status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  }

  async function requestPhotoFile(photoId, options) {
    const controller = new AbortController();
    try {
      return await pTimeout(sendRequest(photoId, { ...options, signal: controller.signal }), {
        milliseconds: TRANSFER_TIMEOUT_MS,
      });
    } catch (error) {
      controller.abort();
      throw new TransferError(`${options.method} of photo ${photoId} failed`, { cause: error });
    }
  }

  return {
    uploadFile: (photoId, bytes) =>
      requestPhotoFile(photoId, {
        method: 'PUT',
        body: bytes,
        headers: { 'Content-Type': 'image/jpeg' },
      }),
    downloadFile: (photoId) => requestPhotoFile(photoId, { method: 'GET' }),
    copySourceFile: (photoId) => callFunction('copyPhotoFile', { photoId }),
  };
}
