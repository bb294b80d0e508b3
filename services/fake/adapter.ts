import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import type { FakeApi } from './FakeApi';

/** Lets the real client talk to a fake in the same process. */
export function adapterFor(fake: FakeApi): AxiosAdapter {
  return async (config) => {
    const outcome = fake.handle({
      method: (config.method ?? 'get').toUpperCase(),
      url: config.url ?? '',
      authorization: config.headers.get('Authorization')?.toString(),
      body: config.data ?? '',
    });
    if (outcome === 'cut') throw new AxiosError('Connection reset', AxiosError.ERR_NETWORK, config);
    if (outcome === 'silence') {
      return new Promise((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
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
