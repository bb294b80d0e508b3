import { parse, visit, type ParseError } from 'jsonc-parser';
import * as v from '@badrap/valita';

// The fake reads policies by itself: with the app's reader, it would share the app's mistakes.

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Go matches field names in any case, and reads `null` as an absent field. */
const asGoReads = (fields: Record<string, unknown>): unknown =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, field]) => field !== null)
      .map(([key, field]) => [key.toLowerCase().replace(/[_-]/g, ''), field]),
  );

const struct = <Shape extends Record<string, v.Type | v.Optional>>(
  shape: Shape,
): v.Type<v.Infer<v.ObjectType<Shape, undefined>>> => v.record().map(asGoReads).chain(v.object(shape));

const word = v.string().optional(() => '');
const listOf = <Item>(item: v.Type<Item>): v.Type<Item[]> =>
  v
    .array(item)
    .nullable()
    .optional()
    .map((list) => list ?? []);
const mapOf = <Item>(item: v.Type<Item>): v.Type<Record<string, Item>> => v.record(item).optional(() => ({}));
const names = listOf(v.string());
const rule = struct({
  action: word,
  proto: v
    .unknown()
    .map(String)
    .optional(() => ''),
  src: names,
  dst: names,
  ip: v.unknown().optional(),
});
const test = struct({ src: word, accept: names, deny: names, dst: names });
const approvers = struct({ routes: mapOf(names), exitnode: names });

const SECTIONS = {
  groups: mapOf(names),
  tagowners: mapOf(names),
  hosts: mapOf(v.string()),
  acls: v.array(rule).optional(),
  ssh: listOf(rule),
  autoapprovers: approvers.optional(() => approvers.parse({})),
};
const SECTIONS_FROM_29 = {
  grants: v.array(rule).optional(),
  nodeattrs: listOf(struct({ target: names, attr: names })),
  tests: listOf(test),
  sshtests: listOf(test),
  randomizeclientport: v.boolean().optional(),
};
const policyShape = struct({ ...SECTIONS, ...SECTIONS_FROM_29 });

export type FakePolicy = v.Infer<typeof policyShape>;

function duplicateKeyIn(text: string): string | undefined {
  const open: Set<string>[] = [];
  let duplicate: string | undefined;
  visit(text, {
    onObjectBegin: () => void open.push(new Set()),
    onObjectEnd: () => void open.pop(),
    onObjectProperty(key) {
      const id = open.length === 1 ? key.toLowerCase() : key;
      if (open.at(-1)?.has(id)) duplicate ??= key;
      open.at(-1)?.add(id);
    },
  });
  return duplicate;
}

function endsInsideComment(text: string): boolean {
  let isInside = false;
  visit(text, {
    onComment(offset, length) {
      isInside = text.startsWith('//', offset) && offset + length === text.length;
    },
  });
  return isInside;
}

function decode(minor: number, text: string): FakePolicy | string {
  const errors: ParseError[] = [];
  const json: unknown = parse(text, errors, { allowTrailingComma: true });
  if (errors.length > 0 || endsInsideComment(text)) return 'parsing HuJSON: unexpected EOF';
  if (!isRecord(json)) return 'cannot unmarshal into a policy';
  const duplicate = minor >= 27 && duplicateKeyIn(text);
  if (duplicate) return `duplicate object member name "${duplicate}"`;

  const known = { ...SECTIONS, ...(minor >= 29 && SECTIONS_FROM_29) };
  const isKnown = (key: string): boolean => key.toLowerCase().replace(/[_-]/g, '') in known;
  const unknown = minor >= 27 && Object.keys(json).find((key) => !isKnown(key));
  if (unknown) return `unknown field${minor >= 29 ? ':' : ''} "${unknown}"`;

  const sections = Object.fromEntries(Object.entries(json).filter(([key]) => isKnown(key)));
  const decoded = policyShape.try(sections, { mode: 'passthrough' });
  return decoded.ok ? decoded.value : `cannot unmarshal ${decoded.issues[0]?.path.join('.')}`;
}

let latest: { minor: number; text: string; policy: FakePolicy | string } | undefined;

/** The policy's sections, or why this release cannot decode it. */
export function decodePolicy(minor: number, text: string): FakePolicy | string {
  if (latest?.minor !== minor || latest.text !== text) latest = { minor, text, policy: decode(minor, text) };
  return latest.policy;
}

/** Splits `tag:web:80,443` at its last colon. */
export function splitDestination(destination: string): { alias: string; ports: string } {
  const [, alias = destination, ports = ''] = /^(.*):(.*)$/s.exec(destination) ?? [];
  return { alias, ports };
}
