import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import {
  compactVerify,
  decodeJwt,
  decodeProtectedHeader,
  errors,
  importX509,
} from 'jose';
import { z } from 'zod';

import type { InvalidReceipt } from '../StoreVerifier';

/** The SHA-256 fingerprint of Apple Root CA - G3. */
export const APPLE_ROOT_FINGERPRINT =
  '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

// Apple's root also issues developer certificates; only these extensions mark the App Store's.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

const certificateSchema = z
  .base64()
  .transform(der => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([
  certificateSchema,
  certificateSchema,
  certificateSchema,
]);
const signedDateSchema = z.object({ signedDate: z.number() });

async function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
  date: Date,
): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    certificate.verify({ publicKey: issuer, date })
  );
}

async function isTrustedChain(
  [leaf, intermediate, root]: z.output<typeof chainSchema>,
  rootFingerprint: string,
  date: Date,
): Promise<boolean> {
  const fingerprint = Buffer.from(await root.getThumbprint('SHA-256'));
  return (
    fingerprint.toString('hex') === rootFingerprint &&
    intermediate.getExtension(INTERMEDIATE_OID) !== null &&
    leaf.getExtension(LEAF_OID) !== null &&
    (await isIssuedBy(intermediate, root, date)) &&
    (await isIssuedBy(leaf, intermediate, date))
  );
}

/** Verifies a JWS from the App Store, without a network request, and parses its payload. */
export async function verifySignedPayload<Payload>(
  jws: string,
  payloadSchema: z.ZodType<Payload>,
  rootFingerprint: string,
): Promise<{ status: 'verified'; payload: Payload } | InvalidReceipt> {
  try {
    const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const payload = decodeJwt(jws);
    // A transaction outlives its leaf certificate, so validity is checked at `signedDate`.
    const { signedDate } = signedDateSchema.parse(payload);
    if (!(await isTrustedChain(chain, rootFingerprint, new Date(signedDate)))) {
      return { status: 'invalid', reason: 'untrusted_chain' };
    }
    const leafKey = await importX509(chain[0].toString('pem'), 'ES256');
    await compactVerify(jws, leafKey, { algorithms: ['ES256'] });
    return { status: 'verified', payload: payloadSchema.parse(payload) };
  } catch (error) {
    const isBadSignature =
      error instanceof errors.JWSSignatureVerificationFailed;
    return {
      status: 'invalid',
      reason: isBadSignature ? 'bad_signature' : 'malformed',
    };
  }
}
