import path from 'node:path';

import { createTransport } from 'nodemailer';

import { getFunctionsUrl, getPorts } from '../environment.mjs';
import { createDiskMediaStore } from './diskMediaStore.js';

/** The local stand-ins for the services that production configures. */
export function createDevDependencies() {
  const ports = getPorts(Number(process.env.APP_PORT));
  const functionsUrl = getFunctionsUrl('127.0.0.1', ports);
  return {
    mailTransport: createTransport(`smtp://127.0.0.1:${ports.smtp}`, {
      from: 'Scrubfolio <no-reply@scrubfolio.example>',
    }),
    mediaStore: createDiskMediaStore({
      directory: path.join(process.env.DATA_DIRECTORY, 'media'),
      baseUrl: `${functionsUrl}/signedMedia`,
    }),
    settings: {
      portalUrl: `http://localhost:${ports.app}`,
      androidFingerprints: [],
      photoLinkBaseUrl: `${functionsUrl}/api-photoLink`,
    },
  };
}
