import app from '../../app.json';

export const settings = {
  serverUrl: app.serverUrl.replace(/\/$/, ''),
  signInProviders: app.signInProviders,
  localBilling: __DEV__ && app.localBilling,
  appVersion: app.version,
};

export const hasServer = settings.serverUrl !== '';
