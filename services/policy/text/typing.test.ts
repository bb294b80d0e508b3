import * as fc from 'fast-check';
import { pasteMends, readyForUpload } from './cleanText';
import { applyTyping, rangeOf } from './typing';

const at = (line, column) => ({ line, column });
const lines = fc.array(fc.tuple(fc.stringMatching(/^[a-c é]{0,4}$/), fc.constantFrom('\n', '\r\n')), {
  minLength: 2,
});

test('typing changes its own lines, and every other keeps its line end', () =>
  fc.assert(
    fc.property(lines, fc.nat(), (all, pick) => {
      const index = 1 + (pick % (all.length - 1));
      const [words, lineEnd] = all[index];
      const text = all.flat().join('');
      const end = at(index + 1, words.length + 1);
      const changes = [
        { from: at(1, 1), to: at(2, 1), insert: '' },
        { from: end, to: end, insert: 'x\ny' },
      ];
      const expected = all.with(index, [`${words}x${lineEnd}y`, lineEnd]).slice(1);
      expect(applyTyping(text, changes, text)).toBe(expected.flat().join(''));
    }),
    { seed: 11 },
  ));

test('a line break that is put back is the one that was there', () => {
  const put = [{ from: at(1, 2), to: at(1, 2), insert: '\n' }];
  expect(applyTyping('ab\nc', put, 'a\r\nb\nc')).toBe('a\r\nb\nc');
  expect(applyTyping('xy', put, 'a\r\nb')).toBe('x\r\ny');
});

test('pasted text is mended outside strings and comments only', () => {
  expect(pasteMends('\uFEFF{\u00A0"a\u00A0b": 1 // c\u00A0\n}')).toEqual([
    { from: 0, to: 1, insert: '' },
    { from: 2, to: 3, insert: ' ' },
  ]);
});

test('a code fence and colour codes are taken off a pasted policy', () => {
  const cuts = pasteMends('```json\n\x1B[1m{"```": 1}\n```').map(({ from, to, insert }) => [
    from,
    to,
    insert,
  ]);
  expect(cuts).toEqual([
    [0, 7, ''],
    [8, 12, ''],
    [23, 26, ''],
  ]);
});

test('a problem marks its string, or else one character', () => {
  const marked = (offset) => rangeOf('{\r\n "ab" x}', { offset });
  expect([marked(4), marked(9)]).toEqual([
    { from: at(2, 2), to: at(2, 6) },
    { from: at(2, 7), to: at(2, 8) },
  ]);
});

test('a closing comment gets its line end', () => {
  expect(['{} // end }', '{"a": "//"}', '{} /* a */'].map(readyForUpload)).toEqual([
    '{} // end }\n',
    '{"a": "//"}',
    '{} /* a */',
  ]);
});
