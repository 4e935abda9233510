import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** A problem that the developer can fix; it is printed as one line, without a stack trace. */
export class SetupError extends Error {}

const REQUIRED_COMMANDS = [
  { command: 'java -version', message: 'Java was not found. Install Java 17 or later.' },
  {
    command: 'firebase --version',
    message: 'The Firebase CLI was not found. Run: npm install --global firebase-tools@14',
  },
];

export function checkCommands() {
  for (const { command, message } of REQUIRED_COMMANDS) {
    const env = { ...process.env, NO_UPDATE_NOTIFIER: '1' };
    if (spawnSync(command, { shell: true, env }).status !== 0) throw new SetupError(message);
  }
}

export async function checkPorts(ports) {
  for (const [serviceName, port] of Object.entries(ports)) {
    const server = createServer().listen(port);
    await once(server, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} (${serviceName}) is busy. Free it, or set APP_PORT to move every service.`,
      );
    });
    await once(server.close(), 'close');
  }
}
