import { once } from 'node:events';
import { createServer } from 'node:http';
import { createProxyMiddleware } from 'http-proxy-middleware';
import sirv from 'sirv';

/** Serves the browser build on loopback, and forwards API calls to one Headscale, which sends no CORS headers. */
export async function startPreview(target, port = 0, folder = 'dist') {
  const serveBuild = sirv(folder, { single: true, dev: true });
  const forward = createProxyMiddleware({
    target,
    changeOrigin: true,
    pathFilter: (path) => path.startsWith('/api/v1/') || path === '/version',
    on: { proxyRes: (reply, _request, response) => reply.on('error', () => response.destroy()) },
  });
  const server = createServer((request, response) => {
    // Another site could point a name of its own at loopback to reach the server behind this one.
    if (!/^(127\.0\.0\.1|localhost):\d+$/.test(request.headers.host ?? ''))
      return response.writeHead(403).end();
    return forward(request, response, () => serveBuild(request, response));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const stop = () => {
    server.close();
    server.closeAllConnections();
  };
  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}
