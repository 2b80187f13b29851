import app from '../../app.json';

// The backend writes this tag into the page that it serves.
const served = document.querySelector('meta[name="app-settings"]')?.content;

export const settings = {
  signInProviders: [],
  localBilling: false,
  appVersion: app.version,
  ...JSON.parse(served || '{}'),
  serverUrl: '',
};

// The browser app's backend is wherever it came from, even if it can't be reached.
export const hasServer = true;
