import {X509Certificate, createPublicKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {isIP} from 'node:net';
import {join, resolve} from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import {OperatorError} from './errors.js';
import {isLoopback} from './loopback.js';

const text = z.string().optional();
const flag = z.stringbool('must be 1 or 0').default(false);
const list = z.string().transform(value => value.match(/[^\s,]+/g) ?? []);

const wholeNumber = (min, max) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
};

const converted = (convert, message) =>
  z
    .string()
    .transform((value, context) => {
      try {
        return convert(value);
      } catch {
        context.addIssue(message);
        return z.NEVER;
      }
    })
    .optional();

const safeUrl = converted(value => new URL(value), 'must be a URL').refine(
  url => !url || url.protocol === 'https:' || isLoopback(url.hostname),
  'must use https',
);

const ADDRESS_BITS = {4: 32, 6: 128};

function isAddressRange(range) {
  const [, address, bits = 1] = /^(.*?)(?:\/(\d+))?$/.exec(range);
  return (
    range === 'loopback' || (bits >= 1 && bits <= ADDRESS_BITS[isIP(address)])
  );
}

const ENVIRONMENT = z.object({
  NODE_ENV: text,
  PORT: wholeNumber(0, 65535).default(4747),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default(envPaths('writer-feedback-organizer', {suffix: ''}).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TOKEN_SECRET: z
    .string()
    .min(32, 'must have at least 32 characters')
    .optional(),
  TRUST_PROXY: list
    .refine(
      ranges => ranges.every(isAddressRange),
      'must list addresses, CIDR ranges or "loopback"',
    )
    .optional(),
  LOGIN_LIMIT: wholeNumber(1, 1e9).default(10),
  HOURLY_LIMIT: wholeNumber(1, 1e9).default(30),
  ACCOUNT_ROWS: wholeNumber(1, 1e9).default(2_000_000),
  ACCOUNT_MEGABYTES: wholeNumber(1, 1e9).default(20_000),
  BILLING_LOCAL: flag,
  APPLE_CLIENT_IDS: list.default([]),
  APPLE_AUTHORIZE_URL: safeUrl,
  APPLE_KEYS_URL: safeUrl,
  GOOGLE_CLIENT_IDS: list.default([]),
  GOOGLE_AUTHORIZE_URL: safeUrl,
  GOOGLE_KEYS_URL: safeUrl,
  APP_STORE_BUNDLE_ID: text,
  APP_STORE_PRODUCT_ID: text,
  APP_STORE_SANDBOX: flag,
  APP_STORE_TEST_ROOT: converted(
    file => new X509Certificate(readFileSync(file)),
    'must name a certificate file',
  ),
  PLAY_PACKAGE_NAME: text,
  PLAY_PRODUCT_ID: text,
  PLAY_LICENSE_KEY: converted(
    key =>
      createPublicKey({
        key: Buffer.from(key, 'base64'),
        format: 'der',
        type: 'spki',
      }),
    'must be the base64 key from the Play Console',
  ),
});

const NEEDS = {
  DATABASE_URL: ['TOKEN_SECRET'],
  APP_STORE_BUNDLE_ID: ['APP_STORE_PRODUCT_ID'],
  APP_STORE_PRODUCT_ID: ['APP_STORE_BUNDLE_ID'],
  APP_STORE_TEST_ROOT: ['BILLING_LOCAL'],
  PLAY_PACKAGE_NAME: ['PLAY_PRODUCT_ID', 'PLAY_LICENSE_KEY'],
  PLAY_PRODUCT_ID: ['PLAY_PACKAGE_NAME'],
  PLAY_LICENSE_KEY: ['PLAY_PACKAGE_NAME'],
};

function findClashes(env) {
  const clashes = Object.entries(NEEDS).flatMap(([name, needed]) =>
    needed
      .filter(other => env[name] && !env[other])
      .map(other => `${name} needs ${other} to be set too.`),
  );
  const isPublic = !isLoopback(env.HOST) || env.NODE_ENV === 'production';
  if (env.BILLING_LOCAL && isPublic) {
    clashes.push(
      'BILLING_LOCAL gives premium away, so it needs a loopback HOST and a NODE_ENV other than production.',
    );
  }
  return clashes;
}

// An empty variable counts as unset.
export function readConfig(environment) {
  const {data: env, error} = ENVIRONMENT.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  const problems = error
    ? error.issues.map(({path, message}) => `${path[0]} ${message}.`)
    : findClashes(env);
  if (problems.length > 0) {
    throw new OperatorError([...new Set(problems)].join('\n'));
  }
  const dataDir = resolve(env.DATA_DIR);
  const provider = name => ({
    clientIds: env[`${name}_CLIENT_IDS`],
    authorizeUrl: env[`${name}_AUTHORIZE_URL`],
    keysUrl: env[`${name}_KEYS_URL`],
  });
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    databaseFile: join(dataDir, 'backend.sqlite'),
    filesDir: join(dataDir, 'files'),
    secretFile: join(dataDir, 'secret'),
    databaseUrl: env.DATABASE_URL,
    tokenSecret: env.TOKEN_SECRET,
    trustProxy: env.TRUST_PROXY,
    loginLimit: env.LOGIN_LIMIT,
    hourlyLimit: env.HOURLY_LIMIT,
    accountRows: env.ACCOUNT_ROWS,
    accountBytes: env.ACCOUNT_MEGABYTES * 1e6,
    localBilling: env.BILLING_LOCAL,
    providers: {apple: provider('APPLE'), google: provider('GOOGLE')},
    appStore: env.APP_STORE_BUNDLE_ID && {
      bundleId: env.APP_STORE_BUNDLE_ID,
      productId: env.APP_STORE_PRODUCT_ID,
      allowSandbox: env.APP_STORE_SANDBOX,
      root: env.APP_STORE_TEST_ROOT,
    },
    play: env.PLAY_PACKAGE_NAME && {
      packageName: env.PLAY_PACKAGE_NAME,
      productId: env.PLAY_PRODUCT_ID,
      licenseKey: env.PLAY_LICENSE_KEY,
    },
  };
}
