import * as fc from 'fast-check';
import { API_KEY } from '@/tests/support/headscale';
import { readPaste } from './paste';
import { formFor, readForm, withoutSecrets, withTyped } from './serverForm';

const HOST = 'https://hs.example.com';
const KEYS = [API_KEY, 'Ab3dEf7.0123456789abcdef_-0123456789ABCD', `Ab3dEf7-hI.${'x--Y_1'.repeat(7)}z`];
const FIELDS = ['label', 'address', 'apiKey'];

/** Texts as terminals, notes and mail give them. None names the server. */
const NOISE = [
  '2027-01-06T10:00:00Z WRN An updated version of Headscale has been found (0.28.0 vs. your current v0.26.1). Check it out https://github.com/juanfont/headscale/releases\n\nKEY\n',
  '\u001B[90m10:00\u001B[0m \u001B[33mWRN\u001B[0m Check it out https://github.com/juanfont/headscale/releases\n\u001B[0mKEY',
  'root@vps.example.net:~# headscale apikeys create\nKEY\nroot@vps.example.net:~#',
  '[ana@nas.local ~]$ headscale -c config.yaml apikeys create --expiration 365d\r\nKEY',
  'PS C:\\Users\\ana> ssh 203.0.113.7 docker exec headscale headscale apikeys create\nKEY',
  '$ docker run ghcr.io/juanfont/headscale:0.28.0 apikeys create\nKEY',
  '2027/01/06 10:00:00 main.go:42 made a key\nKEY',
  'Headscale key, made 06.01.2027: KEY',
  'KEY (expires 2027.04.06, v0.28.0)',
  'config.yaml\nKEY',
  'notes.md KEY',
  '"KEY"',
  'From: ana@corp.example\nSubject: vpn\n\nHere it is: KEY\n\n-- \nAna | https://corp.example | corp.example/team',
  '> KEY\n>\n> Sent from my phone. Get the app: https://mail.example/app',
  'KEY\nSee https://headscale.net/stable/ref/remote-cli/',
  'Docs url: https://headscale.net\nKEY',
  'url: https://github.com/juanfont/headscale/issues/1\nKEY',
  'DATABASE_URL=https://db.example\nOIDC_ISSUER_URL=https://id.example\nAPI_KEY=KEY',
  'https://links.example/?to=https://hs.example.com/api/v1/node KEY',
  'https://hs.example.com@evil.example KEY',
  'server_url: https://hs.example.com@evil.example\nKEY',
  'curl https://git.example/api/v1/repos -H "X: KEY"',
  'url: https://a.example\nurl: https://b.example\nKEY',
];

const WITH_ADDRESS = [
  [`${HOST} KEY`, HOST],
  [`${HOST}/\nAPI key: KEY`, HOST],
  ['KEY\nhs.example.com:8443\n', `${HOST}:8443`],
  [`HEADSCALE_URL="${HOST}/"\r\nHEADSCALE_KEY=KEY`, HOST],
  ['URL=http://127.0.0.1:8080/api/v1/\nKEY="KEY"\n', 'http://127.0.0.1:8080'],
  [`curl -H "Authorization: Bearer KEY" ${HOST}/vpn/api/v1/node`, `${HOST}/vpn`],
  [`{"url": "${HOST}", "key": "KEY"}`, HOST],
  [`server_url: ${HOST}/hs\n# see https://headscale.net\nKEY`, `${HOST}/hs`],
  [`Server: hs.example.com\nKey: KEY\n-- \nhttps://corp.example`, HOST],
  [`tailscale up --login-server ${HOST}\nKEY`, HOST],
  [`Server URL: <${HOST}>, key “KEY”.`, HOST],
];

const filled = (text, key) => text.replace(/KEY(?!=)/, key);
/** A one-line field turns line breaks into spaces; the Paste button does not. */
const asPasted = (text) => [text, text.replace(/\r?\n/g, ' ')];
const blank = { ...formFor(undefined), label: 'Home' };

test.each(NOISE)('%j gives its key and no address', (text) => {
  for (const apiKey of KEYS)
    for (const pasted of asPasted(filled(text, apiKey)))
      expect(readPaste(pasted)).toEqual({ apiKey, address: null });
});

test.each(WITH_ADDRESS)('%j gives its key and %s', (text, address) => {
  for (const apiKey of KEYS)
    for (const pasted of asPasted(filled(text, apiKey)))
      expect(readPaste(pasted)).toEqual({ apiKey, address });
});

test('a key is whole again after wrapping, quoting and smart dashes, and a longer one is never cut', () => {
  const wrapped = `> ${API_KEY.slice(0, 70)}\r\n> ${API_KEY.slice(70)}\r\n> Thanks`;
  const texts = [wrapped, KEYS[2].replaceAll('--', '—'), `${API_KEY}more`];
  expect(texts.map((text) => readPaste(text).apiKey)).toEqual([API_KEY, KEYS[2], `${API_KEY}more`]);
});

test('a pasted address is shown, and gets the key only once it is accepted or typed', () => {
  const form = withTyped(blank, 'apiKey', `${HOST} ${API_KEY}`);
  const forms = [form, { ...form, acceptedFor: HOST }, withTyped(form, 'address', `${HOST}:8443`)];
  expect(form.address).toBe(HOST);
  expect(forms.map((each) => readForm(each, undefined).isValid)).toEqual([false, true, true]);
});

test('what a paste cannot take is told: another address, another key, several keys', () => {
  const form = { ...blank, address: 'mine.example', apiKey: KEYS[1] };
  expect(withTyped(form, 'apiKey', `${HOST} ${API_KEY}`)).toEqual({
    ...form,
    apiKey: API_KEY,
    unused: { kind: 'address', address: HOST },
  });
  expect(withTyped(form, 'label', `Home${KEYS[2]}`)).toEqual({ ...form, unused: { kind: 'key' } });
  expect(withTyped(form, 'apiKey', `${API_KEY}\n${KEYS[2]}`)).toEqual({
    ...form,
    unused: { kind: 'severalKeys' },
  });
});

test('a key pasted after the one in its field replaces it', () => {
  expect(withTyped({ ...blank, apiKey: API_KEY }, 'apiKey', API_KEY + KEYS[1]).apiKey).toBe(KEYS[1]);
});

test('no run of pastes changes a filled field, shows a key, or sends one where the admin did not say', () => {
  const line = fc.constantFrom(
    ...NOISE,
    ...WITH_ADDRESS.map(([text]) => text),
    'http://evil.example',
    'url=evil.example',
  );
  const paste = fc.record({
    field: fc.constantFrom(...FIELDS),
    key: fc.constantFrom(...KEYS),
    before: fc.array(
      fc.oneof(
        line.map((text) => filled(text, '')),
        fc.string(),
      ),
      { maxLength: 2 },
    ),
    text: fc.constantFrom(...NOISE, ...WITH_ADDRESS.map(([text]) => text)),
    isOneLine: fc.boolean(),
    caret: fc.option(fc.nat(20)),
  });
  const typedAddress = fc.constantFrom('', ' ', 'mine.example', 'https://mine.example/');
  fc.assert(
    fc.property(typedAddress, fc.array(paste, { minLength: 1, maxLength: 3 }), (address, pastes) => {
      let form = { ...blank, address };
      for (const { field, key, before, text, isOneLine, caret } of pastes) {
        const pasted = asPasted([...before, filled(text, key)].join('\n'))[Number(isOneLine)];
        const old = form[field];
        const next = withTyped(
          form,
          field,
          caret === null ? pasted : old.slice(0, caret) + pasted + old.slice(caret),
        );
        expect(next.label).toBe('Home');
        if (form.address.trim()) expect(next.address).toBe(form.address);
        if (form.apiKey && field !== 'apiKey') expect(next.apiKey).toBe(form.apiKey);
        expect(KEYS.filter((each) => next.address.includes(each))).toEqual([]);
        form = next;
      }
      const { isValid, baseUrl } = readForm(form, undefined);
      expect(isValid ? baseUrl : 'https://mine.example').toBe('https://mine.example');
    }),
    { seed: 11, numRuns: 1500 },
  );
});

test('stored secrets leave the form, and what was typed since stays', () => {
  const stored = { ...blank, apiKey: API_KEY, headers: [{ name: 'X-Token', value: 'secret' }] };
  expect(withoutSecrets(stored, stored)).toMatchObject({
    apiKey: '',
    headers: [{ name: 'X-Token', value: '' }],
  });
  expect(withoutSecrets({ ...stored, apiKey: 'newer' }, stored).apiKey).toBe('newer');
});
