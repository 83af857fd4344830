import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { waitForOutput } from './childProcess.js';

const SERVER_ENTRY = fileURLToPath(
  new URL('../../server/main.js', import.meta.url),
);

/**
 * Runs the production server with the environment `variables`. Resolves to the
 * child process, with its `url`, or rejects with its output if it exits first.
 */
export async function startServerProcess(variables) {
  const child = spawn(process.execPath, [SERVER_ENTRY], {
    env: { ...process.env, LOG_LEVEL: 'info', ...variables },
  });
  const output = await waitForOutput(child, 'Server ready');
  const [, url] = /"address":"([^"]+)"/.exec(output);
  return Object.assign(child, { url });
}
