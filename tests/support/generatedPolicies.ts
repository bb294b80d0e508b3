import * as fc from 'fast-check';
import { spelled } from './headscale';

// Policies as people write them: any layout, comments anywhere, either line end.

const NOTE = '§';

const gap = fc.constantFrom(
  '',
  ' ',
  ' ',
  '\n  ',
  '\n  ',
  '\n\t',
  '\n\n  ',
  ` // ${NOTE}\n  `,
  `\n  // ${NOTE}\n  `,
  ` /* ${NOTE} */ `,
  `\n/* ${NOTE}\n ] "x", */\n`,
);

const container = (open, close, items) =>
  items.chain((values) =>
    fc
      .tuple(
        fc.array(gap, { minLength: values.length * 2 + 1, maxLength: values.length * 2 + 1 }),
        fc.boolean(),
        fc.nat(9),
      )
      .map(([gaps, trailing, odd]) => {
        const body = values.map((value, index) => {
          const hasComma = trailing || index < values.length - 1;
          return gaps[index * 2] + value + (odd === 0 ? gaps[index * 2 + 1] : '') + (hasComma ? ',' : '');
        });
        return open + body.join('') + gaps.at(-1) + close;
      }),
  );

const list = (item, minLength = 0) => container('[', ']', fc.array(item, { minLength, maxLength: 4 }));
const object = (fields) =>
  container(
    '{',
    '}',
    fc.tuple(...Object.entries(fields).map(([key, value]) => value.map((text) => `"${key}": ${text}`))),
  );
const text = (...values) => fc.constantFrom(...values.map((value) => JSON.stringify(value)));

export function generatedPolicy(minor) {
  const users = ['ana', 'ana', 'bo', 'ana-maria'].map((name) => spelled(minor, name));
  const source = text(...users, 'group:dev', 'tag:web', '*');
  const target = text(
    ...users.map((user) => `${user}:22`),
    `${users[0]}:80,443`,
    'tag:web:*',
    'fd00::1:22',
    'nas:1-99',
  );
  const rule = fc.oneof(
    object({ action: text('accept'), src: list(source, 1), dst: list(target, 1) }),
    object({
      '#note': text('ana // */'),
      Action: text('accept'),
      proto: text('tcp'),
      Dst: list(target, 1),
      Src: list(source, 1),
    }),
  );
  const newest = {
    nodeAttrs: list(
      object({ target: list(text(...users, 'group:dev'), 1), attr: list(text('drive:share'), 1) }),
    ),
    tests: list(
      object({
        src: text(...users),
        accept: list(text(`${users[0]}:22`, 'nas:22'), 1),
        deny: list(text(`${users[0]}:1`, 'nas:1')),
      }),
    ),
  };
  return fc
    .constantFrom('acls', 'ACLs')
    .chain((acls) =>
      object({
        groups: object({ 'group:dev': list(text(...users)) }),
        tagOwners: object({ 'tag:web': list(text(...users, 'group:dev')) }),
        hosts: object({ nas: text('100.64.0.9') }),
        [acls]: list(rule, 1),
        ssh: list(
          object({
            action: text('accept'),
            src: list(text(...users), 1),
            dst: list(text('tag:web'), 1),
            users: list(text('ana'), 1),
          }),
        ),
        ...(minor >= 29 && newest),
      }),
    )
    .chain((body) => fc.tuple(fc.constant(body), fc.constantFrom('\n', '\r\n')))
    .map(([body, eol]) => {
      let count = 0;
      return `${body}\n`.replaceAll(NOTE, () => `note${count++} on "ana"`).replaceAll('\n', eol);
    });
}

export const notesIn = (policy) => (policy.match(/note\d+ /g) ?? []).sort();
