import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// Libraries ship their browser builds as *.web.js. The app has no such files.
const EXTENSIONS = ['.web.js', '.js', '.jsx', '.mjs', '.json'];
const WORKLET_IMPORT = /from ['"]react-native-(reanimated|gesture-handler|worklets)['"]/;

const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform(code, filename) {
    if (filename.includes('node_modules') || !WORKLET_IMPORT.test(code)) return null;
    return transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: 'dev/web',
    cacheDir: '../../build/vite-cache',
    plugins: [workletsPlugin],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    build: {
      outDir: `../../build/web-${mode}`,
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
    },
  };
});
