import { MAX_POLICY_DEPTH } from '@/constants/limits';
import { counted, figure } from './plural';

export const policyChecks = {
  policyProblem: {
    at: (line: number, column: number, message: string) => `Line ${line}, column ${column}: ${message}`,
    cannotEdit: (problem: string) => `The policy cannot be edited. ${problem}`,
    tooLarge: 'The policy is over the 1 MiB limit.',
    tooDeep: `The policy is nested more than ${MAX_POLICY_DEPTH} levels deep.`,
    notAnObject: 'A policy is one object, in { and }.',
    curlyQuote: 'This is a curly quote. Use a straight one: "',
    singleQuote: 'This is a single quote. Use a double one: "',
    hashComment: 'Comments start with //, not #.',
    unexpected: (found: string) => `Unexpected ${found}`,
    syntax: {
      PropertyNameExpected: 'Expected a name in double quotes.',
      ValueExpected: 'Expected a value.',
      ColonExpected: 'Expected a colon.',
      CommaExpected: 'Expected a comma.',
      CloseBraceExpected: 'Expected a closing }.',
      CloseBracketExpected: 'Expected a closing ].',
      EndOfFileExpected: 'There is more text after the policy’s closing }.',
      UnexpectedEndOfComment: 'This comment is never closed.',
      UnexpectedEndOfString: 'This text has no closing quote.',
      InvalidEscapeCharacter: 'This text has a backslash that escapes nothing.',
      InvalidCharacter: 'This text has a tab or another control character in it.',
    },
    duplicateKey: (key: string) => `Duplicate key "${key}".`,
    unexpectedShape: 'This part of the policy is not laid out as the editor expects. Use the text view.',
    itemOf: (list: string) => `Each item of ${list}`,
    wrongType: {
      object: (what: string) => `${what} must be an object, in { and }.`,
      list: (what: string) => `${what} must be a list, in [ and ].`,
      text: (what: string) => `${what} must be text, in double quotes.`,
      textOrNumber: (what: string) => `${what} must be text or a number.`,
      boolean: (what: string) => `${what} must be true or false.`,
    },
    didYouMean: (message: string, name: string) => `${message} Did you mean ${name}?`,
    unknownField: (key: string) => `This release has no "${key}" here.`,
    ignoredField: (key: string) => `This release ignores "${key}".`,
    ignoredRules: (key: string) =>
      `This release ignores "${key}", so there are no rules and all traffic is denied.`,
    oldStyle: (key: string) => `"${key}" is Tailscale’s old style of rule, which Headscale does not read.`,
    unsupported: (feature: string) => `This release does not support ${feature}.`,
    definesNothing: 'This release refuses a policy that has no rule, group or host.',

    places: {
      groups: 'a group’s member',
      tagOwners: 'a tag’s owner',
      autoApprovers: 'an auto-approver',
      'acls.src': 'a source',
      'acls.dst': 'a destination',
      'ssh.src': 'an SSH source',
      'ssh.dst': 'an SSH destination',
      'grants.src': 'a source',
      'grants.dst': 'a destination',
      'grants.via': 'a grant’s router',
      'nodeAttrs.target': 'an attribute’s target',
      tests: 'part of a test',
    },
    kinds: {
      any: '*',
      user: 'a user',
      group: 'a group',
      tag: 'a tag',
      autogroup: 'an autogroup',
      word: 'a host',
      address: 'an address',
    },
    misplaced: (alias: string, place: string, kinds: string[]) =>
      `${alias} cannot be ${place} on this release. Use ${kinds.join(', ').replace(/, (?!.*,)/, ' or ')}.`,
    misplacedAutogroup: (alias: string, place: string) => `${alias} cannot be ${place} on this release.`,
    unknownAutogroup: (alias: string) => `This release has no ${alias}.`,
    notAName: (alias: string) => `${alias} is not a name or an address that this release takes here.`,
    emptyName: 'This name is empty.',
    needsAt: (name: string) => `This release writes users with an @, and ${name} has none.`,
    undefined: {
      groups: (name: string) => `${name} is not defined in groups.`,
      tagOwners: (name: string) => `${name} is not defined in tagOwners.`,
      hosts: (name: string) => `${name} is not defined in hosts, and a user would need an @.`,
    },
    unknownUser: (alias: string) => `${alias} matches no user.`,
    neededUser: (alias: string) =>
      `${alias} matches no user, and nodeAttrs and tests can name only users who exist.`,
    sharedName: (alias: string, count: number) =>
      `${alias} fits ${counted(count, 'user')}, so the server matches none of them.`,

    needsPrefix: (name: string, kind: string) =>
      `A ${kind}’s name starts with ${kind}:, and ${name} does not.`,
    tagNeedsLetter: (name: string) => `${name} must have a letter right after tag: on this release.`,
    ownerCircle: (name: string) => `The owners of ${name} lead to tags that own each other in a circle.`,
    badHostName: (name: string) => `A host’s name cannot hold an @ or a colon, and ${name} does.`,
    badHost: (name: string) => `Host ${name} must be an IP address or a network.`,
    bareIpv6Host: (name: string) => `This release reads the address of ${name} as a whole /32 network.`,
    badRoute: (route: string) => `"${route}" must be a network, as in 10.0.0.0/24.`,

    badAction: 'A rule’s action must be "accept".',
    badPorts: (destination: string) =>
      `${destination} must end in ports: *, numbers from 1 to 65535, or ranges, as in tag:web:80,443.`,
    portZero: (destination: string) => `${destination} opens no port: nothing can listen on port 0.`,
    badProtocol: (protocol: string) => `This release has no protocol "${protocol}".`,
    portlessProtocol: (protocol: string) =>
      `With protocol ${protocol} the ports must be *. Only tcp, udp and sctp take ports.`,
    selfNeedsPeople: (alias: string) =>
      `Only users and groups can reach autogroup:self, and ${alias} is neither.`,

    badSshAction: 'An SSH rule’s action must be "accept" or "check".',
    badCheckPeriod: {
      required: 'On this release a "check" rule needs a checkPeriod, such as "12h" or "30m".',
      calendar: 'checkPeriod must be a length of time, such as "12h" or "1d".',
      capped: 'checkPeriod must be "always", or a time of up to 168 hours, such as "12h" or "30m".',
    },
    strandsNodes: (message: string) =>
      `${message} The nodes that this rule reaches would get no more updates.`,
    periodWithoutCheck: 'checkPeriod goes only with the action "check".',
    noLogins: 'An SSH rule needs a login name in "users".',
    badLogin: (name: string) => `"${name}" is not a login name that this release knows.`,
    sshOnlyOwner: (user: string) =>
      `An SSH rule that reaches ${user} must have ${user} as its only source on this release.`,
    sshFromTag: (source: string, destination: string) =>
      `${source} cannot reach ${destination}: SSH never goes from tagged devices to users’ devices.`,
    sshFromNetwork: (alias: string) =>
      `${alias} is a network. As an SSH source it matches one address on 0.23, and can use up the server’s memory on 0.24 and 0.25.`,

    grantsNothing: 'A grant needs ports in "ip", or an "app".',
    badGrantTraffic: (item: string) => `"${item}" must be *, ports, or a protocol with ports, as in tcp:443.`,
    badCapability: (name: string) =>
      `${name} cannot be granted. Use your own domain and a path, as in example.com/cap/admin.`,
    grantToEverything: (alias: string) => `A grant cannot go to ${alias}. Use * or autogroup:internet.`,
    appOnInternet: 'A grant with an "app" cannot go to autogroup:internet.',

    idle: {
      src: 'This rule’s sources match no node.',
      dst: 'This rule’s destinations match no node.',
    },
    needless: (rule: string) =>
      `${rule} already allows all that this rule does, with today’s users and nodes.`,
    besideAllowAll: (rule: string) =>
      `${rule} allows all traffic, so this rule changes nothing until that one is narrowed or deleted.`,
    emptyGroup: (name: string) => `${name} has no members.`,
    unused: {
      groups: (name: string) => `${name} is not used anywhere.`,
      tagOwners: (name: string) => `${name} is not used anywhere, and no node has it.`,
      hosts: (name: string) => `Host ${name} is not used anywhere.`,
    },
  },
  problems: {
    title: 'Problems',
    count: (refusals: number, advice: number) =>
      [refusals > 0 && counted(refusals, 'problem'), advice > 0 && counted(advice, 'warning')]
        .filter(Boolean)
        .join(', ') || 'No problems found',
    kinds: { refusal: 'Problem', advice: 'Warning' },
    about: {
      draft: 'In your unsaved draft.',
      database: 'In the saved policy.',
      besideDraft: 'In the saved policy, not in your draft.',
      file: 'In the policy file, which can be mended only on the server.',
    },
    meaning: {
      refusal: 'The server refuses a policy with a problem.',
      advice: 'The server accepts these, but they may not be what you meant.',
    },
    noneHint: 'The policy is checked against this server’s release, users and nodes.',
    showInText: 'Show in text',
    more: (count: number) => `${counted(count, 'more problem')} after this one.`,
    within: (rule: string, message: string) => `${rule}: ${message}`,
    line: (line: number) => `Line ${figure(line)}`,
  },
};
