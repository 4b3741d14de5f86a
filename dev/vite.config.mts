import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** `.web.js` comes first to select the libraries' own browser files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;
const BUNDLER_CHECKS = { bundlerTimings: false };
const APP_MODULES = /^(?!.*\/node_modules\/).*\.tsx?$/;
const GESTURE_HANDLER_MODULES = /\/react-native-gesture-handler\/lib\/.*\.js$/;

/** Reanimated finds a worklet's dependencies in the closure that Babel records. */
function compileWorklets(modulePatterns: RegExp[]): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: modulePatterns,
        code: /worklet|react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    clearScreen: false,
    plugins: [react(), compileWorklets([APP_MODULES, GESTURE_HANDLER_MODULES])],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The scanner does not follow `new Worker()`, and a dependency that is
      // discovered after start-up reloads the page.
      entries: ['index.html', 'workers/*.worker.ts'],
      // These locate their WebAssembly files relative to their own URL.
      exclude: ['@sqlite.org/sqlite-wasm', 'onnxruntime-web'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
        plugins: [compileWorklets([GESTURE_HANDLER_MODULES])],
      },
    },
    worker: { format: 'es', rolldownOptions: { checks: BUNDLER_CHECKS } },
    server: { host: '127.0.0.1' },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      // One chunk, so that a loaded preview needs no further request.
      chunkSizeWarningLimit: 4096,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: BUNDLER_CHECKS,
      },
    },
  };
});
