import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { inferredRelease } from '@/services/headscale/releases';
import { approvalFor, instructionsFor, whyNotApprovable } from './joining';

const HOST = 'https://hs.example.com';
const MKEY = `mkey:${'0a'.repeat(32)}`;
const ID = '-b3dEf7--I_lMnOpQrStUvWx';
const ana = { id: '1', name: 'ana', provider: '' };

const approve = (text, [oldest, newest = oldest] = [28], user = ana) =>
  approvalFor(text, user, { baseUrl: HOST, release: inferredRelease(oldest, newest, 'shape') });

test.each([
  [[23], MKEY, 'nodes register --key'],
  [[24, 25], MKEY, 'nodes register --key'],
  [[24, 25], ID, 'nodes register --key'],
  [[28], ID, 'nodes register --key'],
  [[29], `hskey-authreq-${ID}`, 'auth register --auth-id'],
])('%j approves %s with "%s", however the link arrives', (range, id, words) => {
  const link = `${HOST}/register/${id}`;
  for (const text of [
    link,
    ` ${id}\n`,
    `\nTo authenticate, visit:\n\n\t${link}\n\n`,
    `Here you go: <${link}>. Thanks! ${link}`,
    `${HOST}/register/${encodeURIComponent(id).replace('--', '—')}?utm=1`,
    `headscale ${words} ${id} --user USERNAME`,
    `${link};touch x $(id)`,
  ])
    expect(approve(text, range).value).toEqual({
      command: `headscale ${words} ${id} --user ana`,
      otherOrigin: null,
    });
});

test.each([
  [HOST, /not a sign-in link/],
  [`${HOST}/register/${ID.slice(1)}`, /cut short/],
  [`${HOST}/register/${MKEY}`, /Headscale 0.28/],
  [`${HOST}/register/${ID} ${HOST}/register/${ID.toUpperCase()}`, /several/],
])('%j is refused', (text, message) => expect(approve(text).error).toMatch(message));

test('a link to another address is pointed out', () => {
  expect(approve(`https://other.example/register/${ID}`).value.otherOrigin).toBe('https://other.example');
});

test('a shell reads any name and any link as the same six words', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...`a-_ '"$\`;&|()<>*?~#!{}=é\n\\`), minLength: 1 });
  const cases = fc
    .sample(fc.tuple(awkward, awkward), { seed: 7, numRuns: 300 })
    .map(([name, junk]) => ({ name, user: { ...ana, name }, link: `${junk} ${HOST}/register/${ID} ${junk}` }))
    .filter(({ user }) => whyNotApprovable(user, []) === null);
  const commands = cases.map(({ user, link }) => approve(link, [28], user).value.command);
  const script = [`headscale() { printf '%s\\t' "$@"; echo; }`, ...commands].join('\n');
  expect(cases.length).toBeGreaterThan(100);
  expect(execFileSync('/bin/sh', ['-c', script], { env: { PATH: '' } }).toString()).toBe(
    cases.map(({ name }) => `nodes\tregister\t--key\t${ID}\t--user\t${name}\t\n`).join(''),
  );
});

test('no command is made for a name that is empty, shared, or holds a control character', () => {
  const reasons = ['ana', '', 'a\u001B[2J', 'bo'].map((name) =>
    whyNotApprovable({ ...ana, name }, [ana, { id: '2', name: 'bo' }]),
  );
  expect(reasons.map(Boolean)).toEqual([false, true, true, true]);
});

test('the instructions ask for the link, unless the user signs in by themselves', () => {
  expect(instructionsFor('http://[fd00::1]:8080', ana)).toMatch(
    /--login-server 'http:\/\/\[fd00::1\]:8080'\n.*Send me the link/s,
  );
  expect(instructionsFor(HOST, { ...ana, provider: 'oidc' })).not.toContain('Send me');
});
