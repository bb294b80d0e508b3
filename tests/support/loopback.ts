import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Listens on loopback, on any free port unless one is wanted. */
export async function listen(server, scheme = 'http', wanted = 0) {
  await once(server.listen(wanted, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const stop = async () => {
    server.closeAllConnections?.();
    await new Promise((done) => server.close(done));
  };
  return { port, url: `${scheme}://127.0.0.1:${port}`, stop };
}

export async function freePort() {
  const { port, stop } = await listen(createServer());
  await stop();
  return port;
}

/**
 * A port that stays free for another program, also while that restarts. It lies below those that the
 * system hands out, and listening on the next one keeps other tests from choosing it.
 */
export async function reservePort() {
  const hold = (port) =>
    listen(createServer(), 'http', port).catch((error) =>
      error.code === 'EADDRINUSE' ? null : Promise.reject(error),
    );
  for (;;) {
    const port = 2 * randomInt(10_000, 16_000);
    const lock = await hold(port + 1);
    const trial = lock && (await hold(port));
    await (trial ?? lock)?.stop();
    if (trial) return { port, release: lock.stop };
  }
}

/** `cors` lets a page call the fake directly, as a phone calls a real server. */
export const fakeHandler =
  (fake, { cors = false } = {}) =>
  async (request, response) => {
    if (cors) {
      response.setHeader('Access-Control-Allow-Origin', '*');
      response.setHeader('Access-Control-Allow-Methods', '*');
      response.setHeader(
        'Access-Control-Allow-Headers',
        request.headers['access-control-request-headers'] ?? '*',
      );
      response.setHeader('Access-Control-Expose-Headers', 'Date');
      response.setHeader('Access-Control-Max-Age', '600');
      if (request.method === 'OPTIONS') return response.end();
    }
    const { method, url, headers } = request;
    const outcome = fake.handle({
      method,
      url,
      authorization: headers.authorization,
      body: await text(request),
    });
    if (outcome === 'silence') return;
    if (outcome !== 'cut')
      return response.writeHead(outcome.status, fake.headersOf(outcome)).end(outcome.body);
    // Cut after the first bytes: a browser repeats a request that got none on a reused connection.
    response.writeHead(200, { 'Content-Length': 100 }).write('{', () => request.socket.destroy());
  };

export const serveFake = (fake, options?) => listen(createServer(fakeHandler(fake, options)));
