import { availableParallelism } from 'node:os';
import { defineConfig, devices } from '@playwright/test';
import { findChromium } from './scripts/environment.mjs';

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  // A test spends much of its time waiting for a control to take taps.
  workers: Math.min(availableParallelism() + 1, 4),
  reporter: 'list',
  use: {
    ...devices['Pixel 7'],
    deviceScaleFactor: 1,
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 900_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
