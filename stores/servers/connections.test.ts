import { checkConnection } from '@/services/connection/check';
import { resetDevice } from '@/tests/support/device';
import { inProcess } from '@/tests/support/headscale';
import { clearCachedData, adoptServer, doubtAbout } from './connections';
import { queryClient } from './queries';
import { amendServer, loadServers, serverById } from './servers';

const HOME = { label: 'Home', baseUrl: 'https://hs.example.com', isDemo: false };
const keyed = (apiKey) => ({ apiKey, headers: [] });
const madeAt = (createdAt) => ({
  users: [{ name: 'ana', createdAt }],
  nodes: [{ name: 'laptop', owner: 1, createdAt }],
});
const [OURS, THEIRS] = [madeAt('2026-01-01T10:00:00Z'), madeAt('2026-01-01T10:00:07Z')];

const findingsOf = async (seed) =>
  (await checkConnection(inProcess(28, seed).endpoint, new AbortController().signal, () => {})).findings;

let id;
beforeEach(async () => {
  resetDevice();
  queryClient.clear();
  await loadServers();
  id = await adoptServer(HOME, keyed('first'), await findingsOf(OURS));
  await new Promise((resolve) => setTimeout(resolve));
});

test.each([
  ['a new key', HOME.baseUrl, 'second', OURS, null],
  ['the same key, whatever has changed', HOME.baseUrl, 'first', THEIRS, null],
  ['a server set up afresh, with the same names and ids', HOME.baseUrl, 'second', THEIRS, 'different'],
  ['a move, or a copy', 'https://new.example.com', 'first', OURS, 'same'],
  ['another server', 'https://new.example.com', 'second', THEIRS, 'different'],
  ['another server on the same host', `${HOME.baseUrl}/lab`, 'second', {}, 'different'],
])('the doubt about %s', async (_, baseUrl, apiKey, seed, doubt) => {
  expect(await doubtAbout(serverById(id), baseUrl, keyed(apiKey), await findingsOf(seed))).toBe(doubt);
});

test('clearing cached data clears the count, and leaves nothing to recognise a server by', async () => {
  await clearCachedData();
  expect(serverById(id)).toMatchObject({ onlineCount: null, policyReadAt: null });
  expect(await doubtAbout(serverById(id), HOME.baseUrl, keyed('second'), await findingsOf(OURS))).toBe(
    'unknown',
  );
});

test('a noted expiry lasts as long as its key', async () => {
  await amendServer(id, { keyExpiresAt: 5 });
  await adoptServer(HOME, keyed('first'), await findingsOf(OURS), id);
  await loadServers();
  expect(serverById(id).keyExpiresAt).toBe(5);
  await adoptServer(HOME, keyed('second'), await findingsOf(OURS), id);
  expect(serverById(id).keyExpiresAt).toBeNull();
});
