import { build, preview } from 'vite';

const VITE_OPTIONS = {
  configFile: 'dev/vite.config.mts',
  logLevel: 'error',
} as const;

/** Builds the browser preview and serves it on loopback. */
export async function serveProductionBuild() {
  await build(VITE_OPTIONS);
  const server = await preview(VITE_OPTIONS);
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no local URL');
  }
  return { url, close: () => server.close() };
}
