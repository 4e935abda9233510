import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { assertValidTtl } from '../../functions/src/media/mediaStore.js';

const SIGNING_KEY = 'scrubfolio-development-only';

/** A MediaStore in `directory`. `handleRequest` serves its signed URLs, which start with `baseUrl`. */
export function createDiskMediaStore({ directory, baseUrl }) {
  const getPaths = (key) => [path.join(directory, key), path.join(directory, `${key}.type`)];
  const computeSignature = (key, expiresAt) =>
    createHmac('sha256', SIGNING_KEY).update(`${key}\n${expiresAt}`).digest('hex');

  async function readStoredFile(key) {
    const [filePath, typePath] = getPaths(key);
    if (!existsSync(filePath)) return null;
    return { bytes: await readFile(filePath), contentType: await readFile(typePath, 'utf8') };
  }

  return {
    get: readStoredFile,

    async put(key, bytes, contentType) {
      const [filePath, typePath] = getPaths(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(typePath, contentType);
      await writeFile(filePath, bytes);
    },

    async delete(key) {
      for (const filePath of getPaths(key)) await rm(filePath, { force: true });
    },

    async signedUrl(key, ttlSeconds) {
      assertValidTtl(ttlSeconds);
      const expiresAt = Date.now() + ttlSeconds * 1000;
      return `${baseUrl}/?${new URLSearchParams({ key, expiresAt, signature: computeSignature(key, expiresAt) })}`;
    },

    async handleRequest(request, response) {
      const { key, expiresAt, signature } = Object.fromEntries(
        new URL(request.url, baseUrl).searchParams,
      );
      if (signature !== computeSignature(key, expiresAt) || Number(expiresAt) <= Date.now()) {
        response.writeHead(403).end('The signature is wrong or has expired.');
        return;
      }
      const file = await readStoredFile(key);
      if (file) response.writeHead(200, { 'Content-Type': file.contentType }).end(file.bytes);
      else response.writeHead(404).end('No such file.');
    },
  };
}
