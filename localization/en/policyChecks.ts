import { MAX_POLICY_DEPTH } from '@/constants/limits';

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
      array: (what: string) => `${what} must be a list, in [ and ].`,
      string: (what: string) => `${what} must be text, in double quotes.`,
    },
    badAction: 'A rule’s action must be "accept".',
    badPorts: (destination: string) =>
      `${destination} must end in ports: *, numbers from 1 to 65535, or ranges, as in tag:web:80,443.`,
    badHost: (name: string) => `Host ${name} must be an IP address or a network.`,
    needsAt: (name: string) => `This release writes users with an @, as in ${name}@.`,
    usersOnly: (alias: string) => `A group holds only users, and ${alias} is not one.`,
    undefined: {
      groups: (name: string) => `${name} is not defined in groups.`,
      tagOwners: (name: string) => `${name} is not defined in tagOwners.`,
      hosts: (name: string) => `${name} is not defined in hosts. If it is a user, write ${name}@.`,
    },
    definesNothing: 'This release refuses a policy that has no rule, group or host.',
  },
};
