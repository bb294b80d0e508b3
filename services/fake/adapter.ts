import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import type { FakeHeadscale } from './FakeHeadscale';

/** Lets the real client talk to a fake in the same process. */
export function adapterFor(fake: FakeHeadscale): AxiosAdapter {
  return async (config) => {
    const outcome = fake.handle({
      method: (config.method ?? 'get').toUpperCase(),
      url: config.url ?? '',
      authorization: config.headers.get('Authorization')?.toString(),
      body: config.data ?? '',
    });
    if (outcome === 'cut') throw new Error('Connection reset');
    if (outcome === 'silence') {
      return new Promise((_resolve, reject) => {
        const timer = setTimeout(
          () => reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)),
          config.timeout,
        );
        config.signal?.addEventListener?.('abort', () => {
          clearTimeout(timer);
          reject(new CanceledError());
        });
      });
    }
    return {
      status: outcome.status,
      statusText: '',
      headers: fake.headersOf(outcome),
      data: outcome.body,
      config,
    };
  };
}
