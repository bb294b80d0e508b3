import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createHeadscaleClient } from '@/services/headscale/client';
import { abilitiesOf } from '@/services/headscale/releases';
import { refusalsOf } from '@/services/policy/checks/refusals';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { testIf } from '../contract/suite';
import { endpointFor } from '../support/headscale';
import { startRealHeadscale } from '../support/realHeadscale';
import { generatedFor } from '../verdicts/samples';
import { compare, digestOf, recordedPolicies, recordingOf, VERDICT } from '../verdicts/verdicts';
import { WORLD } from '../verdicts/vocabulary';

const program = process.env.HEADSCALE_BIN;
const folder = process.env.POLICY_FOLDER;
const minor = Number(process.env.HEADSCALE_MINOR);
const seed = Number(process.env.POLICY_SEED ?? Date.now() % 100_000);
const count = Number(process.env.POLICY_COUNT ?? 500);

/** 0.27 waits half a second over each policy that it takes. */
const SERVER_COUNT = minor === 27 ? 6 : 1;
jest.setTimeout(600_000);

function verdictFrom(reason) {
  if (reason === '') return VERDICT.accepted;
  if (!reason.startsWith('PUT')) throw new Error(`The server did not answer: ${reason}`);
  return reason.includes('test(s) failed') ? VERDICT.failedItsTests : VERDICT.refused;
}

// The fakes refuse only what other tests need them to, so this takes the real program.
(program ? describe : describe.skip)('the checks agree with real Headscale', () => {
  let servers, tailnet, abilities;
  beforeAll(async () => {
    const start = () => startRealHeadscale(program, WORLD);
    servers = await Promise.all(Array.from({ length: SERVER_COUNT }, start));
    // Only uploads follow this read, since a refused policy can stay in force.
    const read = await createHeadscaleClient(endpointFor(servers[0])).readTailnet();
    [tailnet, abilities] = [read.tailnet, abilitiesOf(read.release)];
  });
  afterAll(() => Promise.all(servers.map(({ stop }) => stop())));

  async function reasonsAgainst(texts) {
    const reasons = texts.map(() => '');
    const waiting = texts.entries();
    const work = async (server) => {
      for (const [at, text] of waiting)
        await server.changePolicy(readyForUpload(text)).catch(({ message }) => (reasons[at] = message));
    };
    await Promise.all(servers.map(work));
    return reasons;
  }

  async function expectAgreement(label, texts, onVerdicts?) {
    const reasons = await reasonsAgainst(texts);
    const verdicts = reasons.map(verdictFrom).join('');
    onVerdicts?.(verdicts);

    const { accepted, refused, blocked, missed } = compare(texts, verdicts, abilities, tailnet);
    const tally = `${blocked.length} of ${accepted} accepted are blocked, ${missed.length} of ${refused} refused are missed`;
    const misses = missed.map((at) => `  missed: ${reasons[at]}\n    ${texts[at].replace(/\s+/g, ' ')}\n`);
    process.stdout.write(`0.${minor}, ${label}: ${tally}\n${misses.join('')}`);

    const objectionTo = (at) => `${refusalsOf(texts[at], abilities, tailnet)[0].message} ${texts[at]}`;
    expect(blocked.map(objectionTo)).toEqual([]);
    if (!abilities.policy.isUncharted) expect(missed.length).toBeLessThanOrEqual(refused * 0.05);
  }

  test('on the recorded policies', async () => {
    const texts = recordedPolicies(minor);
    await expectAgreement('recorded', texts, (verdicts) => {
      const recording = JSON.stringify({ digest: digestOf(texts), verdicts }, null, 2);
      if (process.env.RECORD_VERDICTS) writeFileSync(recordingOf(minor), `${recording}\n`);
    });
  });

  test('on new ones', () => expectAgreement(`seed ${seed}`, generatedFor(minor, seed, count)));

  testIf(folder)('on the policies in POLICY_FOLDER', async () => {
    const files = readdirSync(folder).filter((name) => name.endsWith('json'));
    const texts = files.map((name) => readFileSync(path.join(folder, name), 'utf8'));
    await expectAgreement('folder', texts);
  });
});
