import { parse, visit, type ParseError } from 'jsonc-parser';
import * as v from 'valibot';

// The fake reads policies by itself: with the app's reader, it would share the app's mistakes.

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Go matches field names in any case, and reads `null` as an absent field. */
const struct = <Shape extends v.ObjectEntries>(
  shape: Shape,
): v.GenericSchema<unknown, v.InferOutput<v.LooseObjectSchema<Shape, undefined>>> =>
  v.pipe(
    v.custom<Record<string, unknown>>(isRecord),
    v.transform((value): unknown =>
      Object.fromEntries(
        Object.entries(value)
          .filter(([, field]) => field !== null)
          .map(([key, field]) => [key.toLowerCase().replace(/[_-]/g, ''), field]),
      ),
    ),
    v.looseObject(shape),
  );

const word = v.optional(v.string(), '');
const names = v.nullish(v.array(v.string()), []);
const namedLists = v.optional(v.record(v.string(), names), {});
const rule = struct({
  action: word,
  proto: v.optional(v.pipe(v.unknown(), v.transform(String)), ''),
  src: names,
  dst: names,
});
const test = struct({ src: word, accept: names, deny: names, dst: names });

const SECTIONS = {
  groups: namedLists,
  tagowners: namedLists,
  hosts: v.optional(v.record(v.string(), v.string()), {}),
  acls: v.optional(v.array(rule)),
  ssh: v.optional(v.array(rule), []),
  autoapprovers: v.optional(struct({ routes: namedLists, exitnode: names }), {}),
};
const SECTIONS_FROM_29 = {
  grants: v.optional(v.array(rule)),
  nodeattrs: v.optional(v.array(struct({ target: names, attr: names })), []),
  tests: v.optional(v.array(test), []),
  sshtests: v.optional(v.array(test), []),
  randomizeclientport: v.optional(v.boolean()),
};
const policyShape = struct({ ...SECTIONS, ...SECTIONS_FROM_29 });

export type FakePolicy = v.InferOutput<typeof policyShape>;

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

  const decoded = v.safeParse(
    policyShape,
    Object.fromEntries(Object.entries(json).filter(([key]) => isKnown(key))),
  );
  return decoded.success ? decoded.output : `cannot unmarshal ${v.getDotPath(decoded.issues[0])}`;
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
