// @peculiar/x509 needs this loaded first.
import 'reflect-metadata';
import assert from 'node:assert/strict';
import {X509Certificate} from 'node:crypto';
import {X509Certificate as ParsedCertificate} from '@peculiar/x509';
import {compactVerify, decodeProtectedHeader} from 'jose';
import * as z from 'zod';
import {APPLE_ROOT} from './apple_root.js';

// Without these marks, any certificate under Apple's root would pass.
const RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_CA = '1.2.840.113635.100.6.2.1';

const CHAIN = z.array(z.string()).length(3);

const isIssuedBy = (certificate, issuer) =>
  issuer.ca &&
  certificate.checkIssued(issuer) &&
  certificate.verify(issuer.publicKey);

const hasExtension = (certificate, oid) =>
  new ParsedCertificate(certificate.raw).getExtension(oid) !== null;

const isValidAt = ({validFrom, validTo}, time) =>
  Date.parse(validFrom) <= time && time <= Date.parse(validTo);

// The root that comes with a receipt is ignored.
async function openSignedData(jws, root) {
  const [leaf, intermediate] = CHAIN.parse(decodeProtectedHeader(jws).x5c)
    .slice(0, 2)
    .map(der => new X509Certificate(Buffer.from(der, 'base64')));
  assert(isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate));
  assert(hasExtension(intermediate, DEVELOPER_RELATIONS_CA));
  assert(hasExtension(leaf, RECEIPT_SIGNER));
  const {payload} = await compactVerify(jws, leaf.publicKey, {
    algorithms: ['ES256'],
  });
  const data = JSON.parse(Buffer.from(payload));
  assert(
    [leaf, intermediate, root].every(each => isValidAt(each, data.signedDate)),
  );
  return data;
}

export function appStoreReceiptReader({
  bundleId,
  productId,
  allowSandbox,
  root = APPLE_ROOT,
}) {
  const schema = z.object({
    bundleId: z.literal(bundleId),
    productId: z.literal(productId),
    environment: z.enum(['Production', ...(allowSandbox ? ['Sandbox'] : [])]),
    originalTransactionId: z.string().min(1),
    transactionId: z.string().min(1),
    signedDate: z.int(),
    expiresDate: z.int().optional(),
    revocationDate: z.int().optional(),
  });

  return async ({signedTransaction}) => {
    const transaction = schema.parse(
      await openSignedData(signedTransaction, root),
    );
    return {
      purchaseId: `${transaction.environment}:${transaction.originalTransactionId}`,
      transactionId: transaction.transactionId,
      revision: transaction.signedDate,
      state: transaction.revocationDate === undefined ? 'paid' : 'refunded',
      endsAt: transaction.expiresDate ?? null,
    };
  };
}
