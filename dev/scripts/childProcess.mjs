import { spawn } from 'node:child_process';
import { once } from 'node:events';

const OFFLINE_EXPO_VARIABLES = {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Starts a process. `exit` resolves to its exit code; `stop` interrupts it and waits. */
export function startProcess(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const exit = once(child, 'exit').then(([exitCode]) => exitCode ?? 1);
  return {
    child,
    exit,
    stop() {
      child.kill('SIGINT');
      return exit;
    },
  };
}

export function startExpo(args, { env, ...options } = {}) {
  return startProcess(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    env: { ...OFFLINE_EXPO_VARIABLES, ...env },
    ...options,
  });
}
