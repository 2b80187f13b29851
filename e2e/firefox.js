// The core job in Firefox, which Playwright can drive only in a build of its own.
// It needs a built app, and Firefox and geckodriver on the PATH.
const assert = require('node:assert/strict');
const {test} = require('node:test');
const {By, Key, until} = require('selenium-webdriver');
const firefox = require('selenium-webdriver/firefox');
const {startApp} = require('./support/fixtures');

const WAIT_MS = 30_000;

test('two readers’ notes make a card in Firefox, and outlast a reload', async context => {
  const app = await startApp();
  context.after(app.stop);
  const driver = firefox.Driver.createSession(
    new firefox.Options().addArguments('-headless'),
    // Named, so that Selenium downloads no driver.
    new firefox.ServiceBuilder('geckodriver').build(),
  );
  context.after(() => driver.quit());

  const shown = name =>
    By.css(
      `:is([aria-label="${name}"], [aria-label^="${name},"]):not([aria-hidden=true] *)`,
    );
  async function find(name) {
    const control = await driver.wait(
      until.elementLocated(shown(name)),
      WAIT_MS,
    );
    return driver.wait(until.elementIsVisible(control), WAIT_MS);
  }
  const tap = async name => (await find(name)).click();
  const type = async (name, ...keys) => (await find(name)).sendKeys(...keys);

  await driver.get(app.url);
  await tap('Use without account');
  await tap('Create project');
  await type('Title', 'Novel', Key.ENTER);
  await tap('Novel');
  for (const reader of ['Reader A', 'Reader B']) {
    await tap('Add feedback');
    await tap('Choose reader');
    await type('Find or add reader', reader, Key.ENTER);
    await find(`Choose reader, ${reader}`);
    await type('Note 1', 'The middle drags');
    await tap('Tags for note 1');
    await type('Find or add tag', 'pacing', Key.ENTER);
    await tap('Save');
    await find(`The middle drags, ${reader}`);
  }
  await driver.navigate().refresh();
  await tap('Agreement');
  assert.match(
    await (await find('pacing')).getAttribute('aria-label'),
    /^pacing, 2 of 2 readers, 100%, 2 notes/,
  );
});
