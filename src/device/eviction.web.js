import {listenToWindow} from './window_events';

// The browser makes this offer once, often before the database has opened.
let offer = null;
listenToWindow({beforeinstallprompt: event => (offer = event)});

// Asks the browser to keep the app's storage, and calls
// `listener({isPossible, install})` as the answer or the offer to install
// changes. Returns the function that stops it.
export function watchEviction(listener) {
  async function install() {
    offer.prompt();
    offer = null;
    await ask();
  }

  // Firefox puts the question to the user, who may never answer.
  async function ask() {
    for (const question of ['persisted', 'persist']) {
      const isKept = await navigator.storage[question]().catch(() => false);
      listener({isPossible: !isKept, install: offer && install});
    }
  }

  ask();
  return listenToWindow({beforeinstallprompt: ask, appinstalled: ask});
}
