import * as fc from 'fast-check';
import { openPolicy, parsePolicy } from './document';

test.each([
  ['a lone CR in a comment', `//\r${'['.repeat(200_000)}`],
  ['brackets of the wrong kind', '[},'.repeat(200_000)],
  ['an escaped line end', `["\\\n",${'['.repeat(200_000)}`],
])('deep nesting behind %s is refused, and never reaches the parser', (_, text) => {
  expect(parsePolicy(text).problem).toBeDefined();
});

test('no repeated run of signs overflows the stack', () => {
  const signs = fc.constantFrom('[', ']', '{', '}', '"a":', ',', '"', '\\', '\n', '\r', '//', '/*', '*/');
  const run = fc.array(signs, { maxLength: 5 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(run, run, (start, repeated) => {
      expect(() => parsePolicy(start + `[${repeated}`.repeat(12_000))).not.toThrow();
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('as on a server, a lone CR does not end a comment', () => {
  expect(openPolicy('{// off\r"acls": [{"src": ["*"]}]\n}').model.acls).toEqual([]);
});

test('a note named like a section does not hide the section', () => {
  const { model } = openPolicy('{"acls": [{"src": ["*"], "_src": "all"}], "_acls": "note"}');
  expect(model.acls).toMatchObject([{ src: ['*'] }]);
});
