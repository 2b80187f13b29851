function load({isDev = true, ...changes}) {
  jest.resetModules();
  jest.doMock('../../app.json', () => ({
    ...jest.requireActual('../../app.json'),
    ...changes,
  }));
  jest.replaceProperty(globalThis, '__DEV__', isDev);
  return {
    ...require('../../src/device/settings'),
    ...require('../../src/device/billing'),
  };
}

afterEach(() => jest.restoreAllMocks());

test('an empty address means that there is no backend', () => {
  expect(load({serverUrl: ''}).hasServer).toBe(false);
  expect(load({serverUrl: 'https://example.com/'})).toMatchObject({
    hasServer: true,
    settings: {serverUrl: 'https://example.com'},
  });
});

test.each(['purchase', 'restore'])(
  'a debug build answers %s with the local receipt',
  async action => {
    const {billing} = load({localBilling: true});
    expect(billing.isAvailable).toBe(true);
    expect(await billing.isPremium()).toBe(false);
    expect(await billing[action]()).toEqual({
      store: 'local',
      receipt: 'premium',
    });
    expect(await billing.isPremium()).toBe(true);
  },
);

test('a release build sells nothing, whatever app.json says', async () => {
  const {billing} = load({localBilling: true, isDev: false});
  expect(billing.isAvailable).toBe(false);
  await expect(billing.purchase()).rejects.toMatchObject({code: 'unavailable'});
  await expect(billing.restore()).rejects.toMatchObject({code: 'unavailable'});
  expect(await billing.isPremium()).toBe(false);
});
