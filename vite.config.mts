import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** The `.web` extensions select the libraries' own browser files. src/ has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** react-native-flash-message ships JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

const WORKLET_PACKAGE_PATH =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|reorderable-list)\//;
const WORKLET_USAGE = /worklet|react-native-(reanimated|gesture-handler|keyboard-controller)/;

/** Applies the Worklets Babel plugin, which Metro applies on the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [filename] = id.split('?');
    const mayContainWorklets = filename.includes('node_modules/')
      ? WORKLET_PACKAGE_PATH.test(filename)
      : WORKLET_USAGE.test(code);
    if (!/\.[jt]sx?$/.test(filename) || !mayContainWorklets) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result!.code!, map: result!.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  plugins: [workletsPlugin, react()],
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    entries: ['index.html', 'standIns/solverWorker.ts'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    // The solver's stop flag is a SharedArrayBuffer, which requires cross-origin isolation.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
}));
