const {expect} = require('@playwright/test');
const account = require('./tour/account');
const condensing = require('./tour/condensing');
const library = require('./tour/library');
const revising = require('./tour/revising');
const setUp = require('./tour/set_up');

// Each visit starts where the one before it ended.
const VISITS = [...setUp, ...condensing, ...revising, ...library, ...account];

// Calls `check(name)` on every screen, kind of sheet and banner, at 320 points wide.
async function visitEveryScreen(page, check) {
  await page.setViewportSize({width: 320, height: 640});
  async function see(name, landmark) {
    await expect(landmark).toBeVisible();
    await check(name);
  }
  for (const visit of VISITS) {
    await visit(page, see);
  }
}

module.exports = {visitEveryScreen};
