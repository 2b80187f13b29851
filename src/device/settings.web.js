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

export const hasServer = Boolean(served);
