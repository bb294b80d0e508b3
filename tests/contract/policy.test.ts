import { addRule, setNamedList, starterPolicy } from '@/services/policy/edits/edits';
import { manage } from '../support/changes';
import { contract } from './suite';

const POLICY =
  '// Ünïcode, tabs and CRLF\r\n{\r\n\t"ACLs": [\r\n\t\t{"action": "accept", "src": ["*"], "dst": ["*:22,8000-8100"]},\r\n\t],\r\n}\r\n';
const withNode = { users: [{ name: 'ana' }], nodes: [{ name: 'laptop', owner: 1 }] };

contract('the policy', (start) => {
  test('is absent at first, then stored verbatim', async () => {
    const { client, ...server } = await start(withNode);
    const app = await manage(server);
    const none = await client.readPolicy();
    expect(none).toEqual({ mode: 'database', text: '', updatedAt: null, unreadable: null });
    await app.savePolicy(starterPolicy());
    const saved = await client.writePolicy(POLICY);
    expect(saved).toMatchObject({ mode: 'database', text: POLICY });
    expect(await client.readPolicy()).toEqual(saved);
  });

  test('takes a visual edit, and a closing comment without a line end', async () => {
    const { client, ...server } = await start({ ...withNode, policy: POLICY });
    const defined = setNamedList(setNamedList(POLICY, 'groups', 'group:dev', []), 'tagOwners', 'tag:db', [
      'group:dev',
    ]);
    const text = `${addRule(defined, { src: ['*'], dst: ['100.64.0.1:5432'] })}// the end`;
    await (await manage(server)).savePolicy(text);
    expect((await client.readPolicy()).text).toBe(`${text}\r\n`);
  });

  test('is not overwritten after someone else saved it, even unchanged', async () => {
    const { client, ...server } = await start({ policy: POLICY });
    const app = await manage(server);
    await server.changePolicy(POLICY);
    expect((await app.savePolicy(starterPolicy())).conflict).toMatchObject({ text: POLICY });
    expect((await client.readPolicy()).text).toBe(POLICY);
  });

  test.each([
    ['bad syntax', '{"acls": ['],
    ['an undefined group', '{"acls": [{"action": "accept", "src": ["group:none"], "dst": ["*:*"]}]}'],
    ['a bad action', '{"acls": [{"action": "deny", "src": ["*"], "dst": ["*:*"]}]}'],
  ])('stays as it was when the server refuses %s', async (_, text) => {
    const { client, ...server } = await start({ ...withNode, policy: POLICY });
    const result = await (await manage(server)).savePolicy(text);
    expect(result).toMatchObject({ outcome: 'refused', problem: expect.stringMatching(/policy/) });
    expect((await client.readPolicy()).text).toBe(POLICY);
    // Fails while a policy that does not compile is in force.
    await client.createUser({ name: 'bo' });
  });

  test.each([[POLICY], [undefined]])('is read-only in file mode', async (policy) => {
    const { client } = await start({ policy, policyMode: 'file' });
    const stored = await client.readPolicy();
    expect(stored).toEqual({ mode: 'file', text: policy ?? '', updatedAt: null, unreadable: null });
    await expect(client.writePolicy(starterPolicy())).rejects.toThrow(
      "update is disabled for modes other than 'database'",
    );
  });
});
