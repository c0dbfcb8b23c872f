import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from '../waitUntil.js';
import { registerCleanup } from './cleanup.js';

/** Runs server/main.js on a free port, with `variables` as its whole environment. */
export function spawnServerProcess(variables) {
  const child = spawn(process.execPath, ['server/main.js'], { env: { PORT: '0', ...variables } });
  const exitCode = once(child, 'close').then(([code]) => code);
  const chunks = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => chunks.push(chunk));

  /** Resolves to the exit code. */
  function stopProcess(signal) {
    child.kill(signal);
    return exitCode;
  }

  registerCleanup(() => stopProcess('SIGKILL'));
  return { exitCode, stopProcess, getOutput: () => chunks.join('') };
}

/** Like spawnServerProcess, and resolves with `baseUrl` once the server is listening. */
export async function startServerProcess(variables) {
  const serverProcess = spawnServerProcess(variables);
  const [, port] = await waitUntil(() =>
    serverProcess.getOutput().match(/Listening on port (\d+)|did not start/),
  );
  if (!port) throw new Error(serverProcess.getOutput());
  return { ...serverProcess, baseUrl: `http://127.0.0.1:${port}` };
}
