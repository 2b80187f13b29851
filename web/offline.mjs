// The build's settings for installing the browser app and opening it offline.
import escapeRegExp from 'lodash/escapeRegExp.js';
import common from '../src/locales/en/common.json' with {type: 'json'};
import {APP_PATHS} from '../src/rules/routes.js';

const paths = APP_PATHS.map(path => escapeRegExp(path).replace('\\*', '.*'));

// These are copied into the service worker as text, so each stands alone.
const giveUpOnServer = {
  requestWillFetch: async ({request}) =>
    new Request(request, {signal: AbortSignal.timeout(3000)}),
  // A proxy answers for a server that is down.
  fetchDidSucceed: async ({response}) => {
    if (response.status >= 400) {
      throw new Error('The page is unavailable');
    }
    return response;
  },
};

const icon = (size, purpose) => ({
  src: `/icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

export const OFFLINE = {
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    name: common.app.name,
    short_name: 'Feedback',
    background_color: '#FFFFFF',
    theme_color: '#FFFFFF',
    icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,wasm,svg,ttf}'],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    inlineWorkboxRuntime: true,
    // An open page has loaded all its scripts, so a new build can take over at
    // once. The page is never reloaded under a writer.
    skipWaiting: true,
    clientsClaim: true,
    // The page comes from the server when it can, with the latest build and the
    // server's settings in it.
    navigateFallback: null,
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: new RegExp(`^https?://[^/]+(${paths.join('|')})([?#]|$)`),
        handler: 'NetworkOnly',
        options: {
          plugins: [giveUpOnServer],
          precacheFallback: {fallbackURL: '/index.html'},
        },
      },
    ],
  },
};
