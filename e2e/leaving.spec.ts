import { startPreview } from '@/scripts/preview.mjs';
import { spelled } from '@/tests/support/headscale';
import { targets } from '@/tests/support/targets';
import { expect, test } from './support/test';

const seed = {
  users: [{ name: 'ana' }, { name: 'bo' }],
  nodes: [
    { name: 'router', owner: 1, routes: ['10.0.0.0/24'] },
    ...['laptop', 'old-1', 'old-2'].map((name) => ({ name, owner: 2 })),
  ],
};

const policyFor = (minor) =>
  JSON.stringify({
    groups: { 'group:dev': [spelled(minor, 'ana')] },
    acls: [22, 80].map((port) => ({ action: 'accept', src: ['group:dev'], dst: [`*:${port}`] })),
  });

for (const target of targets([27])) {
  test(`on ${target.name}, a write that is left midway is reported, and shows wherever the admin is`, async ({
    app,
    page,
    keep,
  }) => {
    const server = keep(await target.start(seed));
    await server.changePolicy(policyFor(server.minor));
    const { url } = keep(await startPreview(server.url));
    await page.goto(url);
    await app.addServer({ ...server, url });
    await app.openServer();

    /** Holds the first write until the admin has pressed each of `waysOut`. */
    async function leave(control, waysOut, message) {
      const held = new Promise((resolve) => {
        void page.route('**/api/**', (route) =>
          route.request().method() === 'GET' ? route.continue() : resolve(route),
        );
      });
      await control.click();
      const write = await held;
      for (const way of waysOut) await app.press(way);
      await page.route('**/api/**', (route) => route.continue());
      await write.continue();
      await expect(page.getByTestId('toast')).toContainText(message);
    }
    const inDialog = (name) => app.button(name, app.dialog);

    await app.row('Routes 1 subnet,').click();
    await app.press('Approve 10.0.0.0/24 on router');
    await leave(inDialog('Approve'), ['Cancel', 'Back'], 'Approved');
    await expect(app.button('Routes pending approval 0')).toBeVisible();

    await app.openNode('laptop');
    await app.press('Delete');
    await app.field('Type laptop to confirm').fill('laptop');
    await leave(inDialog('Delete'), ['Cancel', 'Back'], 'Deleted laptop');
    await expect(app.rows('node')).toHaveCount(3);

    await app.field('Search').fill('old');
    await app.press('Select');
    await app.press('Select all 2');
    await app.press('Delete');
    await app.field('Type delete 2 to confirm').fill('delete 2');
    await leave(inDialog('Delete'), ['Back'], 'Deleted 2 nodes');
    await app.openServer('Home', 'Users');
    await expect(app.rows('user').filter({ hasText: 'bo' })).toContainText('No nodes');

    await app.press('Add user');
    await app.field('Name').fill('cy');
    await app.checkbox('group:dev').click();
    await leave(app.button('Save'), ['Back'], 'Added cy');
    await app.press('Details for cy');
    await app.press('Remove from group:dev');
    await leave(inDialog('Remove'), ['Cancel', 'Back'], 'group:dev');

    await app.tab('Policy');
    await app.pick('More for rule 1', 'Delete rule 1');
    await app.confirm('Delete');
    await app.press('Save');
    await leave(inDialog('Upload'), ['Cancel', 'Back'], 'Policy saved');
    await app.openServer('Home', 'Policy');
    await app.sees('Rule 1');
    await app.lacks('Rule 2');
    await app.lacks('Unsaved draft');
  });
}
