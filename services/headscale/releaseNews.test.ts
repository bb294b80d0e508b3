import { releaseNews } from './releaseNews';
import { inferredRelease } from './releases';

const news = (...minors) => releaseNews(...minors.map((minor) => inferredRelease(minor, minor, 'probe')));

test.each([
  [25, 26, ['with an @']],
  [26, 27, ['without rules now allows all', 'A restart undoes', 'access at once']],
  [
    26,
    28,
    ['allows all', 'A restart undoes', 'erases every pre-auth key', 'cannot be moved', 'no longer stops'],
  ],
  [28, 29, ['grants', 'outlast a restart', 'only their own', 'a date, or to never']],
  [29, 29, []],
])('an upgrade from 0.%i to 0.%i says what changes for the admin', (from, to, parts) => {
  expect(news(from, to)).toEqual(parts.map((part) => expect.stringContaining(part)));
});
