import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { type JWTPayload, SignJWT } from 'jose';

const DER_NULL = new Uint8Array([0x05, 0x00]);

export const CA_EXTENSION = new BasicConstraintsExtension(true);
export const INTERMEDIATE_EXTENSION = new Extension(
  '1.2.840.113635.100.6.2.1',
  false,
  DER_NULL,
);
const LEAF_EXTENSION = new Extension(
  '1.2.840.113635.100.6.11.1',
  false,
  DER_NULL,
);

interface Identity {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

async function createIdentity(
  subject: string,
  namedCurve: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const { privateKey, publicKey } = await crypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve },
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2030-01-01'),
    extensions,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
  });
  return { certificate, privateKey };
}

/** Generates a chain with the curves and extensions of Apple's, valid from 2020 to 2030. */
export async function createAppStoreSigner({
  intermediateExtensions = [CA_EXTENSION, INTERMEDIATE_EXTENSION],
  leafExtensions = [LEAF_EXTENSION],
} = {}) {
  const root = await createIdentity('CN=Root', 'P-384', [CA_EXTENSION]);
  const intermediate = await createIdentity(
    'CN=Intermediate',
    'P-384',
    intermediateExtensions,
    root,
  );
  const leaf = await createIdentity(
    'CN=Leaf',
    'P-256',
    leafExtensions,
    intermediate,
  );
  const chain = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  const rootFingerprint = await root.certificate.getThumbprint('SHA-256');

  return {
    chain,
    rootFingerprint: Buffer.from(rootFingerprint).toString('hex'),
    signPayload: (payload: JWTPayload, x5c = chain) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
