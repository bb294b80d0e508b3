import {
  create,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Type } from '@badrap/valita';
import { MAX_REPLY_BYTES } from '@/constants/limits';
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

/** What a request carries for the interceptors that read its outcome. */
interface Carried {
  expects: { schema: Type; isWrite: boolean };
  blankSecrets: (text: string) => string;
}

type Config = InternalAxiosRequestConfig & Carried;

/** Shorter values would blank ordinary words and digits out of messages. */
const SHORTEST_SECRET = 4;

function secretBlanker({ apiKey, headers }: Credentials): Carried['blankSecrets'] {
  const secrets = [apiKey, ...headers.map(({ value }) => value)]
    .filter((secret) => secret.length >= SHORTEST_SECRET)
    .flatMap((secret) => [secret, encodeURIComponent(secret)]);
  return (text) => secrets.reduce((rest, secret) => rest.replaceAll(secret, '•••'), text);
}

async function authorize(
  config: InternalAxiosRequestConfig,
  { credentials }: Endpoint,
): Promise<InternalAxiosRequestConfig> {
  const secrets = await credentials().catch((error: unknown) => {
    throw new HeadscaleError('unreachable', { keystoreFailed: true, text: messageOf(error) });
  });
  if (!secrets) throw new HeadscaleError('unauthorized', { keyMissing: true });
  for (const { name, value } of secrets.headers) config.headers.set(name, value);
  config.headers.set('Authorization', `Bearer ${secrets.apiKey}`);
  return Object.assign(config, { blankSecrets: secretBlanker(secrets) });
}

/** A reply with status 200, whose body has yet to be checked. */
export interface Unread<T> {
  body: string;
  date: string | undefined;
  read: () => T;
}

function receive(response: AxiosResponse): AxiosResponse<Unread<unknown>> {
  const { expects, blankSecrets } = response.config as Config;
  const reply = {
    status: response.status,
    body: response.data ?? '',
    header: (name: string) => response.headers[name]?.toString(),
  };
  const read = (): unknown => readReply(reply, expects.schema, expects.isWrite, blankSecrets);
  // Reading any other reply throws what it means.
  if (reply.status !== 200) read();
  return { ...response, data: { body: reply.body, date: reply.header('date'), read } };
}

/** The system puts the useful words in the innermost cause. */
function systemText(error: unknown): string {
  return error instanceof Error && error.cause ? systemText(error.cause) || error.message : messageOf(error);
}

/** Replaces axios's error, which holds the request's headers. */
function explain(error: unknown): never {
  if (error instanceof HeadscaleError) throw error;
  if (messageOf(error).startsWith('maxContentLength'))
    throw new HeadscaleError('incompatible', { tooLarge: true });
  const config = isAxiosError(error) ? (error.config as Config | undefined) : undefined;
  throw new HeadscaleError('unreachable', { text: config?.blankSecrets(systemText(error)) });
}

/**
 * A proxy's cookie would sit outside the keystore, and outlive its server. axios drops this option
 * on a phone, whether it is given as `withCredentials` or among `fetchOptions`.
 */
const fetchWithoutCookies: typeof fetch = (input, init) => fetch(input, { ...init, credentials: 'omit' });

/** One server's axios instance. Its interceptors add the key, and turn each outcome into data or a HeadscaleError. */
export function createHttp(endpoint: Endpoint): AxiosInstance {
  const http = create({
    baseURL: endpoint.baseUrl,
    maxContentLength: MAX_REPLY_BYTES,
    // React Native's XHR always follows redirects, and its Request drops `maxRedirects`.
    adapter: endpoint.adapter ?? 'fetch',
    fetchOptions: { redirect: 'manual' },
    env: { fetch: fetchWithoutCookies },
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
    // Phones keep an HTTP cache on disk, and node records can hold pre-auth keys.
    headers: { Accept: 'application/json', 'Cache-Control': 'no-store' },
  });
  http.interceptors.request.use((config) => authorize(config, endpoint));
  http.interceptors.response.use(receive, explain);
  return http;
}
