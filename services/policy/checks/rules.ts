import type { Node } from 'jsonc-parser';
import { t } from '@/localization';
import { arePortsValid } from '@/services/policy/names/ports';
import { textOf } from '@/services/policy/text/tree';
import { refusal, type Inspection } from './inspection';
import { guesserFor } from './likelyName';
import { hasSources } from './lookups';
import type { Entry } from './reading';
import { hasPorts, isEveryPort, protocolAsRead, takesPorts, takesProtocol } from './traffic';
import type { NameUse } from './uses';

/** A value of another type has been reported as that. */
export const isText = (node: Node | undefined): boolean =>
  !node || node.type === 'string' || node.type === 'null';

export const isPeople = ({ kind, alias }: NameUse): boolean =>
  kind === 'user' || kind === 'group' || alias === 'autogroup:member';

/** A destination with no ports has been cut in the wrong place, so its name is not worth judging. */
export const lacksPorts = ({ place, ports }: NameUse, { dialect }: Inspection): boolean =>
  place === 'acls.dst' && !/^:[\d*+-]/.test(ports) && !(ports === '' && dialect.acceptsMissingPorts);

const guessAction = guesserFor(['accept']);

function checkAction({ node, fields }: Entry, { dialect, report }: Inspection): void {
  const action = fields.get('action');
  if (action ? textOf(action) === 'accept' || !isText(action) : dialect.actionIsOptional) return;
  const likely = textOf(action) === 'allow' ? 'accept' : action && guessAction(textOf(action));
  report(action ?? node, { ...refusal(t.policyProblem.badAction), likely });
}

/** Gives the protocol, or null if the release does not know it. */
function checkProtocol(entry: Entry, inspection: Inspection): string | null {
  const { dialect, report } = inspection;
  const node = entry.fields.get('proto');
  if (!node) return '';
  const written = node.type === 'null' && dialect.refusesSomeNulls ? 'null' : textOf(node);
  const protocol = protocolAsRead(written, dialect);
  if (takesProtocol(protocol, dialect)) return protocol;
  report(node, {
    message: t.policyProblem.badProtocol(written),
    isRefused: dialect.skipsWhenIdle !== 'protocol' || hasSources(entry, inspection),
    likely: guesserFor(dialect.protocols)(written),
  });
  return null;
}

function checkPorts(use: NameUse, protocol: string | null, { dialect, report }: Inspection): void {
  const ports = use.ports.slice(1);
  const destination = textOf(use.node);
  const isTaken = use.ports === '' ? dialect.acceptsMissingPorts : takesPorts(ports, dialect);
  if (isTaken && protocol !== null && !hasPorts(protocol, dialect) && !isEveryPort(ports, dialect)) {
    const isRefused = dialect.portProtocols !== 'unchecked';
    report(use.node, { message: t.policyProblem.portlessProtocol(protocol), isRefused });
  } else if (!isTaken || !arePortsValid(ports)) {
    const words = isTaken && ports === '0' ? 'portZero' : 'badPorts';
    report(use.node, { message: t.policyProblem[words](destination), isRefused: !isTaken });
  }
  // Up to 0.25 a name with two colons has to be an IPv6 address, whatever follows its slash.
  if (!dialect.strictNames && /:.*:/.test(use.alias) && !/^[\da-f:.]+(%|\/|$)/i.test(use.alias))
    report(use.node, refusal(t.policyProblem.notAName(use.alias)));
}

/** For rules and grants, which differ in whether `*` will do. */
export function checkSelfSources(entry: Entry, { dialect, namesIn, report }: Inspection): void {
  if (!dialect.limitsSelfSources) return;
  if (!namesIn(entry, 'dst').some(({ alias }) => alias === 'autogroup:self')) return;
  for (const use of namesIn(entry, 'src')) {
    if (isPeople(use) || (use.kind === 'any' && entry.section === 'acls')) continue;
    report(use.node, refusal(t.policyProblem.selfNeedsPeople(use.alias)));
  }
}

export function checkRules(inspection: Inspection): void {
  const { policy, dialect, document, namesIn, report } = inspection;
  for (const entry of policy.acls) {
    checkAction(entry, inspection);
    const protocol = checkProtocol(entry, inspection);
    for (const use of namesIn(entry, 'dst')) checkPorts(use, protocol, inspection);
    checkSelfSources(entry, inspection);
  }
  if (dialect.refusesEmptyPolicy && policy.groups.size + policy.hosts.size + policy.acls.length === 0)
    report({ ...document.root, length: 1 }, refusal(t.policyProblem.definesNothing));
}
