import { parseISO } from 'date-fns/parseISO';
import { createHash, verify, type KeyObject } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { SECOND_MS, type EpochMs } from '../../domain/time/duration';

interface SignedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
}

/** The "canonical request" of Cloud Storage's V4 signing process. */
function buildCanonicalRequest({ method, url, headers }: SignedRequest) {
  const query = new URLSearchParams(url.searchParams);
  query.delete('X-Goog-Signature');
  query.sort();
  const signedHeaders = query.get('X-Goog-SignedHeaders') ?? '';
  // The SDK signs the host without its port.
  const values: IncomingHttpHeaders = { ...headers, host: url.hostname };
  const canonicalHeaders = signedHeaders
    .split(';')
    .map(name => `${name}:${values[name]}\n`)
    .join('');
  return [
    method,
    url.pathname,
    query,
    canonicalHeaders,
    signedHeaders,
    'UNSIGNED-PAYLOAD',
  ].join('\n');
}

/** Returns Cloud Storage's error code for a request that it would refuse. */
export function findSignedUrlError(
  request: SignedRequest,
  publicKey: KeyObject,
  now: EpochMs,
) {
  const getParameter = (name: string) =>
    request.url.searchParams.get(`X-Goog-${name}`) ?? '';

  const [, ...credentialScope] = getParameter('Credential').split('/');
  const stringToSign = [
    'GOOG4-RSA-SHA256',
    getParameter('Date'),
    credentialScope.join('/'),
    createHash('sha256').update(buildCanonicalRequest(request)).digest('hex'),
  ].join('\n');
  const signature = Buffer.from(getParameter('Signature'), 'hex');
  if (!verify('sha256', Buffer.from(stringToSign), publicKey, signature)) {
    return 'SignatureDoesNotMatch';
  }

  const signedAt = parseISO(getParameter('Date')).getTime();
  const expiresAt = signedAt + Number(getParameter('Expires')) * SECOND_MS;
  return now > expiresAt ? 'ExpiredToken' : undefined;
}
