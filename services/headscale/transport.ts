import type { Type } from '@badrap/valita';
import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { t } from '@/localization';
import { HeadscaleError } from './errors';
import { createHttp, type Endpoint, type Unread } from './http';

interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  signal?: AbortSignal;
  /** A read made for a write: Headscale's error to it is a refusal, and no outage. */
  preparesWrite?: boolean;
}

export interface Transport {
  <T>(call: Call, schema: Type<T>): Promise<T>;
  unread: <T>(call: Call, schema: Type<T>) => Promise<Unread<T>>;
}

/** Builds a path under `/api/v1` in which each value stays one segment. */
export function api(parts: TemplateStringsArray, ...values: string[]): string {
  const segments = values.map((value) => {
    // URLs resolve these away however they are encoded, which would address something else.
    if (/^\.{0,2}$/.test(value)) throw new Error(t.failure.unaddressable(value));
    return encodeURIComponent(value);
  });
  return `/api/v1${String.raw(parts, ...segments)}`;
}

/**
 * The request's only timer. axios's own would not do: a phone's abort carries no reason, so a
 * timeout would read as cancelled, and on Android reading an aborted body can go on for ever.
 */
function withDeadline<T>(
  send: (signal: AbortSignal) => Promise<T>,
  timeoutMs: number,
  signal: AbortSignal | undefined,
): Promise<T> {
  const request = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => stop(new HeadscaleError('unreachable', { timedOut: true })), timeoutMs);
    const cancel = (): void => stop(new Error(t.failure.cancelled));
    function release(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }
    function stop(reason: Error): void {
      reject(reason);
      release();
      request.abort();
    }
    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    void send(request.signal).then(resolve, reject).finally(release);
  });
}

export function createTransport(endpoint: Endpoint): Transport {
  const http = createHttp(endpoint);

  async function unread<T>(
    { method = 'GET', path, body, signal, preparesWrite = false }: Call,
    schema: Type<T>,
  ): Promise<Unread<T>> {
    const request = {
      method,
      url: path,
      data: method === 'POST' ? (body ?? {}) : body,
      headers: method === 'GET' ? {} : { 'Content-Type': 'application/json' },
      expects: { schema, isWrite: preparesWrite || method !== 'GET' },
    };
    const { data } = await withDeadline(
      (deadline) => http.request<Unread<T>>({ ...request, signal: deadline }),
      endpoint.timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal,
    );
    return data;
  }

  const read = async <T>(call: Call, schema: Type<T>): Promise<T> => (await unread(call, schema)).read();
  return Object.assign(read, { unread });
}
