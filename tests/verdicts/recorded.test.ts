import { readFileSync } from 'node:fs';
import { abilitiesOf, inferredRelease } from '@/services/headscale/releases';
import { abilitiesFor, inProcess, MINORS } from '../support/headscale';
import { compare, digestOf, recordedPolicies, recordingOf } from './verdicts';
import { WORLD } from './vocabulary';

// What real servers made of these policies. After a change to the samples, record each release again:
// RECORD_VERDICTS=1 HEADSCALE_BIN=… npm run test:real

const recorded = (minor) => JSON.parse(readFileSync(recordingOf(minor), 'utf8'));

test('0.24 and 0.25, which the app cannot tell apart, gave the same verdicts', () => {
  expect(recorded(24)).toEqual(recorded(25));
});

test.each(MINORS.filter((minor) => minor !== 24))(
  'the checks give every verdict that 0.%i gave',
  async (minor) => {
    const { digest, verdicts } = recorded(minor);
    const texts = recordedPolicies(minor);
    expect(digestOf(texts)).toBe(digest);

    const { tailnet } = await inProcess(minor, WORLD).client.readTailnet();
    const abilities = minor === 25 ? abilitiesOf(inferredRelease(24, 25, 'shape')) : abilitiesFor(minor);
    const { blocked, missed } = compare(texts, verdicts, abilities, tailnet);
    expect(blocked.map((at) => texts[at])).toEqual([]);
    // 0.29 takes this name for a user everywhere but in a group. That one is left to the server.
    expect(missed.map((at) => texts[at]).filter((text) => !text.includes('["group:a@b"]'))).toEqual([]);
  },
);
