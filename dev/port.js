import { once } from 'node:events';
import { createServer } from 'node:net';
import { SettingsError } from '../server/settings.js';

const DEFAULT_PORT = 3000;

/** Resolves to PORT or the default port, or rejects if it can't be listened on. */
export async function getAvailablePort(environment) {
  const portText = environment.PORT || DEFAULT_PORT;
  const port = Number(portText);
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    throw new SettingsError(
      `Cannot listen on port ${portText} (${error.code}): stop the program that uses it, or choose another, as in PORT=3100 npm run dev.`,
    );
  }
  await once(server.close(), 'close');
  return port;
}
