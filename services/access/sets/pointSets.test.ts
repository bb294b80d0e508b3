import * as fc from 'fast-check';
import {
  covers,
  intersect,
  keyOf,
  minus,
  overlaps,
  pointsIn,
  runOf,
  setOf,
  sizeOf,
  union,
} from './pointSets';

const SEEDED = { seed: 12, numRuns: 300 };
const points = fc.array(fc.nat(130), { maxLength: 40 });
const sorted = (list) => [...new Set(list)].sort((a, b) => a - b);

test('sets behave as plain lists of numbers do', () => {
  fc.assert(
    fc.property(points, points, (a, b) => {
      const [first, second] = [setOf(a), setOf(b)];
      const shared = a.filter((point) => b.includes(point));
      for (const [set, expected] of [
        [union([first, second, first]), [...a, ...b]],
        [intersect(first, second), shared],
        [minus(first, second), a.filter((point) => !b.includes(point))],
        [first, a],
      ]) {
        expect([pointsIn(set), sizeOf(set)]).toEqual([sorted(expected), sorted(expected).length]);
        expect(keyOf(set)).toBe(keyOf(setOf(sorted(expected))));
      }
      expect([overlaps(first, second), covers(second, first)]).toEqual([
        shared.length > 0,
        shared.length === a.length,
      ]);
    }),
    SEEDED,
  );
});

test('a run holds its first point and not its end, wherever they fall in a word', () => {
  for (let first = 0; first < 66; first += 1) {
    for (const length of [0, 1, 31, 32, 33, 64]) {
      const expected = Array.from({ length }, (_, at) => first + at);
      expect(keyOf(runOf(first, first + length))).toBe(keyOf(setOf(expected)));
    }
  }
});
