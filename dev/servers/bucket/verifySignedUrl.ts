import { createHash, verify } from 'node:crypto';

import type { Request } from 'express';

import { type EpochMs, MS_PER_SECOND } from 'domain/calendar';

import { getServiceAccount } from '../../emulators/serviceAccount';

const SIGNATURE_PARAMETER = 'X-Goog-Signature';

function createCanonicalRequest(request: Request, url: URL): string {
  const signedHeaders = url.searchParams.get('X-Goog-SignedHeaders') ?? '';
  const query = url.search
    .slice(1)
    .split('&')
    .filter(parameter => !parameter.startsWith(`${SIGNATURE_PARAMETER}=`))
    .sort();
  const headers = signedHeaders
    .split(';')
    // The client library signs the host without its port.
    .map(
      name =>
        `${name}:${name === 'host' ? request.hostname : request.headers[name]}\n`,
    );
  return [
    request.method,
    url.pathname,
    query.join('&'),
    headers.join(''),
    signedHeaders,
    'UNSIGNED-PAYLOAD',
  ].join('\n');
}

/** Parses the ISO 8601 basic format, as in `20270114T094100Z`. */
function parseTimestamp(timestamp: string): EpochMs {
  return Date.parse(
    timestamp.replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)/, '$1-$2-$3T$4:$5:'),
  );
}

/** Checks a request against Cloud Storage's V4 signing process. */
export function verifySignedUrl(
  request: Request,
  now: EpochMs,
): 'valid' | 'expired' | 'invalid' {
  const url = new URL(request.originalUrl, `http://${request.host}`);
  const getParameter = (name: string) => url.searchParams.get(name) ?? '';
  const [, ...credentialScope] = getParameter('X-Goog-Credential').split('/');
  const stringToSign = [
    'GOOG4-RSA-SHA256',
    getParameter('X-Goog-Date'),
    credentialScope.join('/'),
    createHash('sha256')
      .update(createCanonicalRequest(request, url))
      .digest('hex'),
  ].join('\n');

  const isSignatureValid = verify(
    'sha256',
    Buffer.from(stringToSign),
    getServiceAccount().privateKey,
    Buffer.from(getParameter(SIGNATURE_PARAMETER), 'hex'),
  );
  if (!isSignatureValid) {
    return 'invalid';
  }
  const expiresAt =
    parseTimestamp(getParameter('X-Goog-Date')) +
    Number(getParameter('X-Goog-Expires')) * MS_PER_SECOND;
  return now <= expiresAt ? 'valid' : 'expired';
}
