import {constants} from 'node:zlib';
import {defineConfig} from 'vite';
import {compression, defineAlgorithm} from 'vite-plugin-compression2';
import {VitePWA} from 'vite-plugin-pwa';
import {rnw} from 'vite-plugin-rnw';
import {OFFLINE} from './web/offline.mjs';

// Babel is known to be the slow part; the build need not say so each time.
const checks = {bundlerTimings: false};

// Overrides two of rnw()'s settings, so it has to come after it.
const afterRnw = {
  name: 'after-rnw',
  config: () => ({
    // The SQLite worker has no `window`.
    define: {global: 'globalThis'},
    // A misspelt import should fail the build.
    build: {rolldownOptions: {shimMissingExports: false, checks}},
  }),
};

// Brotli's default quality takes seconds longer, to save a tenth.
const brotli = defineAlgorithm('brotliCompress', {
  params: {[constants.BROTLI_PARAM_QUALITY]: 9},
});

export default defineConfig({
  root: 'web',
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    afterRnw,
    VitePWA(OFFLINE),
    compression({
      include: /\.(js|css|wasm|ttf)$/,
      algorithms: ['gzip', brotli],
    }),
  ],
  worker: {format: 'es', rolldownOptions: {checks}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
});
