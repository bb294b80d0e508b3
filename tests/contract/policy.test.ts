import { addRule, setNamedList, starterPolicy } from '@/services/policy/edits/edits';
import { PolicyConflict, savePolicy } from '@/services/policy/save';
import { contract } from './suite';

const POLICY =
  '// Ünïcode, tabs and CRLF\r\n{\r\n\t"ACLs": [\r\n\t\t{"action": "accept", "src": ["*"], "dst": ["*:22,8000-8100"]},\r\n\t],\r\n}\r\n';
const withNode = { users: [{ name: 'ana' }], nodes: [{ name: 'laptop', owner: 1 }] };

contract('the policy', (start) => {
  test('is absent at first, then stored verbatim', async () => {
    const { client } = await start(withNode);
    const none = await client.readPolicy();
    expect(none).toEqual({ mode: 'database', text: '', updatedAt: null, unreadable: null });
    const starter = await savePolicy(client, none, starterPolicy());
    const saved = await savePolicy(client, starter, POLICY);
    expect(saved).toMatchObject({ mode: 'database', text: POLICY });
    expect(await client.readPolicy()).toEqual(saved);
  });

  test('takes a visual edit, and a closing comment without a line end', async () => {
    const { client } = await start({ ...withNode, policy: POLICY });
    const defined = setNamedList(setNamedList(POLICY, 'groups', 'group:dev', []), 'tagOwners', 'tag:db', [
      'group:dev',
    ]);
    const text = `${addRule(defined, { src: ['*'], dst: ['100.64.0.1:5432'] })}// the end`;
    expect((await savePolicy(client, await client.readPolicy(), text)).text).toBe(`${text}\r\n`);
  });

  test('is not overwritten after someone else saved it, even unchanged', async () => {
    const { client, changePolicy } = await start({ policy: POLICY });
    const base = await client.readPolicy();
    await changePolicy(POLICY);
    await expect(savePolicy(client, base, starterPolicy())).rejects.toBeInstanceOf(PolicyConflict);
    expect((await client.readPolicy()).text).toBe(POLICY);
  });

  test.each([
    ['bad syntax', '{"acls": ['],
    ['an undefined group', '{"acls": [{"action": "accept", "src": ["group:none"], "dst": ["*:*"]}]}'],
    ['a bad action', '{"acls": [{"action": "deny", "src": ["*"], "dst": ["*:*"]}]}'],
  ])('stays as it was when the server refuses %s', async (_, text) => {
    const { client } = await start({ ...withNode, policy: POLICY });
    const before = await client.readPolicy();
    const error = await client.writePolicy(text, before).catch((refusal) => refusal);
    expect(error).toMatchObject({ kind: 'refused', message: expect.stringMatching(/policy/) });
    expect(await client.readPolicy()).toEqual({ ...before, updatedAt: (error.inForce ?? before).updatedAt });
  });

  test.each([[POLICY], [undefined]])('is read-only in file mode', async (policy) => {
    const { client } = await start({ policy, policyMode: 'file' });
    const stored = await client.readPolicy();
    expect(stored).toEqual({ mode: 'file', text: policy ?? '', updatedAt: null, unreadable: null });
    await expect(client.writePolicy(starterPolicy(), stored)).rejects.toThrow(
      "update is disabled for modes other than 'database'",
    );
  });
});
