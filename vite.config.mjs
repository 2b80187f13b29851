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
  resolve: {
    // The same icons as plain SVG, without a trip through react-native-svg.
    alias: [
      {
        find: /^lucide-react-native\/icons\/(.+)/,
        replacement: 'lucide-react/dist/esm/icons/$1.mjs',
      },
    ],
  },
  worker: {format: 'es', rolldownOptions: {checks}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
});
