import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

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

export default defineConfig({
  root: 'web',
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    afterRnw,
  ],
  worker: {format: 'es', rolldownOptions: {checks}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
});
