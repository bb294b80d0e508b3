import { expect, test } from './support/test';

const rule = (port) => `    {"action": "accept", "src": ["*"], "dst": ["*:${port}"]},`;
const RULES = Array.from({ length: 1000 }, (_, index) => rule(index + 1) + (index % 3 ? '\n' : '\r\n'));
const MIXED = `{\n  "acls": [\r\n${RULES.join('')}  ]\n}\n`;

test('a long policy is searched, typed in and replaced, and its other lines keep their bytes', async ({
  app,
  open,
  page,
}) => {
  const scripts = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  const server = await open(28, { policy: MIXED }, 'Policy');
  expect(scripts).toEqual([]);
  await app.press('Text view');
  const text = app.field('Policy text');
  const line = (words) => text.locator('.cm-line', { hasText: words });
  const upload = async () => {
    await app.press('Save');
    await app.confirm('Upload');
    await expect(page.getByTestId('draft-flag')).toBeHidden();
    return server.fake.state.policy.text;
  };

  await app.press('Find');
  await app.field('Find').fill('*:85');
  await app.sees('1/11');
  await app.press('Previous match');
  await app.sees('11/11');
  await expect(line('*:859')).toBeInViewport();
  await app.press('Close find');

  const typeAfterPort = async (typed) => {
    // From the start of the next line, as End stops where a line wraps.
    await line('*:860').click({ position: { x: 1, y: 5 } });
    for (let step = 0; step < ']},\n'.length; step += 1) await page.keyboard.press('ArrowLeft');
    await page.keyboard.type(typed);
  };
  await typeAfterPort(', “group:gone:2”');
  await page.keyboard.press('Control+Home');
  await expect(line('group:gone')).toBeHidden();
  await app.button(/^Line 861, column 57: .*group:gone/).click();
  await expect(text.locator('.cm-lintRange-error')).toHaveText('"group:gone:2"');
  await expect(line('group:gone')).toBeInViewport();

  // The history outlasts a change of theme.
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(async () => {
    await app.press('Undo typing');
    await expect(page.getByTestId('draft-flag')).toBeHidden({ timeout: 500 });
  }).toPass();
  await app.sees('No problems found');
  await typeAfterPort(', "*:7"');
  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  // On Android, CodeMirror acts on Enter a frame later.
  await expect(text.locator('.cm-activeLine')).toHaveText(/^ {4}$/);
  await page.keyboard.type('// new');
  expect(await upload()).toBe(MIXED.replace(rule(859), `${rule('859", "*:7')}\r\n    // new`));

  await text.fill(`{"acls": [\n${rule(1)}\n]}`);
  expect(await upload()).toBe(`{"acls": [\n${rule(1)}\n]}`);
});

test('advice is marked apart from refusals, in a read-only policy too', async ({ app, open }) => {
  const policy = '{"acls": [\n{"action": "accept", "src": ["anna@"], "dst": ["*:http"]}\n]}\n';
  await open(28, { users: [{ name: 'ana' }], policy, policyMode: 'file' }, 'Policy');
  await app.press('Text view');
  const text = app.field('Policy text');
  await expect(text.locator('.cm-lintRange-error')).toHaveText('"*:http"');
  await expect(text.locator('.cm-lintRange-warning')).toHaveText('"anna@"');
  await app.press('Next problem');
  await app.sees(/^Line 2, column 30: .*ana@/);
  await text.click();
  await app.page.keyboard.type('x');
  await app.showsPolicy(policy);
});
