import { t } from '@/localization';
import type { Evidence, HeadscaleError } from '@/services/headscale/errors';
import { isLocalNetwork, isPlainHttp, parseAddress, withoutPagePath } from './address';

export type Cause = keyof typeof t.cause;

export interface Diagnosis {
  step: 'reach' | 'headscale' | 'key';
  headline: string;
  cause: Cause;
  /** The system's or the server's own words. */
  detail: string;
  /** An address to try in place of this one. It is offered, never followed. */
  suggestion: string | null;
  mayNeedLocalNetwork: boolean;
}

const GRPC_PORT = '50443';

// Failures below HTTP reach the app only as text, from Android, iOS or Node. First match wins.
const SYSTEM_WORDS: [Cause, RegExp][] = [
  ['nameNotFound', /UnknownHostException|unable to resolve host|hostname could not be found|ENOTFOUND/i],
  ['timeout', /timed? ?out|ETIMEDOUT/i],
  ['network', /E(NET|HOST)UNREACH|NoRouteToHost/],
  ['refused', /ECONNREFUSED|connection refused|Failed to connect to|Could not connect to the server/i],
  ['notTls', /wrong version number|WRONG_VERSION_NUMBER|packet length too long|parse TLS packet header/i],
  ['notHttp', /does not match the HTTP\/1.1 protocol|Unexpected status line|cannot parse response/i],
  ['certificateName', /Hostname \S+ not verified|does not match certificate/i],
  ['certificateExpired', /certificate has expired|CertificateExpired/i],
  ['certificatePrivate', /self.signed certificate/i],
  ['certificateChain', /trust anchor|unable to verify the first|local issuer certificate/i],
  ['certificate', /certificate/i],
  // iOS words a failed handshake alike whatever its cause, and names the certificate when that is at fault.
  ['handshake', /SSL|TLS|secure connection/i],
  ['browser', /^Failed to fetch$|^Load failed$|^NetworkError when/],
];

function networkCause({ timedOut, text = '' }: Evidence, baseUrl: string): Cause {
  if (timedOut) return 'timeout';
  // The system quotes the host, whose name could hold any of the words looked for.
  const { hostname, port } = new URL(baseUrl);
  const words = text.replaceAll(hostname, 'host');
  return (
    SYSTEM_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ??
    (port === GRPC_PORT ? 'grpcPort' : 'network')
  );
}

function replyCause({ kind, evidence }: HeadscaleError): Cause {
  const { status = 0, text = '', contentType = '', challenge = '', location = '', fromHeadscale } = evidence;
  if (kind === 'redirect') return /\/api\/v1\/\w+$/.test(location) || location === '' ? 'redirect' : 'signIn';
  if (/^basic\b/i.test(challenge)) return 'basicChallenge';
  if (kind === 'unauthorized') return fromHeadscale ? 'keyRejected' : 'proxyRefused';
  if (contentType.startsWith('application/grpc') || /invalid gRPC request/.test(text)) return 'grpcPort';
  if (status === 429) return 'rateLimited';
  if (kind === 'unreachable')
    return fromHeadscale ? 'serverError' : status >= 502 && status <= 504 ? 'gateway' : 'otherError';
  if (/HTTP request (was sent )?to (an )?HTTPS/i.test(text)) return 'needsTls';
  if (/\b(sign|log)[ -]?(in|on)\b|authenticat/i.test(text)) return 'signIn';
  if (status === 404) return 'notFound';
  return contentType.includes('html') ? 'webPage' : 'notHeadscale';
}

function causeOf(error: HeadscaleError, baseUrl: string): Cause {
  const { evidence } = error;
  if (evidence.keyMissing) return 'keyMissing';
  if (evidence.keystoreFailed) return 'keystore';
  if (evidence.cut) return 'cut';
  if (evidence.tooLarge) return 'tooLarge';
  return evidence.status === undefined && error.kind === 'unreachable'
    ? networkCause(evidence, baseUrl)
    : replyCause(error);
}

function suggestionFor(cause: Cause, { kind, evidence }: HeadscaleError, baseUrl: string): string | null {
  if (cause === 'redirect' && evidence.location) {
    return parseAddress(evidence.location.replace(/^\/(?!\/)/, `${new URL(baseUrl).origin}/`)).value ?? null;
  }
  if (cause === 'needsTls' && isPlainHttp(baseUrl)) return baseUrl.replace('http:', 'https:');
  const mayBePlainPort = cause === 'notTls' || (cause === 'handshake' && new URL(baseUrl).port !== '');
  if (mayBePlainPort && !isPlainHttp(baseUrl)) return baseUrl.replace('https:', 'http:');
  return kind === 'unreachable' || cause === 'keyRejected' ? null : withoutPagePath(baseUrl);
}

/** Says why a request failed, claiming no more than its evidence shows. */
export function diagnose(error: HeadscaleError, baseUrl: string): Diagnosis {
  const { kind, evidence } = error;
  const cause = causeOf(error, baseUrl);
  const answered = evidence.status !== undefined;
  const suggestion = suggestionFor(cause, error, baseUrl);
  const isKeyAtFault = cause === 'keyRejected' || cause === 'keyMissing' || cause === 'keystore';
  return {
    step: isKeyAtFault ? 'key' : kind === 'unreachable' ? 'reach' : 'headscale',
    headline: kind === 'refused' ? t.failure.incompatible : error.message,
    cause,
    detail: [evidence.status ? `HTTP ${evidence.status}` : '', evidence.location ?? evidence.text]
      .filter(Boolean)
      .join(': '),
    suggestion: suggestion === baseUrl ? null : suggestion,
    // A denied permission looks like any other silence. A TLS failure shows that packets got through.
    mayNeedLocalNetwork:
      !answered &&
      ['timeout', 'network', 'nameNotFound', 'refused'].includes(cause) &&
      isLocalNetwork(baseUrl),
  };
}
