import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cacheVersionIn = (cwd) =>
  execFileSync(process.execPath, ['-p', "require('./metro.config').cacheVersion"], { cwd, encoding: 'utf8' });

test('a second checkout is not handed the text view that Metro compiled for the first', () => {
  const other = mkdtempSync(path.join(tmpdir(), 'checkout-'));
  try {
    for (const name of ['app.json', 'package.json', 'metro.config.js']) cpSync(name, path.join(other, name));
    symlinkSync(path.resolve('node_modules'), path.join(other, 'node_modules'), 'junction');
    expect(cacheVersionIn(other)).not.toBe(cacheVersionIn('.'));
  } finally {
    rmSync(other, { recursive: true, force: true });
  }
});
