import { z } from 'zod';

import {
  CA_EXTENSION,
  createAppStoreSigner,
  INTERMEDIATE_EXTENSION,
} from 'dev/testing/billing/createAppStoreSigner';

import {
  APPLE_ROOT_FINGERPRINT,
  verifySignedPayload,
} from './verifySignedPayload';

const PAYLOAD = { signedDate: Date.parse('2027-01-10'), expiresDate: 1 };
const UNTRUSTED_CHAIN = { status: 'invalid', reason: 'untrusted_chain' };
const BAD_SIGNATURE = { status: 'invalid', reason: 'bad_signature' };
const MALFORMED = { status: 'invalid', reason: 'malformed' };

let signer;
let otherSigner;

beforeAll(async () => {
  signer = await createAppStoreSigner();
  otherSigner = await createAppStoreSigner();
});

function verifyJws(jws, rootFingerprint = signer.rootFingerprint) {
  return verifySignedPayload(
    jws,
    z.object({ expiresDate: z.number() }),
    rootFingerprint,
  );
}

describe('verifySignedPayload', () => {
  it('returns the payload signed under the pinned root', async () => {
    const jws = await signer.signPayload(PAYLOAD);

    expect(await verifyJws(jws)).toEqual({
      status: 'verified',
      payload: { expiresDate: 1 },
    });
  });

  it("refuses a chain whose root is not Apple's", async () => {
    const jws = await signer.signPayload(PAYLOAD);

    expect(await verifyJws(jws, APPLE_ROOT_FINGERPRINT)).toEqual(
      UNTRUSTED_CHAIN,
    );
  });

  it('refuses an intermediate that the pinned root did not sign', async () => {
    const jws = await otherSigner.signPayload(
      PAYLOAD,
      otherSigner.chain.with(2, signer.chain[2]),
    );

    expect(await verifyJws(jws)).toEqual(UNTRUSTED_CHAIN);
  });

  it('refuses a leaf that the intermediate did not sign', async () => {
    const jws = await otherSigner.signPayload(
      PAYLOAD,
      signer.chain.with(0, otherSigner.chain[0]),
    );

    expect(await verifyJws(jws)).toEqual(UNTRUSTED_CHAIN);
  });

  it.each([
    ['a leaf without the App Store extension', { leafExtensions: [] }],
    [
      "an intermediate without Apple's extension",
      { intermediateExtensions: [CA_EXTENSION] },
    ],
    [
      'an intermediate that is not a CA',
      { intermediateExtensions: [INTERMEDIATE_EXTENSION] },
    ],
  ])('refuses %s', async (_, options) => {
    const { signPayload, rootFingerprint } =
      await createAppStoreSigner(options);

    expect(
      await verifyJws(await signPayload(PAYLOAD), rootFingerprint),
    ).toEqual(UNTRUSTED_CHAIN);
  });

  it('refuses a payload signed after the certificates expired', async () => {
    const jws = await signer.signPayload({
      ...PAYLOAD,
      signedDate: Date.parse('2030-01-02'),
    });

    expect(await verifyJws(jws)).toEqual(UNTRUSTED_CHAIN);
  });

  it("refuses a signature made with a key other than the leaf's", async () => {
    const jws = await otherSigner.signPayload(PAYLOAD, signer.chain);

    expect(await verifyJws(jws)).toEqual(BAD_SIGNATURE);
  });

  it('refuses an altered payload', async () => {
    const jws = await signer.signPayload(PAYLOAD);
    const alteredPayload = Buffer.from(
      JSON.stringify({ ...PAYLOAD, expiresDate: 2 }),
    ).toString('base64url');

    expect(
      await verifyJws(jws.split('.').with(1, alteredPayload).join('.')),
    ).toEqual(BAD_SIGNATURE);
  });

  it('refuses a chain of one certificate, as Xcode signs with', async () => {
    const jws = await signer.signPayload(PAYLOAD, [signer.chain[0]]);

    expect(await verifyJws(jws)).toEqual(MALFORMED);
  });

  it('refuses a chain entry that is not a certificate', async () => {
    const jws = await signer.signPayload(PAYLOAD, signer.chain.with(0, 'AAAA'));

    expect(await verifyJws(jws)).toEqual(MALFORMED);
  });

  it('refuses text that is not a JWS', async () => {
    expect(await verifyJws('receipt')).toEqual(MALFORMED);
  });
});
