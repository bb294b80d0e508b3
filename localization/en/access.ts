import { counted, figure, listed } from './plural';

const PORTS_SHOWN = 12;

function portList(ports: string[]): string {
  const shown = ports.slice(0, PORTS_SHOWN).join(', ');
  return ports.length > PORTS_SHOWN ? `${shown} and ${figure(ports.length - PORTS_SHOWN)} more` : shown;
}

const capital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const access = {
  access: {
    check: 'Check access',
    capital,
    /** Names at the start of a line. Only the app's own words get a capital. */
    leading: (names: string) => names.replace(/^(everyone|everything|all|the|their)(?=[ ’]|$)/, capital),
    except: (whole: string, missing: string[]) => `${whole} except ${listed(missing)}`,
    sources: {
      any: 'everyone',
      members: 'all users',
      group: (group: string) => `everyone in ${group}`,
      user: (name: string) => name,
    },
    targets: {
      any: 'everything',
      members: 'all users’ devices',
      group: (group: string) => `the devices of ${group}`,
      user: (name: string) => `${name}’s devices`,
    },
    futureDevices: (name: string) => `${name}’s future devices`,
    ownDevices: 'their own devices',
    allTagged: 'all tagged nodes',
    internet: 'the internet',
    newUser: 'the new user',
    traffic: {
      ports: (protocol: string | null, ports: string[], count: number) =>
        `${protocol ?? (count === 1 ? 'port' : 'ports')} ${portList(ports)}`,
      allPorts: (protocol: string | null, closed: string[]) =>
        `all ${protocol ? `${protocol} ` : ''}ports${closed.length > 0 ? ` except ${portList(closed)}` : ''}`,
      protocol: (number: number) => `protocol ${number}`,
      ping: 'ping',
      logins: (logins: string[]) => `SSH as ${listed(logins)}`,
      anyLogin: (barred: string[]) => `SSH as anyone${barred.length > 0 ? ` but ${listed(barred)}` : ''}`,
      all: (parts: string[]) => parts.join('; '),
      onlyOver: (traffic: string, family: string) => `${traffic}, over ${family} only`,
    },

    canReach: 'Can reach',
    reachableBy: 'Reachable by',
    between: 'What is allowed',
    reachesNothing: 'Nothing. No rule allows any traffic out.',
    reachedByNobody: 'Nobody. No rule allows any traffic in.',
    nothingBetween: 'No rule allows anything between them. Choose a port to see which rules come close.',
    onlyFrom: (names: string) => `Only from ${names}`,
    onlyTo: (names: string) => `Only to ${names}`,
    portClosed: 'Port 22 is closed, so the login fails',
    portPartlyClosed: {
      from: (names: string) => `Port 22 is closed to ${names}`,
      to: (names: string) => `Port 22 is closed on ${names}`,
    },
    mayBeMore: (doubt: string) => `There may be more. ${doubt}`,
    checkHint: { from: 'Find out why something is out of reach', to: 'Find out why someone cannot get in' },
    noRules: 'No rules',
    noRulesHint: 'Without rules, this server allows all traffic.',

    changes: 'Access',
    gain: 'Who gains access',
    loss: 'Who loses access',
    noChange: 'Nobody’s access changes.',
    noKnownChange: 'Nobody’s access changes, as far as the app can tell.',
    partial: { gain: 'Besides what is already allowed', loss: 'Except what other rules still allow' },
    headcount: (users: number, nodes: number) =>
      [users > 1 && counted(users, 'user'), nodes > 0 ? counted(nodes, 'device') : 'No device yet']
        .filter(Boolean)
        .join(' · '),
    leak: {
      partway: (who: string, what: string, wayOn: string) =>
        `This cannot go ahead: partway through, it would let ${who} reach ${what}. ${wayOn}`,
      mendGroup: (group: string, member: string) =>
        `The server ignores ${group} today, because ${member} in it is not one known user. Take that member out on the Policy tab first.`,
      editPolicy: 'Take the user out of the policy first.',
    },

    from: 'From',
    to: 'To',
    port: 'Port',
    anyone: 'Anyone',
    anything: 'Anything',
    anyPort: 'Any port',
    listsAll: 'Lists all that is allowed',
    swap: 'Swap From and To',
    start:
      'Choose From to see what someone can reach, To to see who can reach something, or both and a port for the reason.',
    kinds: {
      node: 'Node',
      user: 'User',
      group: 'Group',
      tag: 'Tag',
      host: 'Host',
      address: 'Address',
      internet: 'Through an exit node',
    },
    badAddress: (typed: string) => `“${typed}” is not a name on this server, an address or a subnet.`,
    badService: (typed: string) =>
      `“${typed}” is not a port from 1 to 65535. Try 8080, udp 53, or deploy@ for an SSH login.`,
    gone: 'No longer on the server',
    chooseAnother: 'That user or node has been deleted. Choose another.',
    services: {
      ssh: 'SSH',
      https: 'HTTPS',
      http: 'HTTP',
      ping: 'Ping',
      postgres: 'PostgreSQL',
      mysql: 'MySQL',
      redis: 'Redis',
      mongo: 'MongoDB',
      rdp: 'Remote Desktop',
      vnc: 'VNC',
      smb: 'File sharing (SMB)',
      dns: 'DNS',
      printing: 'Printing (IPP)',
      kubernetes: 'Kubernetes API',
      login: (login: string) => `Tailscale SSH as ${login}`,
    },
    whichPolicy: 'Which policy',
    under: {
      saved: (verdict?: string) => (verdict ? `Saved: ${verdict}` : 'Saved policy'),
      draft: (verdict?: string) => (verdict ? `Draft: ${verdict}` : 'Draft'),
    },
    verdicts: {
      allowed: 'Allowed',
      hindered: 'Allowed, but cannot connect',
      partial: 'Partly allowed',
      blocked: 'Blocked',
      unknown: 'Cannot tell',
      nobody: 'Nothing to check',
    },
    summary: {
      allowed: (from: string, to: string, traffic: string) =>
        `The policy lets ${from} reach ${to}: ${traffic}.`,
      blocked: (from: string, to: string, traffic: string) => `No rule lets ${from} reach ${to}: ${traffic}.`,
      unrouted: (to: string) => `The policy allows it, but no approved route leads to ${to}.`,
      someSources: (allowed: string, refused: string) => `Allowed from ${allowed}, but not from ${refused}.`,
      someTargets: (allowed: string, refused: string) => `Allowed to ${allowed}, but not to ${refused}.`,
      somePairs: 'Allowed between some of these devices, but not from each to each.',
      nobody: 'These are the same device, or one of them has no device that the other could address.',
      overIpv6: (verdict: string) => `Over IPv6: ${verdict.toLowerCase()}.`,
      noDevice: (names: string[]) =>
        `${listed(names)} ${names.length === 1 ? 'has' : 'have'} no untagged device, so this goes by the next one added.`,
    },
    how: 'How',
    alsoBy: 'Also allowed by',
    allowedBy: 'Allowed by',
    step: {
      source: { group: 'Member of', tag: 'Has the tag', other: 'Covered by' },
      allows: (traffic: string) => `Allows ${traffic} to`,
      includes: 'Which covers',
      ruleLine: (sources: string[], target: string, traffic: string) =>
        `${listed(sources)} → ${target}: ${traffic}`,
    },
    misses: 'Rules that come close',
    miss: {
      port: (traffic: string) => `Allows only ${traffic}.`,
      target: (names: string) => `Allows this only to ${names}.`,
      family: (family: string) => `Allows this only over ${family}.`,
      own: 'Allows this only between one user’s own devices.',
      neighbours:
        'This release skips sources of an SSH rule whose address follows another’s. A group as the source avoids that.',
      notInGroup: (group: string, who: string) => `Allows ${group}, and ${who} is not in it.`,
      source: (sources: string[], who: string) => `Allows ${listed(sources) || 'nobody'}, but not ${who}.`,
      tagged: (source: string, node: string) =>
        `Allows ${source}, but ${node} is tagged and so does not count as its owner’s.`,
      sharedName: (name: string) =>
        `Names ${name}, which more than one user answers to. The server takes it to mean nobody.`,
      brokenGroup: (group: string, member: string) =>
        `Names ${group}, but ${member} in it is not one known user. With autogroup:self in use, this release then ignores the whole group.`,
    },
    obstacles: 'In the way',
    obstacle: {
      expired: { title: 'Key expired', hint: (node: string) => `${node} has to log in again.` },
      offline: { title: 'Offline', hint: (node: string) => `${node} is not connected to the server.` },
      notApproved: {
        title: 'Route not approved',
        hint: (node: string) => `${node} advertises a route there, which is pending approval.`,
      },
      noRoute: { title: 'No route', hint: () => 'No node has this address, or advertises a route to it.' },
      noExitNode: { title: 'No exit node', hint: () => 'No node offers to be one.' },
      noViaRouter: {
        title: 'No router with the right tag',
        hint: () => 'The grant goes via a tag that no router for this address has.',
      },
      routersDown: {
        title: 'No router online',
        hint: (node: string) => `${node} has the approved route, but is offline or expired.`,
      },
      otherRouter: {
        title: 'Not sent to its router',
        hint: (node: string) =>
          `The rules open ${node}, but with a grant’s via for the same route the server sends this traffic elsewhere.`,
      },
      routerHidden: {
        title: 'Router not visible',
        hint: (node: string) =>
          `This release shows ${node} only to devices that may reach that node, or the first address of its route.`,
      },
      viaRouterHidden: {
        title: 'Router not visible',
        hint: (node: string) =>
          `On this release a grant with via does not show ${node} to its sources. They also need a rule that reaches that node.`,
      },
      exitNodeHidden: {
        title: 'Exit node not visible',
        hint: (node: string) =>
          `This release shows ${node} only to devices that may reach that node, or have a rule just for the whole internet.`,
      },
      sshPortClosed: {
        title: 'Port 22 is closed',
        hint: () => 'An SSH rule allows the login, but a rule has to allow TCP 22 as well.',
      },
    },
    offer: 'Draft a rule to allow this',
    finePrint:
      'This is what the policy says. A firewall on the device, or a service that is not running, can still refuse.',
    hiddenTags:
      'This release does not show when a device asks for a tag that it may not have, which can change its access.',

    cannotTell: 'What the app cannot tell',
    doubt: {
      unreadable: (reason: string) => `The policy cannot be read. ${reason}`,
      release: 'It is not known which release this server runs, and releases read a policy differently.',
      unclearField: (key: string) =>
        `The policy repeats “${key}” or spells it oddly, which releases read differently.`,
      unknownName: (name: string) =>
        `A rule depends on “${name}”, which has no known meaning on this release.`,
      unknownPorts: 'A rule has a protocol or ports that the app cannot read.',
      app: 'A grant gives app capabilities, which the app does not interpret.',
      localpart: 'An SSH rule takes its logins from email addresses, which the app does not work out.',
      autoApproval: (nodes: string[]) =>
        `The auto-approvers cover pending routes of ${listed(nodes)}, which the server may then approve.`,
      askedTags: (tags: string[]) =>
        `More users may hand out ${listed(tags)}. A device of theirs that already asks for such a tag gets it, and the server does not show which do.`,
    },
  },
};
