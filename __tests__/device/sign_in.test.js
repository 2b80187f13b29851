import {createHash} from 'node:crypto';
import {Linking, Platform} from 'react-native';
import {requestIdentity} from '../../src/device/sign_in';
import {ANSWER_GRACE_MS} from '../../src/device/sign_in_attempt';
import {phone, resetPhone} from '../doubles/phone';

jest.mock('../../src/device/settings', () => ({
  settings: {serverUrl: 'https://feedback.example.com'},
}));

const listeners = new Set();
const emit = event => listeners.forEach(listener => listener(event));
const startUrl = () => new URL(phone.browser.url);
const nonceHash = () => startUrl().searchParams.get('nonceHash');
const comeBackWith = (query, hash = nonceHash()) =>
  emit({url: `writerfeedback://identity?nonceHash=${hash}&${query}`});

beforeEach(() => {
  jest.useFakeTimers();
  Linking.addEventListener.mockImplementation((type, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
});

afterEach(() => {
  jest.useRealTimers();
  resetPhone();
});

test('opens the backend with a hash, and returns the token with its nonce', async () => {
  const pending = requestIdentity('apple');
  expect(startUrl().href).toBe(
    `https://feedback.example.com/auth/platform/start?provider=apple&client=phone&nonceHash=${nonceHash()}`,
  );
  const sentHash = nonceHash();
  comeBackWith('identityToken=a.b-_.c');
  const identity = await pending;
  expect(identity).toEqual({
    provider: 'apple',
    identityToken: 'a.b-_.c',
    nonce: expect.stringMatching(/^[\w-]{43}$/),
  });
  expect(createHash('sha256').update(identity.nonce).digest('hex')).toBe(
    sentHash,
  );
  expect(phone.browser === null).toBe(Platform.OS === 'ios');
  expect(listeners.size).toBe(0);
});

test('ignores the answer to another attempt, and other links', async () => {
  const pending = requestIdentity('google');
  comeBackWith('identityToken=other', '0'.repeat(64));
  emit({url: 'writerfeedback://identity?%zz'});
  emit({
    url: `https://example.com/?nonceHash=${nonceHash()}&identityToken=other`,
  });
  comeBackWith('identityToken=own');
  expect((await pending).identityToken).toBe('own');
});

test('gives null when the user cancels at the provider', async () => {
  const pending = requestIdentity('google');
  comeBackWith('error=cancelled');
  expect(await pending).toBeNull();
});

test('gives null when the user closes the browser', async () => {
  const pending = requestIdentity('google');
  phone.browser.close();
  await jest.advanceTimersByTimeAsync(ANSWER_GRACE_MS);
  expect(await pending).toBeNull();
});

test('takes an answer that comes a moment after the browser has closed', async () => {
  const pending = requestIdentity('google');
  const hash = nonceHash();
  await jest.advanceTimersByTimeAsync(10 * ANSWER_GRACE_MS);
  phone.browser.close();
  await jest.advanceTimersByTimeAsync(ANSWER_GRACE_MS - 1);
  comeBackWith('identityToken=late', hash);
  expect((await pending).identityToken).toBe('late');
});

test('fails when the provider does, or no browser opens', async () => {
  const pending = requestIdentity('apple');
  comeBackWith('error=failed');
  await expect(pending).rejects.toMatchObject({code: 'sign_in_failed'});

  phone.hasBrowser = false;
  await expect(requestIdentity('apple')).rejects.toMatchObject({
    code: 'sign_in_failed',
  });
  expect(listeners.size).toBe(0);
});
