import { exec, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

// Expo would otherwise call home, and fetch a debugger when its server starts.
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a command, and ends this process if it fails. */
export function run(command, env = {}) {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs commands side by side and prints what each said when it ends. Throws if any failed. */
export async function runTogether(commands, env = {}) {
  const options = { env: { ...process.env, ...QUIET_EXPO, ...env }, maxBuffer: Infinity };
  const start = (command) =>
    new Promise((resolve) => {
      exec(command, options, (error, output, errors) => {
        console.log(`\n> ${command}\n${output}${errors}`);
        resolve(!error);
      });
    });
  const passes = await Promise.all(commands.map(start));
  if (passes.includes(false)) throw new Error('A check above failed.');
}

export function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  // The shell draws no browser window, which takes a quarter off the tests' time.
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (name) => folders.map((folder) => path.join(folder, name)),
  );
  return process.env.CHROMIUM_BIN ?? candidates.find(existsSync);
}
