import { spelled } from '../support/headscale';

// What can stand in each slot of a policy: `usual` values, and `odd` ones that some release may refuse.

export const WORLD = {
  users: [
    { name: 'ana', email: 'ana@example.com' },
    { name: 'bo' },
    { name: 'cy', email: 'twin@example.com' },
    { name: 'di', email: 'twin@example.com' },
  ],
  nodes: [
    { name: 'laptop', owner: 1 },
    { name: 'desktop', owner: 2 },
    { name: 'db', owner: 2, tags: ['tag:db'] },
    { name: 'printer', owner: 2, tags: ['tag:forced'] },
  ],
};

const words = (text) => text.trim().split(/\s+/);

const NAMES = [
  ...words(`* ana ana@ bo@ cy@ anna anna@ @ ana@example.com twin@example.com https://idp.test/1@
    group:dev group:idle group:none group: Group:dev group:a@b tag:db tag:web tag:forced tag:none tag:a:b
    nas lan nowhere user:ana 100.64.0.1 10.0.0.5/24 10.0.0.256 010.0.0.1 10.0.0.0/33 10.0.0.1-10.0.0.9
    fd00::1 [fd00::1] fd00::/126 autogroup:member autogroup:members autogroup:tagged autogroup:self
    autogroup:admin autogroup:nonroot autogroup:danger-all`),
  ...['', ' group:dev', 'tag:db ', ' * '],
];
// Never an SSH source: 0.24 and 0.25 would list every address in them, until memory runs out.
const VAST = words('0.0.0.0/0 ::/0 [fd00::]/8 [fd00::/8] autogroup:internet autogroup:internets');

const PORTS = [
  ...words('0 00 080 65535 65536 0-10 0-65535 1-65535 90-80 80- -80 80--90 +80 1-2-3 80, 80,* http'),
  ...['', '80, 443'],
];

export function vocabularyFor(minor) {
  const users = ['ana', 'bo'].map((name) => spelled(minor, name));
  const names = (...usual) => ({ usual: [...users, ...usual], odd: [...NAMES, ...VAST] });
  const ends = names('*', 'group:dev', 'group:idle', 'tag:db', 'tag:web', 'nas', 'lan', '10.1.0.0/16');
  return {
    member: names(),
    owner: names('group:dev'),
    approver: names('group:dev', 'tag:db'),
    groupName: { usual: ['group:ops'], odd: words('ops group: Group:ops tag:ops group:o@p') },
    tagName: { usual: ['tag:ci'], odd: words('ci tag: tag:1st tag:_a tag:é Tag:ci tag:c:i') },
    hostName: { usual: ['printer'], odd: [...words('a@b a:b tag:x 10.0.0.1 * ana'), 'a b'] },
    address: {
      usual: ['10.2.0.1', '10.2.0.0/24'],
      odd: [
        ...words('10 10.2.0.1/ 10.2.0.0/33 10.2.0.0/024 nas.lan fd00::2 [fd00::2] fd00::/129 *'),
        '',
        ' 10.2.0.1',
      ],
    },
    route: { usual: ['10.0.0.0/8'], odd: [...words('10.0.0.1 10.0.0.1/8 lan * ::/0 10.0.0.0/33'), ''] },
    action: { usual: ['accept'], odd: [undefined, '', 'deny', 'Accept', 'check', 'accept '] },
    proto: {
      usual: [undefined, undefined, 'tcp', 'udp'],
      odd: [
        '',
        6,
        1,
        ...words('sctp icmp gre ip-in-ip TCP tcpp * 6 17 1 0 06 099 255 256 -1 ipv6-icmp fc tcp,udp'),
      ],
    },
    source: ends,
    destination: ends,
    ports: { usual: ['22', '*', '80,443', '8000-8100'], odd: [undefined, ...PORTS] },
    sshAction: { usual: ['accept'], odd: [undefined, '', 'check', 'deny', 'Accept', ' accept'] },
    sshSource: { usual: [...users, 'group:dev', 'group:idle', 'tag:db'], odd: NAMES },
    sshDestination: { ...names(), usual: ['tag:db', 'tag:web', 'tag:db', users[0]] },
    login: {
      usual: ['root', 'autogroup:nonroot'],
      odd: [undefined, '', ' ', ...words('* autogroup:member autogroup:non-root localpart:*@example.com')],
    },
    period: {
      usual: ['12h', '1h30m'],
      odd: [undefined, '', 12, ...words('always 0 12 1d 1w2d 30m1h 1.5h 168h 169h 10081m -1h 500ms 12H')],
    },
    grantSource: ends,
    grantDestination: ends,
    traffic: {
      usual: ['*', '443', 'tcp:80-90'],
      odd: [
        undefined,
        ...PORTS,
        ...words('icmp:* icmp:8 TCP:22 6:22 06:22 *:22 :22 tcp tcp: tcp:1:2 tcpp:22'),
      ],
    },
    via: { ...names(), usual: [undefined, 'tag:db'] },
    capability: {
      usual: [undefined, undefined, 'example.com/cap/a'],
      odd: words('https://example.com/a tailscale.com/cap/drive tailscale.com/cap/ingress plain'),
    },
    target: ends,
    attribute: { usual: ['drive:share'], odd: [undefined, '', 'funnel'] },
  };
}

/**
 * A policy with these sections. `pick` gives a slot's value, and `some` calls its argument once or more.
 * An undefined value is left out.
 */
export function policyFrom(minor, sections, pick, some = (make) => [make()]) {
  const list = (slot) => some(() => pick(slot)).filter((value) => value !== undefined);
  const [ana, cy] = ['ana', 'cy'].map((name) => spelled(minor, name));
  const destination = () =>
    [pick('destination'), pick('ports')].filter((part) => part !== undefined).join(':');
  const sshRule = () => ({ src: list('sshSource'), dst: list('sshDestination'), users: list('login') });
  const grant = () => ({
    src: list('grantSource'),
    dst: list('grantDestination'),
    ip: list('traffic'),
    via: list('via'),
    app: Object.fromEntries(list('capability').map((name) => [name, [{ role: 'admin' }]])),
  });
  const optional = {
    ssh: () => ({ ssh: some(() => ({ action: pick('sshAction'), ...sshRule() })) }),
    check: () => ({ ssh: [{ action: 'check', ...sshRule(), checkPeriod: pick('period') }] }),
    autoApprovers: () => ({
      autoApprovers: { routes: { [pick('route')]: list('approver') }, exitNode: list('approver') },
    }),
    grants: () => ({ grants: some(grant) }),
    nodeAttrs: () => ({ nodeAttrs: [{ target: list('target'), attr: list('attribute') }] }),
    tests: () => ({ tests: [{ src: ana, deny: ['192.0.2.1:9'] }] }),
  };
  return Object.assign(
    {
      groups: { 'group:dev': list('member'), 'group:idle': [cy], [pick('groupName')]: [] },
      tagOwners: { 'tag:db': list('owner'), 'tag:web': [], [pick('tagName')]: [] },
      hosts: { nas: '100.64.0.2', lan: '192.168.1.0/28', [pick('hostName')]: pick('address') },
      acls: some(() => ({
        action: pick('action'),
        proto: pick('proto'),
        src: list('source'),
        dst: some(destination),
      })),
    },
    ...sections.map((section) => optional[section]()),
  );
}
