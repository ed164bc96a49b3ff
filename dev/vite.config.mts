import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const portOffset = process.env.NARU_PORT_OFFSET ?? '0';

/** Libraries pick their own browser code by the `.web.js` extension. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const ANIMATION_LIBRARY = /react-native-(reanimated|worklets|gesture-handler)/;

/** Without this Babel pass, animated styles never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.[jt]sx?$/, exclude: /build\/cache/ } },
    async handler(code, filename) {
      if (
        !ANIMATION_LIBRARY.test(filename + code) &&
        !code.includes("'worklet'")
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

// Serves the dev panel at /, the app at /preview/ and /backoffice/.
export default defineConfig({
  root: import.meta.dirname,
  cacheDir: `../build/cache/vite-${portOffset}`,
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [workletsPlugin],
  define: {
    __DEV__: true,
    global: 'globalThis',
    'import.meta.env.NARU_PORT_OFFSET': portOffset,
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    forwardConsole: false,
    // Compiles the app while the emulators start.
    warmup: { clientFiles: ['./preview/main.tsx'] },
  },
});
