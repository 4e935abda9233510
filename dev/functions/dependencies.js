import { createTransport } from 'nodemailer';

import { getPorts } from '../environment.mjs';

/** The local stand-ins for the services that production configures. */
export function createDevDependencies() {
  const ports = getPorts(Number(process.env.APP_PORT));
  return {
    mailTransport: createTransport(`smtp://127.0.0.1:${ports.smtp}`, {
      from: 'Scrubfolio <no-reply@scrubfolio.example>',
    }),
    settings: { portalUrl: `http://localhost:${ports.app}` },
  };
}
