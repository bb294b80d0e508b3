import { create, isAxiosError, isCancel, type AxiosAdapter } from 'axios';
import type { z } from 'zod';
import { MAX_REPLY_BYTES, REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { t } from '@/localization';
import type { Credentials } from '@/types/server';
import { readReply } from './classify';
import { HeadscaleError, messageOf } from './errors';

export interface Endpoint {
  baseUrl: string;
  /** Asked before each request, so that nothing outside the keystore holds on to the key. */
  credentials: () => Promise<Credentials | null>;
  /** Stands in for the network, for the demo server and tests. */
  adapter?: AxiosAdapter;
  timeoutMs?: number;
}

interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  signal?: AbortSignal;
  /** A read made for a write: Headscale's error to it is a refusal, and no outage. */
  preparesWrite?: boolean;
  /** Given the reply's `Date` header. */
  onDate?: (date: string | undefined) => void;
}

export type Transport = <T>(call: Call, schema: z.ZodType<T>) => Promise<T>;

/** Builds a path under `/api/v1` in which each value stays one segment. */
export function api(parts: TemplateStringsArray, ...values: string[]): string {
  const segments = values.map((value) => {
    // URLs resolve these away however they are encoded, which would address something else.
    if (/^\.{0,2}$/.test(value)) throw new Error(t.failure.unaddressable(value));
    return encodeURIComponent(value);
  });
  return `/api/v1${String.raw(parts, ...segments)}`;
}

/** Shorter values would blank ordinary words and digits out of messages. */
const SHORTEST_SECRET = 4;

function secretBlanker({ apiKey, headers }: Credentials): (text: string) => string {
  const secrets = [apiKey, ...headers.map(({ value }) => value)]
    .filter((secret) => secret.length >= SHORTEST_SECRET)
    .flatMap((secret) => [secret, encodeURIComponent(secret)]);
  return (text) => secrets.reduce((rest, secret) => rest.replaceAll(secret, '•••'), text);
}

/** The system puts the useful words in the innermost cause. */
function systemText(error: unknown): string {
  return error instanceof Error && error.cause ? systemText(error.cause) || error.message : messageOf(error);
}

/** Replaces axios's error, which holds the request's headers. */
function toFailure(error: unknown, blankSecrets: (text: string) => string): Error {
  if (isCancel(error)) return new Error(t.failure.cancelled);
  if (messageOf(error).startsWith('maxContentLength'))
    return new HeadscaleError('incompatible', { tooLarge: true });
  if (isAxiosError(error) && error.code === 'ETIMEDOUT')
    return new HeadscaleError('unreachable', { timedOut: true });
  return new HeadscaleError('unreachable', { text: blankSecrets(systemText(error)) });
}

/** On Android, reading a body that is cut off or aborted never ends, so axios's own timeout is not enough. */
function withDeadline<T>(request: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new HeadscaleError('unreachable', { timedOut: true })), timeoutMs);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createTransport({
  baseUrl,
  credentials,
  adapter,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: Endpoint): Transport {
  const http = create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    maxContentLength: MAX_REPLY_BYTES,
    // React Native's XHR always follows redirects, and its Request drops `maxRedirects`.
    adapter: adapter ?? 'fetch',
    fetchOptions: { redirect: 'manual' },
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
    // Phones keep an HTTP cache on disk, and node records can hold pre-auth keys.
    headers: { Accept: 'application/json', 'Cache-Control': 'no-store' },
  });

  return async ({ method = 'GET', path, body, signal, preparesWrite = false, onDate }, schema) => {
    const secrets = await credentials();
    if (!secrets) throw new HeadscaleError('unauthorized', { keyMissing: true });
    const blankSecrets = secretBlanker(secrets);
    const headers = {
      ...Object.fromEntries(secrets.headers.map(({ name, value }) => [name, value])),
      ...(method !== 'GET' && { 'Content-Type': 'application/json' }),
      Authorization: `Bearer ${secrets.apiKey}`,
    };
    const data = method === 'POST' ? (body ?? {}) : body;
    const request = http
      .request<string | undefined>({ method, url: path, data, headers, signal })
      .catch((error: unknown) => Promise.reject(toFailure(error, blankSecrets)));
    const response = await withDeadline(request, timeoutMs);
    const header = (name: string): string | undefined => response.headers[name]?.toString();
    onDate?.(header('date'));
    return readReply(
      { status: response.status, body: response.data ?? '', header },
      schema,
      preparesWrite || method !== 'GET',
      blankSecrets,
    );
  };
}
