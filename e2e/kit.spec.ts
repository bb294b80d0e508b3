import { expect, test } from './support/test';

const seed = {
  policy: '{"acls": [{"action": "accept", "src": ["*"], "dst": ["*:1"]}]}',
  users: [{ name: 'ana' }],
  nodes: [
    { name: 'router', owner: 1, routes: ['10.0.0.0/24'] },
    { name: 'laptop', owner: 1 },
  ],
};

test('on a small screen a chosen filter, a dialog’s error and the action bar all stay in view', async ({
  app,
  page,
  open,
}) => {
  const toastCover = () =>
    page.getByTestId('toast').evaluate(async (toast) => {
      await new Promise((resolve) => setTimeout(resolve, 300));
      const { x, y, width, height, bottom } = toast.getBoundingClientRect();
      return { bottom, takesTaps: toast.contains(document.elementFromPoint(x + width / 2, y + height / 2)) };
    });
  await page.setViewportSize({ width: 320, height: 480 });
  const { fake } = await open(27, seed);
  await app.press('Routes pending approval 1');
  await expect(app.button('Has pending routes')).toBeInViewport({ ratio: 0.99 });

  await app.tab('Policy');
  await app.press('Text view');
  const rules = Array.from({ length: 30 }, (_, n) => ({ action: 'accept', src: ['*'], dst: [`*:${n + 1}`] }));
  await app.field('Policy text').fill(JSON.stringify({ acls: rules }));
  await app.press('Save');
  fake.fault = { kind: 'refusal', on: /^PUT/, times: 1 };
  await app.confirm('Upload');
  await expect(app.dialog.getByText('database is locked')).toBeInViewport({ ratio: 0.99 });

  await app.confirm('Upload');
  expect((await toastCover()).bottom).toBeLessThan((await app.button('Save').boundingBox()).y);

  await app.openNode('router');
  await app.press('Copy Machine key');
  await app.sees('Copied');
  expect((await toastCover()).takesTaps).toBe(false);
});

test('on a small screen the offline banner keeps its cause a tap away', async ({ app, page, open }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { fake } = await open(27, seed);
  fake.fault = { kind: 'serverError' };
  await app.press('Refresh');
  await app.sees('Offline – showing data from');
  await app.lacks('A proxy answered');
  await app.press('Why?');
  await app.sees('A proxy answered');
});

test('a card opens after a press that lasts long enough to show', async ({ app, open }) => {
  await open(27, seed, 'Policy');
  await app.sees('No problems found');
  await app.button('Edit rule 1').click({ delay: 200 });
  await app.sees('Destinations');
});
