import { parse, visit, type ParseError } from 'jsonc-parser';
import { z } from 'zod';

// The fake reads policies by itself: with the app's reader, it would share the app's mistakes.

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Go matches field names in any case, and reads `null` as an absent field. */
const struct = <Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.infer<z.ZodObject<Shape, z.core.$loose>>> =>
  z.preprocess(
    (value) =>
      isRecord(value)
        ? Object.fromEntries(
            Object.entries(value)
              .filter(([, field]) => field !== null)
              .map(([key, field]) => [key.toLowerCase().replace(/[_-]/g, ''), field]),
          )
        : value,
    z.looseObject(shape),
  );

const names = z.array(z.string()).default([]);
const namedLists = z
  .record(
    z.string(),
    names.nullable().transform((list) => list ?? []),
  )
  .default({});
const rule = struct({
  action: z.string().default(''),
  proto: z.coerce.string().default(''),
  src: names,
  dst: names,
});
const test = struct({ src: z.string().default(''), accept: names, deny: names, dst: names });

const SECTIONS = {
  groups: namedLists,
  tagowners: namedLists,
  hosts: z.record(z.string(), z.string()).default({}),
  acls: z.array(rule).optional(),
  ssh: z.array(rule).default([]),
  autoapprovers: struct({ routes: namedLists, exitnode: names }).default({ routes: {}, exitnode: [] }),
};
const SECTIONS_FROM_29 = {
  grants: z.array(rule).optional(),
  nodeattrs: z.array(struct({ target: names, attr: names })).default([]),
  tests: z.array(test).default([]),
  sshtests: z.array(test).default([]),
  randomizeclientport: z.boolean().optional(),
};
const policyShape = struct({ ...SECTIONS, ...SECTIONS_FROM_29 });

export type FakePolicy = z.infer<typeof policyShape>;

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

  const { data, error } = policyShape.safeParse(
    Object.fromEntries(Object.entries(json).filter(([key]) => isKnown(key))),
  );
  return data ?? `cannot unmarshal ${error.issues[0]?.path.join('.')}`;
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
