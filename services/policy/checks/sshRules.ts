import { t } from '@/localization';
import { itemsOf, textOf } from '@/services/policy/text/tree';
import { takesCheckPeriod } from './checkPeriods';
import { advice, refusal, type Inspection } from './inspection';
import { guesserFor } from './likelyName';
import { asSshFault, hasSources, reachesFirstNode } from './lookups';
import type { Entry } from './reading';
import { isPeople, isText } from './rules';

const ACTIONS = ['accept', 'check'];
const ANY_BUT_ROOT = 'autogroup:nonroot';
const guessAction = guesserFor(ACTIONS);
const guessLogin = guesserFor([ANY_BUT_ROOT]);

type RuleCheck = (entry: Entry, inspection: Inspection) => void;

function actionOf({ fields }: Entry, { dialect }: Inspection): string {
  const action = textOf(fields.get('action'));
  return dialect.trimsAliases ? action.trim() : action;
}

const checkAction: RuleCheck = (entry, inspection) => {
  const { dialect, report } = inspection;
  const node = entry.fields.get('action');
  if (ACTIONS.includes(actionOf(entry, inspection)) || !isText(node)) return;
  const isRefused = dialect.strictNames
    ? node !== undefined || dialect.skipsWhenIdle !== 'sshAction' || hasSources(entry, inspection)
    : reachesFirstNode(entry, inspection);
  const likely = node && guessAction(textOf(node));
  report(
    node ?? entry.node,
    asSshFault({ message: t.policyProblem.badSshAction, isRefused, likely }, inspection),
  );
};

const checkPeriod: RuleCheck = (entry, inspection) => {
  const { dialect, report } = inspection;
  const node = entry.fields.get('checkperiod');
  const isCheck = actionOf(entry, inspection) === 'check';
  const message = t.policyProblem.badCheckPeriod[dialect.checkPeriods];
  const isReadable = takesCheckPeriod(textOf(node), dialect);
  if (dialect.checkPeriods === 'required') {
    if (!isCheck || isReadable) return;
    const isRefused = reachesFirstNode(entry, inspection);
    return report(node ?? entry.node, asSshFault({ message, isRefused }, inspection));
  }
  const isCapped = dialect.checkPeriods === 'capped';
  if (!node || (isCapped && node.type === 'null')) return;
  if (isCapped && !isCheck) report(node, refusal(t.policyProblem.periodWithoutCheck));
  else if (!isReadable) report(node, refusal(message));
};

const checkLogins: RuleCheck = ({ node, fields }, { dialect, report }) => {
  const list = fields.get('users');
  const isRequired = dialect.loginNames === 'required';
  if (itemsOf(list).length === 0)
    report(list ?? node, { message: t.policyProblem.noLogins, isRefused: isRequired });
  for (const item of itemsOf(list)) {
    const login = textOf(item);
    if (['', '*'].includes(login.trim())) {
      if (isRequired) report(item, refusal(t.policyProblem.badLogin(login)));
    } else if (login.startsWith('autogroup:') && login !== ANY_BUT_ROOT) {
      const isRefused = dialect.loginNames === 'oneAutogroup';
      report(item, { message: t.policyProblem.badLogin(login), isRefused, likely: guessLogin(login) });
    }
  }
  for (const item of isRequired ? itemsOf(fields.get('acceptenv')) : []) {
    if (isText(item) && textOf(item) === '') report(item, refusal(t.policyProblem.emptyName));
  }
};

/** A user's devices are open only to that user, and no user's are open to tagged devices. */
const checkPairs: RuleCheck = (entry, { dialect, namesIn, report }) => {
  if (!dialect.pairsSshUsers) return;
  const sources = namesIn(entry, 'src');
  const tagged = sources.find((use) => use.kind === 'tag' || use.alias === 'autogroup:tagged');
  const people = new Set(sources.filter(isPeople).map(({ alias }) => alias));
  for (const { kind, alias, node } of namesIn(entry, 'dst')) {
    if (kind === 'user' && (tagged || people.size !== 1 || !people.has(alias)))
      report(node, refusal(t.policyProblem.sshOnlyOwner(alias)));
    else if (tagged && (alias === 'autogroup:self' || alias === 'autogroup:member'))
      report(node, refusal(t.policyProblem.sshFromTag(tagged.alias, alias)));
  }
};

/** 0.23 takes a network's first address, and 0.24 and 0.25 list every address in it. */
const checkNetworkSources: RuleCheck = (entry, { dialect, policy, namesIn, report }) => {
  for (const { kind, alias, node } of dialect.strictNames ? [] : namesIn(entry, 'src')) {
    const address = kind === 'address' ? alias : textOf(policy.hosts.get(alias)?.value);
    const isNetwork = address.includes('/') && !address.endsWith(address.includes(':') ? '/128' : '/32');
    if (isNetwork) report(node, advice(t.policyProblem.sshFromNetwork(alias)));
  }
};

export function checkSshRules(inspection: Inspection): void {
  for (const entry of inspection.policy.ssh) {
    for (const check of [checkAction, checkPeriod, checkLogins, checkPairs, checkNetworkSources])
      check(entry, inspection);
  }
}
