import {readSecret, removeSecret, writeSecret} from '../../src/device/secrets';
import {phone, resetPhone} from '../doubles/phone';

afterEach(resetPhone);

test('keeps a secret in the keychain alone, until it is removed', async () => {
  await writeSecret('tokens', 'abc');
  expect(await readSecret('tokens')).toBe('abc');
  expect([...phone.storage.values()]).not.toContain('abc');
  await removeSecret('tokens');
  expect(await readSecret('tokens')).toBeNull();
});

test('forgets what an earlier install left in the keychain', async () => {
  phone.keychain.set('tokens', 'old');
  const [, old] = await Promise.all([
    writeSecret('other', 'new'),
    readSecret('tokens'),
  ]);
  expect(old).toBeNull();
  expect(await readSecret('other')).toBe('new');
});

test('works again after a failure', async () => {
  phone.isDiskFull = true;
  await expect(writeSecret('tokens', 'abc')).rejects.toThrow();
  phone.isDiskFull = false;
  await writeSecret('tokens', 'abc');
  expect(await readSecret('tokens')).toBe('abc');
});
