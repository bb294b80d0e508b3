import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { refusalsOf } from '@/services/policy/checks/refusals';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { startRealHeadscale } from '../support/realHeadscale';
import { createHeadscaleClient } from '@/services/headscale/client';
import { abilitiesOf } from '@/services/headscale/releases';
import { endpointFor } from '../support/headscale';
import { generatedFor } from '../verdicts/samples';
import { compare, digestOf, recordedPolicies, recordingOf, VERDICT } from '../verdicts/verdicts';
import { WORLD } from '../verdicts/vocabulary';

// The fakes refuse only what other tests need them to, so this takes the real program.
const { HEADSCALE_BIN, HEADSCALE_MINOR, POLICY_FOLDER, POLICY_SEED, POLICY_COUNT, RECORD_VERDICTS } =
  process.env;
const minor = Number(HEADSCALE_MINOR);
const seed = Number(POLICY_SEED ?? Date.now() % 100_000);

(HEADSCALE_BIN ? describe : describe.skip)('the checks agree with real Headscale', () => {
  let server;
  beforeAll(async () => (server = await startRealHeadscale(HEADSCALE_BIN, WORLD)));
  afterAll(() => server.stop());

  /** Nothing but uploads follows the one read, since a refused policy can stay in force. */
  let firstRead;
  async function expectAgreement(label, texts, onVerdicts?) {
    const { tailnet, release } = await (firstRead ??= createHeadscaleClient(
      endpointFor(server),
    ).readTailnet());
    const abilities = abilitiesOf(release);
    const reasons = [];
    for (const text of texts) {
      reasons.push(
        await server.changePolicy(readyForUpload(text)).then(
          () => '',
          ({ message }) => message,
        ),
      );
    }
    expect(reasons.filter((reason) => reason && !reason.startsWith('PUT'))).toEqual([]);
    const verdicts = reasons
      .map(
        (reason) =>
          VERDICT[reason.includes('test(s) failed') ? 'failedItsTests' : reason ? 'refused' : 'accepted'],
      )
      .join('');
    onVerdicts?.(verdicts);

    const { accepted, refused, blocked, missed } = compare(texts, verdicts, abilities, tailnet);
    const tally = `${blocked.length} of ${accepted} accepted are blocked, ${refused - missed.length} of ${refused} refused are caught`;
    const misses = missed.map((at) => `  missed: ${reasons[at]}\n    ${texts[at].replace(/\s+/g, ' ')}\n`);
    process.stdout.write(`0.${minor}, ${label}: ${tally}\n${misses.join('')}`);
    expect(
      blocked.map((at) => `${refusalsOf(texts[at], abilities, tailnet)[0].message} ${texts[at]}`),
    ).toEqual([]);
    if (!abilities.policy.isUncharted) expect(missed.length).toBeLessThanOrEqual(refused * 0.05);
  }

  test('on the recorded policies', async () => {
    const texts = recordedPolicies(minor);
    await expectAgreement('recorded', texts, (verdicts) => {
      const recording = JSON.stringify({ digest: digestOf(texts), verdicts }, null, 2);
      if (RECORD_VERDICTS) writeFileSync(recordingOf(minor), `${recording}\n`);
    });
  }, 600_000);

  test(
    'on new ones',
    () => expectAgreement(`seed ${seed}`, generatedFor(minor, seed, Number(POLICY_COUNT ?? 500))),
    600_000,
  );

  (POLICY_FOLDER ? test : test.skip)('on the policies in POLICY_FOLDER', () => {
    const files = readdirSync(POLICY_FOLDER).filter((name) => name.endsWith('json'));
    return expectAgreement(
      'folder',
      files.map((name) => readFileSync(path.join(POLICY_FOLDER, name), 'utf8')),
    );
  });
});
