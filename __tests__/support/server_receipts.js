import 'reflect-metadata';
import {
  KeyObject,
  generateKeyPairSync,
  randomUUID,
  sign,
  webcrypto,
} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {signJws} from './token_issuer.js';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const APP_ID = 'com.example.feedback';
const ASN1_NULL = Buffer.from([5, 0]);

async function certify(
  name,
  issuer,
  {isCa, mark, notAfter = new Date('2100-01-01')},
) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(isCa, undefined, true),
        ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return {keys, certificate};
}

export const makeRoot = () => certify('Test Root', null, {isCa: true});

// [leaf, intermediate, root], shaped like the App Store's but for `changes`.
export async function makeChain(root, changes = {}) {
  const intermediate = await certify('Test Intermediate', root, {
    isCa: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const leaf = await certify('Test Leaf', intermediate, {
    isCa: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...changes.leaf,
  });
  return [leaf, intermediate, root];
}

export function appleReceipt(
  chain,
  {id = randomUUID(), ...fields} = {},
  signer = chain[0],
) {
  const x5c = chain.map(({certificate}) => certificate.toString('base64'));
  const transaction = {
    bundleId: APP_ID,
    productId: 'premium',
    environment: 'Production',
    originalTransactionId: id,
    transactionId: id,
    signedDate: Date.now(),
    ...fields,
  };
  const key = KeyObject.from(signer.keys.privateKey);
  return {
    store: 'apple',
    signedTransaction: signJws({alg: 'ES256', x5c}, transaction, key),
  };
}

const playKeys = generateKeyPairSync('rsa', {modulusLength: 2048});

export function playReceipt(fields) {
  const purchase = {
    packageName: APP_ID,
    productId: 'premium',
    purchaseState: 0,
    purchaseToken: randomUUID(),
    ...fields,
  };
  // Indented, so that only the text as it was sent verifies.
  const purchaseData = JSON.stringify(purchase, null, 1);
  const signature = sign(
    'sha1',
    Buffer.from(purchaseData),
    playKeys.privateKey,
  );
  return {
    store: 'google',
    purchaseData,
    signature: signature.toString('base64'),
  };
}

export const STORE_ENV = {
  APP_STORE_BUNDLE_ID: APP_ID,
  APP_STORE_PRODUCT_ID: 'premium',
  PLAY_PACKAGE_NAME: APP_ID,
  PLAY_PRODUCT_ID: 'premium',
  PLAY_LICENSE_KEY: playKeys.publicKey
    .export({type: 'spki', format: 'der'})
    .toString('base64'),
};
