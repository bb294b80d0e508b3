import { test as base, expect } from '@playwright/test';
import { startPreview } from '@/scripts/preview.mjs';
import { startFakeHeadscale } from '@/tests/support/headscale';
import { freePort } from '@/tests/support/loopback';
import { App } from './App';

export const test = base.extend({
  /** Takes anything with a `stop`, and stops it after the test. */
  keep: async ({ page: _page }, use) => {
    const running = [];
    await use((started) => (running.push(started), started));
    await Promise.all(running.map(({ stop }) => stop()));
  },

  /** The app, freshly installed. Any uncaught error fails the test. */
  app: async ({ page, keep }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto(keep(await startPreview(`http://127.0.0.1:${await freePort()}`)).url);
    await use(new App(page));
    expect(errors).toEqual([]);
  },

  /** Starts a fake that the page can call directly, and records what it is asked. */
  serve: async ({ keep }, use) => {
    await use(async (minor, seed = {}) => {
      const server = keep(await startFakeHeadscale(minor, seed, { cors: true }));
      const requests = [];
      server.fake.onRequest = (line) => requests.push(line);
      return { ...server, requests, writes: () => requests.filter((line) => !line.startsWith('GET')) };
    });
  },

  /** Starts a fake, adds it and opens it. */
  open: async ({ app, serve }, use) => {
    await use(async (minor, seed, tab?) => {
      const server = await serve(minor, seed);
      await app.addServer(server);
      await app.openServer('Home', tab);
      return server;
    });
  },
});

export { expect };
