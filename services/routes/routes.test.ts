import * as fc from 'fast-check';
import { routesFor } from '@/tests/support/attention';
import { inProcess, MINORS } from '@/tests/support/headscale';
import { bitsOf, liesInside } from './addresses';
import { switchCautions } from './cautions';
import { hostNamesIn } from './hostNames';
import { inAddressOrder, listRoutes } from './listing';
import { routeTableOf } from './table';

const EXIT = ['0.0.0.0/0', '::/0'];
const router = (name, routes, extra = {}) => ({
  name,
  owner: 1,
  online: true,
  routes,
  approved: routes,
  ...extra,
});

const seed = {
  users: [{ name: 'it' }],
  nodes: [
    router('vps', EXIT),
    router('a', ['10.10.0.0/16']),
    router('b', ['10.10.0.0/16']),
    router('c', ['10.9.0.0/24'], { online: false }),
    router('d', ['10.9.0.0/24']),
    router('cabin', ['fd00:1::/64', ...EXIT], { online: false }),
    router('lapsed', ['192.168.0.0/24'], { expiry: '2020-01-01T00:00:00Z' }),
    router('new', ['10.10.0.0/16', '10.10.5.0/24', '10.0.0.0/8', '9.0.0.0/8'], {
      approved: ['172.16.0.0/12'],
    }),
  ],
};
const read = async (minor = 28) => (await inProcess(minor, seed).client.readTailnet()).tailnet;
const readTable = async () => inAddressOrder(routeTableOf(await read(), Date.now()));
const hostNameOf = hostNamesIn('{"hosts": {"office": "10.10.0.0/16", "woods": "FD00:0001:0::/64"}}');

test.each(MINORS)('on 0.%i an offline or expired router never reads as serving', async (minor) => {
  expect(routesFor(await read(minor))).toEqual({
    exit: 'up, vps serving, cabin offline',
    '10.10.0.0/16': 'up, a serving, b standby, new pending',
    '10.9.0.0/24': 'lastRouter, c offline, d serving',
    'fd00:1::/64': 'down, cabin offline',
    '192.168.0.0/24': 'down, lapsed offline',
    '10.10.5.0/24': 'pending, new pending',
    '10.0.0.0/8': 'pending, new pending',
    '9.0.0.0/8': 'pending, new pending',
    ...(minor >= 26 && { '172.16.0.0/12': 'unused, new unadvertised' }),
  });
});

test('between a write and its read, a subnet is not said to be down for want of news', async () => {
  const tailnet = await read();
  const nodes = tailnet.nodes.filter(({ givenName }) => givenName === 'b');
  expect(routesFor({ ...tailnet, nodes })).toEqual({ '10.10.0.0/16': 'stalled, b standby' });
  expect(routesFor({ ...tailnet, nodes, isProvisional: true })).toEqual({
    '10.10.0.0/16': 'checking, b checking',
  });
});

test.each([
  [
    'all',
    '',
    '9.0.0.0/8 10.0.0.0/8 10.9.0.0/24 10.10.0.0/16 10.10.5.0/24 172.16.0.0/12 192.168.0.0/24 fd00:1::/64 exit',
  ],
  ['trouble', '', '10.9.0.0/24 192.168.0.0/24 fd00:1::/64'],
  ['pending', '10.10.6.1', '10.0.0.0/8 10.10.0.0/16'],
  ['all', 'Woods', 'fd00:1::/64'],
  ['all', '[fd00:1::5]:22', 'fd00:1::/64'],
  ['all', 'cabin', 'fd00:1::/64 exit'],
])('the filter %s and the search %j list %s', async (filter, query, keys) => {
  const listed = listRoutes(await readTable(), { filter, query }, ({ key }) => hostNameOf(key));
  expect(listed.map(({ key }) => key).join(' ')).toBe(keys);
});

test.each([
  ['a', '10.10.0.0/16', []],
  ['a', '10.10.0.0/16', ['last checked a while ago'], { isFresh: false }],
  ['c', '10.9.0.0/24', []],
  ['d', '10.9.0.0/24', ['last router for 10.9.0.0/24']],
  ['cabin', 'fd00:1::/64', ['last router for woods (fd00:1::/64)']],
  ['vps', 'exit', ['last router for the exit route']],
  ['new', '172.16.0.0/12', []],
  ['new', '9.0.0.0/8', []],
  ['new', '10.10.0.0/16', ['a and b already route this subnet']],
  ['new', '10.10.5.0/24', ['inside office (10.10.0.0/16), which a and b route']],
  ['new', '10.0.0.0/8', ['overlaps 10.9.0.0/24', 'overlaps office']],
])('switching %s for %s asks about %j', async (...[name, key, cautions, { isFresh = true } = {}]) => {
  const table = await readTable();
  const flipped = table
    .find((entry) => entry.key === key)
    .routers.find(({ node }) => node.givenName === name);
  expect(switchCautions(flipped, table, hostNameOf, isFresh)).toEqual(
    cautions.map((text) => expect.stringContaining(text)),
  );
});

test('subnets nest and sort as their numbers do', () => {
  const subnet = fc.tuple(fc.nat(255), fc.nat(2 ** 24 - 1), fc.nat(32)).map(([high, low, length]) => {
    const size = 2 ** (32 - length);
    const first = Math.floor((high * 2 ** 24 + low) / size) * size;
    const address = [24, 16, 8, 0].map((shift) => (first >>> shift) & 255).join('.');
    return { first, last: first + size - 1, bits: bitsOf(`${address}/${length}`) };
  });
  const agree = (a, b) =>
    liesInside(a.bits, b.bits) === (a.first >= b.first && a.last <= b.last) &&
    a.bits < b.bits === (a.first < b.first || (a.first === b.first && a.last > b.last));
  fc.assert(fc.property(subnet, subnet, agree), { seed: 1, numRuns: 1000 });
  expect(['10', '10.1', '0x7f.0.0.1', '10.0.0.0/33', '1.2.3.256', 'db', 'tag:db', ''].filter(bitsOf)).toEqual(
    [],
  );
});
