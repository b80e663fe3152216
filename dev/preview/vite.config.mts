import path from 'node:path';

import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...SOURCE_EXTENSIONS.map(extension => `.web${extension}`), ...SOURCE_EXTENSIONS];
const moduleTypes = { '.js': 'jsx' } as const;

const WORKLET_LIBRARY = /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;
const WORKLET_SOURCE = /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\./;

/** Runs the Babel plugin that Metro runs, on the files that can contain a worklet. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isEligible = /\.[jt]sx?$/.test(id) && (!id.includes('node_modules') || WORKLET_LIBRARY.test(id));
    if (!isEligible || !WORKLET_SOURCE.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(REPOSITORY_ROOT, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { __DEV__: true, global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss(path.join(REPOSITORY_ROOT, 'tailwind.config.js'))] } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] } },
  build: { minify: false, emptyOutDir: true, rolldownOptions: { moduleTypes } },
  server: { port: 5173, strictPort: true },
});
