import { createHash } from 'node:crypto';
import path from 'node:path';
import { refusalsOf } from '@/services/policy/checks/refusals';
import { generatedFor, probesFor } from './samples';

/** What a server made of a policy, as one character. */
export const VERDICT = { accepted: '.', refused: 'x', failedItsTests: 't' };

export const recordedPolicies = (minor) => [...probesFor(minor), ...generatedFor(minor, 1, 150)];
export const recordingOf = (minor) => path.join(__dirname, `../fixtures/verdicts/0.${minor}.json`);
export const digestOf = (texts) => createHash('sha256').update(JSON.stringify(texts)).digest('hex');

/** Sets the app's checks beside a server's verdicts. `blocked` and `missed` are places in `texts`. */
export function compare(texts, verdicts, abilities, tailnet) {
  const placesOf = (verdict) => texts.flatMap((_, at) => (verdicts[at] === verdict ? at : []));
  const isBlocked = (at) => refusalsOf(texts[at], abilities, tailnet).length > 0;
  const [accepted, refused] = [placesOf(VERDICT.accepted), placesOf(VERDICT.refused)];
  return {
    accepted: accepted.length,
    refused: refused.length,
    blocked: accepted.filter(isBlocked),
    missed: refused.filter((at) => !isBlocked(at)),
  };
}
