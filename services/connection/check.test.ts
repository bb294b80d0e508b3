import { createServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import { createServer as createTlsServer } from 'node:https';
import { Agent, fetch as fetchWith } from 'undici';
import { FakeHeadscale } from '@/services/fake/FakeHeadscale';
import { HeadscaleError } from '@/services/headscale/errors';
import { makeCertificates } from '@/tests/support/certificates';
import { API_KEY, endpointFor } from '@/tests/support/headscale';
import { fakeHandler, freePort, listen } from '@/tests/support/loopback';
import { checkConnection, reportOn } from './check';
import { diagnose } from './diagnosis';

const HEADER = { name: 'X-Access-Token', value: 'proxy-secret-value' };
const running = [];
afterEach(() => Promise.all(running.splice(0).map(({ stop }) => stop())));

async function serve(handler, tls?) {
  running.push(
    await listen(tls ? createTlsServer(tls, handler) : createServer(handler), tls ? 'https' : 'http'),
  );
  return running.at(-1).url;
}
const answering = (status, headers, body = '') =>
  serve((_request, response) => response.writeHead(status, headers).end(body));
const headscale = (minor = 28) => fakeHandler(new FakeHeadscale(minor, API_KEY));
const HTML = { 'Content-Type': 'text/html' };

const check = (url, { signal = new AbortController().signal, timeoutMs = 10_000 } = {}) =>
  checkConnection(endpointFor({ url, apiKey: API_KEY, headers: [HEADER] }, { timeoutMs }), signal, () => {});
const failureAt = async (url, options?) => (await check(url, options)).diagnosis;
const statesOf = ({ steps }) => Object.values(steps).map(({ state }) => state);

test('passes every step behind a sub-path, with the key and headers on every request', async () => {
  const seen = new Set();
  const url = await serve((request, response) => {
    seen.add(
      `${request.url.split('/')[1]} ${request.headers.authorization} ${request.headers['x-access-token']}`,
    );
    request.url = request.url.replace('/hs', '');
    headscale()(request, response);
  });
  const result = await check(`${url}/hs`);
  expect(statesOf(result)).toEqual(Array(6).fill('passed'));
  expect([result.steps.version.note, result.steps.policy.note]).toEqual(['0.28.0', 'Database-managed']);
  expect([...seen]).toEqual([`hs Bearer ${API_KEY} ${HEADER.value}`]);
});

test('warns of an untested version, and still passes', async () => {
  const { steps, findings } = await check(await serve(headscale(29)));
  expect(steps.version).toEqual({ state: 'warning', note: '0.29.2 · Untested server version' });
  expect(findings).toBeDefined();
});

test('a closed port', async () => {
  const result = await check(`http://127.0.0.1:${await freePort()}`);
  expect(result.diagnosis).toMatchObject({
    headline: 'Cannot reach server',
    cause: 'refused',
    mayNeedLocalNetwork: false,
  });
  expect(statesOf(result)).toEqual(['passed', 'failed', 'waiting', 'waiting', 'waiting', 'waiting']);
});

test('a server that never answers, or never finishes', async () => {
  for (const handler of [() => {}, (_request, response) => response.writeHead(200).write('{')]) {
    expect(await failureAt(await serve(handler), { timeoutMs: 100 })).toMatchObject({
      headline: 'Cannot reach server',
      cause: 'timeout',
    });
  }
});

test('can be cancelled', async () => {
  const controller = new AbortController();
  await expect(check(await serve(() => controller.abort()), controller)).rejects.toThrow('Cancelled');
});

describe('over TLS', () => {
  let certificates;
  beforeAll(async () => {
    certificates = await makeCertificates();
    // Stands in for the phone's store of trusted CAs.
    const dispatcher = new Agent({ connect: { ca: certificates.root } });
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(({ url, headers, signal }, init) =>
        fetchWith(url, { ...init, headers: [...headers], signal, dispatcher }),
      );
  });
  afterAll(() => jest.restoreAllMocks());

  test('a full chain passes', async () =>
    expect((await check(await serve(headscale(), certificates.good))).findings).toBeDefined());

  test.each([
    ['privateCa', 'certificatePrivate'],
    ['incompleteChain', 'certificateChain'],
    ['wrongName', 'certificateName'],
    ['expired', 'certificateExpired'],
  ])('%s fails before the key is sent', async (kind, cause) => {
    const handler = jest.fn();
    expect(await failureAt(await serve(handler, certificates[kind]))).toMatchObject({
      headline: 'Cannot reach server',
      cause,
      detail: expect.stringMatching(/certificate/),
    });
    expect(handler).not.toHaveBeenCalled();
  });

  test('https to a plain port offers http', async () => {
    const url = await serve(headscale());
    expect(await failureAt(url.replace('http', 'https'))).toMatchObject({ cause: 'notTls', suggestion: url });
  });
});

test.each([301, 302, 307, 308])('a %i redirect is offered and never followed', async (status) => {
  const target = jest.fn();
  const targetUrl = await serve(target);
  const url = await serve((request, response) =>
    response.writeHead(status, { Location: `${targetUrl}/hs${request.url}` }).end(),
  );
  expect(await failureAt(url)).toMatchObject({
    headline: 'Not a compatible server API',
    cause: 'redirect',
    suggestion: `${targetUrl}/hs`,
  });
  expect(target).not.toHaveBeenCalled();
});

test.each([
  ['signIn', 'Not a compatible server API', 302, { Location: '/oauth2/start?rd=/api/v1/node' }, ''],
  ['signIn', 'Not a compatible server API', 200, HTML, '<html><title>Sign in - Authelia</title></html>'],
  ['basicChallenge', 'Key rejected', 401, { 'WWW-Authenticate': 'Basic realm="home"' }, 'Unauthorized'],
  ['proxyRefused', 'Key rejected', 403, HTML, '<html><title>403 Forbidden</title></html>'],
  ['gateway', 'Cannot reach server', 502, HTML, '<html><title>502 Bad Gateway</title></html>'],
  ['rateLimited', 'Cannot reach server', 429, HTML, '<html><title>Too Many Requests</title></html>'],
  ['notHeadscale', 'Not a compatible server API', 200, { 'Content-Type': 'application/json' }, 'OK'],
  ['serverError', 'Cannot reach server', 500, {}, '{"code":2,"message":"database is locked"}'],
  ['grpcPort', 'Not a compatible server API', 415, { 'Content-Type': 'application/grpc' }, ''],
  ['needsTls', 'Not a compatible server API', 400, {}, 'Client sent an HTTP request to an HTTPS server.\n'],
  ['notFound', 'Not a compatible server API', 404, {}, '404 page not found\n'],
  ['webPage', 'Not a compatible server API', 200, HTML, '<html><title>Router</title></html>'],
  ['notHeadscale', 'Not a compatible server API', 200, {}, '{"hello":"world"}'],
  ['tooLarge', 'Not a compatible server API', 200, { 'Content-Length': 70_000_000 }, '{'],
])('tells %s', async (cause, headline, status, headers, body) => {
  expect(await failureAt(await answering(status, headers, body))).toMatchObject({ cause, headline });
});

test('tells a gRPC port that speaks only HTTP/2', async () => {
  running.push(
    await listen(createHttp2Server().on('session', (session) => setTimeout(() => session.destroy(), 200))),
  );
  expect(await failureAt(running[0].url)).toMatchObject({
    headline: 'Cannot reach server',
    cause: 'notHttp',
  });
});

test('tells the metrics port', async () => {
  const url = await serve(({ url: path }, response) =>
    path === '/metrics' ? response.end('# HELP go_goroutines Number\n') : response.writeHead(404).end(),
  );
  expect((await failureAt(url)).cause).toBe('metricsPort');
});

test('keeps secrets out of the report, even when the server echoes them', async () => {
  const url = await serve(({ headers }, response) =>
    response.writeHead(400).end(`${'x'.repeat(260)} ${headers.authorization} ${headers['x-access-token']}`),
  );
  const report = reportOn(await check(url), 'App 1.0');
  expect(report).toContain('Bearer ••• •••');
  expect(report).not.toMatch(/hskey|proxy-secret/);
});

// Neither a name lookup nor a LAN address can be had on loopback, so these go by the systems' words.
test.each([
  ['getaddrinfo ENOTFOUND ssl.example.com', 'nameNotFound'],
  ['fetch failed: java.net.UnknownHostException: Unable to resolve host "ssl.example.com"', 'nameNotFound'],
  ['fetch failed: A server with the specified hostname could not be found.', 'nameNotFound'],
  [
    'fetch failed: javax.net.ssl.SSLHandshakeException: Trust anchor for certification path not found.',
    'certificateChain',
  ],
  [
    'fetch failed: javax.net.ssl.SSLPeerUnverifiedException: Hostname ssl.example.com not verified',
    'certificateName',
  ],
  ['fetch failed: The certificate for this server is invalid.', 'certificate'],
  ['fetch failed: java.net.ConnectException: Failed to connect to ssl.example.com/192.0.2.1:443', 'refused'],
  ['fetch failed: Could not connect to the server.', 'refused'],
  ['fetch failed: failed to connect to /192.0.2.1 (port 443): connect failed: ENETUNREACH', 'network'],
  ['fetch failed: java.net.SocketTimeoutException: failed to connect to /192.0.2.1 after 10000ms', 'timeout'],
  [
    'fetch failed: An SSL error has occurred and a secure connection to the server cannot be made.',
    'handshake',
  ],
  ['fetch failed: A TLS error caused the secure connection to fail.', 'handshake'],
  ['fetch failed: Die Internetverbindung scheint offline zu sein.', 'network'],
])('reads %j as %s', (text, cause) => {
  expect(diagnose(new HeadscaleError('unreachable', { text }), 'https://ssl.example.com')).toMatchObject({
    cause,
    detail: text,
  });
});

test('a failed handshake offers http only on a port that was spelled out', () => {
  const error = new HeadscaleError('unreachable', {
    text: 'A TLS error caused the secure connection to fail.',
  });
  expect(['https://nas:8080', 'https://nas'].map((url) => diagnose(error, url).suggestion)).toEqual([
    'http://nas:8080',
    null,
  ]);
});

test('gives the local-network guidance only when a local address stays silent', () => {
  const guides = (evidence, url) =>
    diagnose(new HeadscaleError('unreachable', evidence), url).mayNeedLocalNetwork;
  expect(guides({ timedOut: true }, 'http://192.168.1.10')).toBe(true);
  expect(guides({ text: 'The Internet connection appears to be offline.' }, 'https://nas.local')).toBe(true);
  expect(guides({ status: 502 }, 'http://192.168.1.10')).toBe(false);
  expect(guides({ timedOut: true }, 'https://hs.example.com')).toBe(false);
});
