// The addresses of the browser app's screens. Its service worker answers these
// when the server can't, and leaves all others, the API's among them, alone.
export const APP_PATHS = [
  '/',
  '/index.html',
  '/welcome',
  '/sign-in',
  '/premium',
  '/settings',
  '/settings/*',
  '/projects',
  '/projects/*',
];
