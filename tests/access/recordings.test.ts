import path from 'node:path';
import { readRecordings, replay, serverOf } from './recordings';

const RECORDINGS = readRecordings(path.join(__dirname, '../fixtures/access'));

function firstDifference(recording, server?) {
  for (const { outcome, question, policy } of replay(recording, server)) {
    if (outcome !== 'agrees') return { question, policy };
  }
  return null;
}

test.each(RECORDINGS)('the model agrees with what real devices were told in $name', (recording) => {
  expect(firstDifference(recording)).toBeNull();
});

test.each(RECORDINGS)(
  'the API of $release shows whether an asked-for tag follows the policy',
  (recording) => {
    const { tailnet, abilities } = serverOf(recording);
    const runner = tailnet.nodes.find(({ givenName }) => givenName === 'runner');
    expect(abilities.access.askedTagsFollowPolicy).toBe(runner.advertisedTags.includes('tag:ci'));
  },
);

/** The releases next to one that has it the other way are likeliest to show the difference. */
function nearestFirst(entry) {
  const values = RECORDINGS.map((recording) => serverOf(recording).abilities.access[entry]);
  const isAtChange = (_, at) => [values[at - 1], values[at + 1]].includes(!values[at]);
  return [...new Set([...RECORDINGS.filter(isAtChange).reverse(), ...RECORDINGS])];
}

const TESTED_APART = ['isKnown', 'askedTagsFollowPolicy', 'viaHidesRouter', 'viaSkipsBrokenGroups'];
const ENTRIES = Object.keys(serverOf(RECORDINGS[0]).abilities.access).filter(
  (entry) => !TESTED_APART.includes(entry),
);

test.each(ENTRIES)('the recordings need %s to be true for some releases and false for others', (entry) => {
  const isNeededAs = (value) =>
    nearestFirst(entry).some((recording) => {
      const { tailnet, abilities } = serverOf(recording);
      const flipped = { ...abilities, access: { ...abilities.access, [entry]: !value } };
      return abilities.access[entry] === value && firstDifference(recording, { tailnet, abilities: flipped });
    });
  expect([isNeededAs(true), isNeededAs(false)]).toEqual([true, true]);
});
