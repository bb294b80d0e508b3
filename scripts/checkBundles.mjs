import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

// What a native export can get wrong while still succeeding.

const { fileMetadata } = JSON.parse(readFileSync('build/native/metadata.json', 'utf8'));
const megabytes = (files) =>
  (files.reduce((sum, file) => sum + statSync(`build/native/${file}`).size, 0) / 1e6).toFixed(1);

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = JSON.parse(readFileSync(`build/native/${bundle}.map`, 'utf8'));
  const holds = (part) => sources.some((source) => source.includes(part));
  assert(holds('jsonc-parser/lib/esm/impl/edit.js'), `${platform}: the policy parser is missing`);
  assert(
    holds('services/storage/keystore.ts') && !holds('keystore.web'),
    `${platform}: keys would not go to the keystore`,
  );
  assert(
    assets.some(({ ext }) => ext === 'html') && !holds('@codemirror/view'),
    `${platform}: the text view should be a page of its own`,
  );
  const fonts = assets.filter(({ ext }) => ext === 'ttf').map(({ path }) => path);
  assert.equal(fonts.length, 6, `${platform}: expected four Inter weights, JetBrains Mono and Ionicons`);
  console.log(`${platform}: ${sources.length} modules, ${megabytes(fonts)} MB of fonts`);
}
