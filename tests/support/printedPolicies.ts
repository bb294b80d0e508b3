import * as fc from 'fast-check';

// Policies that are printed from a plan which knows whose each comment is. Printing the plan again
// after changing it gives the exact bytes that an edit should leave, without the editor's help.

const STANDING = [
  ['// ---- Servers ----'],
  ['// {"action": "accept", "src": ["old@"]},'],
  ['//{', '//  "old@",', '//},'],
];

/** `standing` lines belong to the place in the list, and `note` to the item. */
const item = (value) =>
  fc.record({
    value,
    note: fc.constantFrom(null, 'above', 'beside'),
    standing: fc.constantFrom([], [], [], ...STANDING),
  });

const list = (value, minLength = 1) =>
  fc.record({ items: fc.array(item(value), { minLength, maxLength: 4 }), isStacked: fc.boolean() });
const names = (...values) => list(fc.constantFrom(...values), 2);

function numbered(plan) {
  let count = 0;
  return JSON.parse(JSON.stringify(plan), (_, value) =>
    value?.note ? { ...value, words: `About ${count++}` } : value,
  );
}

export const policyPlan = fc
  .record({
    lineEnd: fc.constantFrom('\n', '\r\n'),
    unit: fc.constantFrom('  ', '    ', '\t'),
    endsInComma: fc.boolean(),
    members: names('ana@', 'ana@', 'bo@', 'cy@'),
    rules: list(
      fc.record({
        src: names('group:dev', 'group:devops', 'ana@', 'nas'),
        dst: names('group:dev:22', 'tag:web:80', 'tag:web:80', 'tag:web:443', 'nas:1-99', 'fd00::1:22'),
      }),
      2,
    ).map((rules) => ({ ...rules, isStacked: true })),
  })
  .map(numbered);

export function printPolicy({ lineEnd, unit, endsInComma, members, rules }) {
  const printList = ({ items, isStacked, last = [] }, indent, print) => {
    if (!isStacked) return `[${items.map(({ value }) => print(value)).join(', ')}]`;
    const lines = items.flatMap(({ value, note, words, standing = [] }, index) => [
      ...standing,
      ...(note === 'above' ? [`// ${words}`] : []),
      print(value, indent + unit) +
        (endsInComma || index < items.length - 1 ? ',' : '') +
        (note === 'beside' ? ` // ${words}` : ''),
    ]);
    return `[\n${[...lines, ...last].map((line) => `${indent}${unit}${line}\n`).join('')}${indent}]`;
  };
  const printNames = (values, indent) => printList(values, indent, (value) => JSON.stringify(value));
  const printRule = ({ src, dst }, indent) => {
    const inner = indent + unit;
    const fields = [
      '"action": "accept"',
      `"src": ${printNames(src, inner)}`,
      `"dst": ${printNames(dst, inner)}`,
    ];
    return `{\n${inner}${fields.join(`,\n${inner}`)}\n${indent}}`;
  };
  return `{
${unit}"groups": {"group:devops": [], "group:dev": ${printNames(members, unit)}},
${unit}"tagOwners": {"tag:web": []}, "hosts": {"nas": "10.0.0.9"},
${unit}"acls": ${printList(rules, unit, printRule)}
}
`.replaceAll('\n', lineEnd);
}

/** Takes an item out of a plan's list. The lines that only stood above it stay. */
export function takeOut(planned, index) {
  const [{ standing }] = planned.items.splice(index, 1);
  const next = planned.items[index];
  if (next) next.standing = [...standing, ...next.standing];
  else planned.last = standing;
}
