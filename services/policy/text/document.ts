import { parseTree, printParseErrorCode, type Node, type ParseError } from 'jsonc-parser';
import { MAX_POLICY_BYTES, MAX_POLICY_DEPTH } from '@/constants/limits';
import { t } from '@/localization';
import type { PolicyModel, PolicyProblem, Rule } from '@/types/policy';
import { STRING_OR_COMMENT } from './cleanText';
import { fieldOf, fieldsAmong, fieldsNamed, itemsOf, membersOf, positionOf, textOf, textsOf } from './tree';

export interface PolicyDocument {
  text: string;
  root: Node;
  model: PolicyModel;
}

export type ParsedPolicy =
  { document: PolicyDocument; problem?: never } | { document?: never; problem: PolicyProblem };

const BRACKETS = new RegExp(`${STRING_OR_COMMENT}|[[\\]{}]`, 'g');

/** Checked before parsing, because the parser recurses, and goes on past a bracket of the wrong kind. */
function tooDeepAt(text: string): number | null {
  const awaited: string[] = [];
  for (const { 0: token, index } of text.matchAll(BRACKETS)) {
    if (token === '[') awaited.push(']');
    else if (token === '{') awaited.push('}');
    else if (token === awaited[awaited.length - 1]) awaited.pop();
    if (awaited.length > MAX_POLICY_DEPTH) return index;
  }
  return null;
}

/** The parser would end a `//` comment at a CR that no LF follows. Headscale treats that CR as it does a tab. */
const withoutLoneReturns = (text: string): string => text.replace(/\r(?!\n)/g, '\t');

export function exceedsSizeLimit(text: string): boolean {
  if (text.length > MAX_POLICY_BYTES) return true;
  // A UTF-16 unit is at most three bytes.
  return text.length * 3 > MAX_POLICY_BYTES && new TextEncoder().encode(text).length > MAX_POLICY_BYTES;
}

function syntaxProblem(text: string, { error, offset, length }: ParseError): PolicyProblem {
  const found = text.slice(offset, offset + length);
  const curly = found.search(/[“”„‘’]/);
  if (curly >= 0) return { message: t.policyProblem.curlyQuote, offset: offset + curly };
  if (found.startsWith('#')) return { message: t.policyProblem.hashComment, offset };
  if (found.startsWith("'")) return { message: t.policyProblem.singleQuote, offset };
  const messages: Partial<Record<string, string>> = t.policyProblem.syntax;
  return {
    message: messages[printParseErrorCode(error)] ?? t.policyProblem.unexpected(found.slice(0, 20)),
    offset,
  };
}

export function toRule(node: Node): Rule {
  const members = membersOf(node);
  const field = (name: string): Node | undefined => fieldsAmong(members, name).at(-1)?.value;
  return {
    action: textOf(field('action')),
    src: textsOf(field('src')),
    dst: textsOf(field('dst')),
    proto: textOf(field('proto')),
  };
}

function toModel(root: Node): PolicyModel {
  const named = <T>(section: string, read: (node: Node) => T): Map<string, T> =>
    new Map(
      fieldsNamed(root, section)
        .flatMap(({ value }) => membersOf(value))
        .map(({ key, value }) => [key, read(value)]),
    );
  return {
    groups: named('groups', textsOf),
    tagOwners: named('tagOwners', textsOf),
    hosts: named('hosts', textOf),
    acls: itemsOf(fieldOf(root, 'acls')).map(toRule),
  };
}

function parseAfresh(text: string): ParsedPolicy {
  if (exceedsSizeLimit(text)) return { problem: { message: t.policyProblem.tooLarge, offset: 0 } };
  const deepAt = tooDeepAt(text);
  if (deepAt !== null) return { problem: { message: t.policyProblem.tooDeep, offset: deepAt } };

  const errors: ParseError[] = [];
  const root = parseTree(withoutLoneReturns(text), errors, {
    allowTrailingComma: true,
    allowEmptyContent: true,
  });
  if (errors[0]) return { problem: syntaxProblem(text, errors[0]) };
  if (!root) return { problem: { message: t.failure.emptyPolicy, offset: 0 } };
  if (root.type !== 'object')
    return { problem: { message: t.policyProblem.notAnObject, offset: root.offset } };
  return { document: { text, root, model: toModel(root) } };
}

// A screen, its checks and its edits all ask for the same few texts: the server's and the draft.
const RECENT_TEXTS = 4;
let recent: { text: string; parsed: ParsedPolicy }[] = [];

export function parsePolicy(text: string): ParsedPolicy {
  const entry = recent.find((known) => known.text === text) ?? { text, parsed: parseAfresh(text) };
  recent = [entry, ...recent.filter((known) => known !== entry)].slice(0, RECENT_TEXTS);
  return entry.parsed;
}

export function describeProblem(text: string, { message, offset }: PolicyProblem): string {
  const { line, column } = positionOf(text, offset);
  return t.policyProblem.at(line, column, message);
}

/** For edits, which have nothing to work on in text that does not parse. */
export function openPolicy(text: string): PolicyDocument {
  const { document, problem } = parsePolicy(text);
  if (problem) throw new Error(t.policyProblem.cannotEdit(describeProblem(text, problem)));
  return document;
}
