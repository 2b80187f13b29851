// CommonJS, so that Playwright and plain Node scripts can both load it.
const {Launcher} = require('chrome-launcher');

function findChrome() {
  try {
    return process.env.CHROME_PATH || Launcher.getFirstInstallation();
  } catch {
    // On Linux chrome-launcher throws when it finds none.
    return undefined;
  }
}

const launchOptions = {
  // Left undefined, Playwright uses the browser that it downloaded.
  executablePath: findChrome(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};

module.exports = {launchOptions};
