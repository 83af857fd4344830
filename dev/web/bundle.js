import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import Metro from 'metro';
import { PROJECT_ROOT } from './projectRoot.js';

const DEFAULT_ENTRY = 'dev/browser/index.js';

// Metro's default reporter prints a logo and progress bars.
const ERROR_REPORTER = {
  update(event) {
    if (event.type === 'bundling_error') {
      console.error(event.error.message);
    }
  },
};

const loadMetroConfig = async () => ({
  ...(await Metro.loadConfig({
    cwd: PROJECT_ROOT,
    config: path.join(PROJECT_ROOT, 'dev/metro.config.cjs'),
  })),
  reporter: ERROR_REPORTER,
});

/**
 * Writes a release bundle of `entry` (relative to the project root) to
 * `outputFile`. It is not minified, so that stack traces stay readable.
 */
export const buildWebBundle = async ({ entry, outputFile }) => {
  const config = await loadMetroConfig();
  await mkdir(path.dirname(outputFile), { recursive: true });
  await Metro.runBuild(config, {
    entry,
    platform: 'web',
    dev: false,
    minify: false,
    bundleOut: outputFile,
  });
};

/** Serves a file written by buildWebBundle. Returns the script's URL. */
const registerPrebuiltBundle = (app, file) => {
  const scriptUrl = '/app/bundle.js';
  app.get(scriptUrl, (request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(createReadStream(file)),
  );
  return scriptUrl;
};

/** Serves `entry` through Metro, which rebuilds it on each reload. Returns the script's URL. */
const registerLiveBundle = async (app, entry) => {
  const metro = await Metro.createConnectMiddleware(await loadMetroConfig());
  const bundlePath = `/${entry.replace(/\.js$/, '')}`;
  const forwardToMetro = (request, reply) => {
    reply.hijack();
    metro.middleware(request.raw, reply.raw, error => reply.raw.destroy(error));
  };
  app.get(`${bundlePath}.bundle`, forwardToMetro);
  app.get(`${bundlePath}.map`, forwardToMetro);
  app.addHook('onClose', () => metro.end());
  return `${bundlePath}.bundle?platform=web&dev=true`;
};

export const registerBundle = (app, { file, entry = DEFAULT_ENTRY }) =>
  file ? registerPrebuiltBundle(app, file) : registerLiveBundle(app, entry);
