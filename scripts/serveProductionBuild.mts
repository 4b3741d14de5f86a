import { join } from 'node:path';
import { build, preview } from 'vite';

/** Builds the browser preview and serves it on loopback. */
export async function serveProductionBuild(checkoutDirectory = '.') {
  const options = {
    configFile: join(checkoutDirectory, 'dev/vite.config.mts'),
    logLevel: 'error',
  } as const;
  await build(options);
  const server = await preview(options);
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no local URL');
  }
  return { url, close: () => server.close() };
}
