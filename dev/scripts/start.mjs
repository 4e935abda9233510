import { DEFAULT_APP_PORT, getPorts } from '../environment.mjs';
import { startBackend } from './backend.mjs';
import { startExpo } from './childProcess.mjs';
import { runScript } from './runScript.mjs';
import { DEMO_EMAIL, seedDemoData } from '../seed/index.mjs';
import { DEMO_ADMIN_EMAIL } from '../seed/organization.mjs';

function printMessage({ to, subject }) {
  console.log(`\nE-mail to ${to}: ${subject}\n`);
}

await runScript(async (addCleanup) => {
  const ports = getPorts(Number(process.env.APP_PORT ?? DEFAULT_APP_PORT));

  console.log('Starting the Firebase emulators…');
  await startBackend(
    {
      ports,
      host: '0.0.0.0',
      dataDirectory: 'dev/.data',
      isPersistent: true,
      onMessage: printMessage,
    },
    addCleanup,
  );
  addCleanup(() => console.log('Saving the emulators’ data…'));
  await seedDemoData();

  console.log(`
  Portal       http://localhost:${ports.app}
  Inbox        http://localhost:${ports.inbox}
  Demo login   ${DEMO_EMAIL} (its code appears here and in the inbox)
  Demo admin   ${DEMO_ADMIN_EMAIL}
`);

  const expo = startExpo(['start', 'dev', '--port', String(ports.app), ...process.argv.slice(2)]);
  addCleanup(expo.stop);
  return expo.exit;
});
