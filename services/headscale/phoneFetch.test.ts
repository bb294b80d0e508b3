import { API_KEY, endpointFor } from '@/tests/support/headscale';

// The real axios and expo/fetch, with React Native's Request, Response and AbortController. Only the
// native module beneath them is a stand-in.

const mockNative = { started: [], reply: null };

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeResponse: class {
      addListener() {}
      removeListener() {}
      removeAllListeners() {}
      get status() {
        return 200;
      }
      get statusText() {
        return 'OK';
      }
      get _rawHeaders() {
        return Object.entries({ 'Content-Type': 'application/json', ...mockNative.reply.headers });
      }
      async text() {
        return mockNative.reply.body;
      }
    },
    NativeRequest: class {
      start(_url, init) {
        mockNative.started.push(init);
        return new Promise((resolve, reject) => {
          this.cancel = () => reject(new Error('Fetch request has been canceled'));
          if (mockNative.reply) resolve();
        });
      }
    },
  },
}));
jest.mock('expo/src/utils/blobUtils', () => ({}));

const { Request, Response, Headers } = jest.requireActual('whatwg-fetch');
const { AbortController } = jest.requireActual('abort-controller/dist/abort-controller');
Object.assign(globalThis, { Request, Response, Headers, AbortController });
globalThis.fetch = jest.requireActual('expo/src/winter/fetch/fetch').fetch;
const { createTransport } = jest.requireActual('./transport');
const { anyObjectReply } = jest.requireActual('./replies');

function ask(reply, timeoutMs?) {
  Object.assign(mockNative, { started: [], reply });
  const endpoint = endpointFor({ url: 'https://headscale.test', apiKey: API_KEY }, { timeoutMs });
  return createTransport(endpoint)({ path: '/api/v1/node' }, anyObjectReply);
}

test('the native request keeps no cookies, follows no redirect, and carries the key', async () => {
  await ask({ body: '{}' });
  expect(mockNative.started).toMatchObject([{ credentials: 'omit', redirect: 'manual' }]);
  expect(mockNative.started[0].headers).toContainEqual(['authorization', `Bearer ${API_KEY}`]);
});

test('a timeout reads as one, though the phone only says "canceled"', () =>
  expect(ask(null, 20)).rejects.toMatchObject({ evidence: { timedOut: true } }));

test.each([
  ['{"nodes":[{"id":"1"', { 'Content-Length': '9000' }, 'unreachable'],
  ['{"nodes":[{"id":"1"', {}, 'unreachable'],
  ['', { 'Content-Length': '9000' }, 'unreachable'],
  ['{"nodes"}', { 'Content-Length': '9' }, 'incompatible'],
])('the body %j with %j, which Android hands over as whole, is %s', (body, headers, kind) =>
  expect(ask({ body, headers })).rejects.toMatchObject({ kind }),
);
