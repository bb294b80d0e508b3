import { abilitiesFor, MINORS } from '../support/headscale';
import { POLICY_FACTS } from './policyFacts';
import { API_FACTS } from './releaseFacts';
import { contract } from './suite';

const FACTS = { ...API_FACTS, ...POLICY_FACTS };

const entryFor = (minor, path) => path.split('.').reduce((table, key) => table[key], abilitiesFor(minor));

contract('the release table', (start, minor) => {
  test.each(Object.keys(FACTS))('is right about %s', async (path) => {
    const entry = entryFor(minor, path);
    expect(entry).toBe(await FACTS[path](start, entry));
  });
});

test('the releases up to 0.28 count as tested', () => {
  expect([22, ...MINORS, 30].filter((minor) => abilitiesFor(minor).tested)).toEqual([23, 24, 25, 26, 27, 28]);
});
