import { inProcess } from '@/tests/support/headscale';
import { directoryOf } from './directory';
import { search } from './typedText';

const seed = {
  users: [
    { name: 'emp107', displayName: 'Łukasz Sørensen', email: 'ls@corp.example' },
    { name: 'emp1070', displayName: 'José Straße' },
  ],
  nodes: [
    { name: 'laptop', owner: 1 },
    { name: 'phone', owner: 2 },
  ],
};

test.each([
  ['lukasz', 0],
  ['ŁUKASZ sorensen', 0],
  ['emp107@', 0],
  ['ls@corp', 0],
  ['jose strasse', 1],
])('%j finds one user, and that user’s node', async (query, index) => {
  const { tailnet } = await inProcess(28, seed).client.readTailnet();
  const directory = directoryOf(tailnet);
  expect(search(tailnet.users, query, directory.userSearchText)).toEqual([tailnet.users[index]]);
  expect(search(tailnet.nodes, query, directory.nodeSearchText)).toEqual([tailnet.nodes[index]]);
});
