import { keyExpiryOf, parseKeyExpiry, typedKeyExpiry } from './keyExpiry';

const day = (text) => new Date(`${text}T12:00:00`).getTime();
const ADDED = day('2027-01-06');

test.each([
  [null, '2027-03-22', '2027-03-22', { phase: 'far', daysLeft: 15, isAssumed: true }],
  [null, '2027-03-23', '2027-03-23', { phase: 'near', daysLeft: 14, isAssumed: true }],
  [null, '2027-04-06', '2027-04-06', { phase: 'near', daysLeft: 0 }],
  [null, '2027-04-07', '2027-04-06', { phase: 'past' }],
  [null, '2027-04-07', '2027-04-07', { phase: 'outlived' }],
  ['2028-01-06', '2027-04-01', '2027-04-01', { phase: 'far', isAssumed: false }],
  ['2027-01-10', '2027-01-06', '2027-01-06', { phase: 'near', daysLeft: 4, isAssumed: false }],
])('a key noted for %s, on %s, that last worked on %s, is %j', (noted, today, worked, expected) => {
  const server = { keyAddedAt: ADDED, keyExpiresAt: noted && day(noted), lastSyncAt: day(worked) };
  expect(keyExpiryOf(server, day(today))).toMatchObject(expected);
});

test.each([
  ['2027-04-06', '2027-04-06'],
  [' 2027-04-06 16:04:00 ', '2027-04-06'],
  ['2027-04-06T16:04:00Z', '2027-04-06'],
  ['2027/4/6', '2027-04-06'],
  ['2027–04–06', '2027-04-06'],
  ['6 Apr 2027', '2027-04-06'],
  ['april 6, 2027', '2027-04-06'],
  ['2027-01-06', '2027-01-06'],
  ['365d', '2028-01-06'],
  ['30 days', '2027-02-05'],
  ['1Y', '2028-01-06'],
  ['', ''],
])('the expiry %j is %j', (typed, date) =>
  expect(typedKeyExpiry(parseKeyExpiry(typed, ADDED, ADDED).value)).toBe(date),
);

test.each([
  ['04/06/2027', /year-month-day/],
  ['2027-02-30', /year-month-day/],
  ['6m', /year-month-day/],
  ['2027-01-05', /has passed/],
])('the expiry %j is refused', (typed, message) =>
  expect(parseKeyExpiry(typed, ADDED, ADDED).error).toMatch(message),
);
