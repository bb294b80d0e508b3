import * as v from '@badrap/valita';
import { HeadscaleError, type Evidence, type FailureKind } from './errors';

export interface Reply {
  status: number;
  header: (name: string) => string | undefined;
  body: string;
}

const EXCERPT_LENGTH = 300;
const WITHOUT_OTHER_FIELDS = { mode: 'strip' } as const;

const gatewayError = v.object({ code: v.number(), message: v.string() }).map(({ message }) => message);

// From 0.30 `detail` is often only the context, and the reason is in `errors`.
const problemError = v
  .object({
    status: v.number(),
    title: v.string(),
    detail: v.string().optional(),
    errors: v
      .array(v.object({ message: v.string() }))
      .nullable()
      .optional(),
  })
  .map(({ title, detail, errors }) => [detail ?? title, ...(errors ?? []).map((e) => e.message)].join(': '));

const headscaleError = v.union(gatewayError, problemError);

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** The text of a page or an error body. A reply that looks like data is left out: it can hold pre-auth keys. */
function excerpt(body: string): string {
  if (/^\s*[[{]/.test(body)) return '';
  const title = /<title[^>]*>([^<]*)/i.exec(body.slice(0, 20_000))?.[1];
  return (title ?? (/^\s*</.test(body) ? '' : body)).trim();
}

/** Android hands over a download that broke off as if it were whole. */
function isCutShort({ status, body, header }: Reply): boolean {
  const hasItsLength = Number(header('content-length')) <= body.length;
  return (
    status === 200 &&
    !hasItsLength &&
    !!header('content-type')?.includes('json') &&
    /^(\{\s*("|$)|$)/.test(body)
  );
}

function failureKind({ status, body }: Reply, isWrite: boolean, fromHeadscale: boolean): FailureKind {
  // Up to 0.26 a wrong key is a 500 with this body.
  if (status === 401 || status === 403 || (status === 500 && body.trim() === 'Unauthorized'))
    return 'unauthorized';
  if (fromHeadscale && (isWrite || status < 500)) return 'refused';
  // A proxy's "too slow" and "too many" pass, like an outage.
  if (status >= 500 || status === 408 || status === 429) return 'unreachable';
  // Browsers hide a redirect that is not followed behind status 0.
  return status === 0 || (status >= 300 && status < 400) ? 'redirect' : 'incompatible';
}

/** Gives the reply's data, or throws what the reply means. */
export function readReply<T>(
  reply: Reply,
  schema: v.Type<T>,
  isWrite: boolean,
  blankSecrets: (text: string) => string,
): T {
  const json = parseJson(reply.body);
  if (json === undefined && isCutShort(reply)) throw new HeadscaleError('unreachable', { cut: true });
  if (reply.status === 200) {
    const decoded = schema.try(json, WITHOUT_OTHER_FIELDS);
    if (decoded.ok) return decoded.value;
  }
  const refusal = headscaleError.try(json, WITHOUT_OTHER_FIELDS);
  const reason = reply.status >= 400 && refusal.ok ? refusal.value : undefined;
  const header = (name: string): string | undefined => {
    const value = reply.header(name);
    return value && blankSecrets(value);
  };
  const evidence: Evidence = {
    status: reply.status,
    text:
      reason === undefined
        ? blankSecrets(excerpt(reply.body)).slice(0, EXCERPT_LENGTH)
        : blankSecrets(reason),
    fromHeadscale: reason !== undefined || (reply.body === 'Unauthorized' && !header('www-authenticate')),
    contentType: header('content-type'),
    challenge: header('www-authenticate'),
    // A sign-in redirect carries tokens in its query.
    location: header('location')?.replace(/[?#].*/s, ''),
  };
  throw new HeadscaleError(failureKind(reply, isWrite, reason !== undefined), evidence);
}
