import { spelled } from '../support/headscale';
import { succeeds } from '../support/rawApi';
import { accept, startPair } from './releaseFacts';
import { contract, testIf } from './suite';

// The app's plans rest on these lags, and its other tests on the fake having them too.

const NUDGES = {
  upload: ({ raw, send }) => send('GET', '/policy').then(({ policy }) => raw.putPolicy(policy)),
  'new user': ({ raw }) => raw.createUser('spare'),
  'new device': ({ devices }) => devices.join('phone', { user: 'bo' }),
};

/** Tries the nudges in turn, and names the first after which the laptop reaches the db. */
async function firstThatWorks(server, order, expected) {
  if (await server.isOpen(expected === 'nothing')) return 'nothing';
  for (const name of order) {
    await NUDGES[name](server);
    if (await server.isOpen(expected === name)) return name;
  }
}

/** On 0.23 any update brings a new filter, so those that follow the joins have to be over first. */
async function startQuietPair(start, policyFor) {
  const server = await startPair(start, policyFor);
  expect(await server.isOpen(false)).toBe(false);
  return server;
}

contract('the policy engine', (start, minor) => {
  test('takes up a rename', async () => {
    // The two are peers already: from 0.27 a rename changes filters at once, but brings no new peers.
    const server = await startQuietPair(start, (user) => ({
      acls: [accept('*', '*:1'), accept(user('bea'), '*:22')],
    }));
    await server.raw.renameUser('ana-silva', 'bea');
    const expected = minor === 23 ? 'upload' : minor <= 26 ? 'new user' : 'nothing';
    expect(await firstThatWorks(server, ['upload', 'new user'], expected)).toBe(expected);
  });

  testIf(minor <= 27)('takes up a move', async () => {
    const server = await startQuietPair(start, (user) => ({ acls: [accept(user('bo'), '*:22')] }));
    await server.raw.moveNode('laptop', 'bo');
    const expected = [23, 27].includes(minor) ? 'upload' : 'new device';
    expect(await firstThatWorks(server, Object.keys(NUDGES), expected)).toBe(expected);
    expect(await succeeds(server.raw.deleteUser('ana-silva'))).toBe(minor === 23);
  });

  test('is broken on 0.24 to 0.26 by a rule that it refused, until the old text is back', async () => {
    const server = await startPair(start, () => ({ acls: [accept('*', '*:22')] }));
    const { raw, devices } = server;
    const rule = { ...accept(spelled(minor, 'bo'), '*:80'), proto: 'tcpp' };
    const { message } = await raw.putPolicy({ acls: [rule] }).catch((refusal) => refusal);
    const isBroken = minor >= 24 && minor <= 26;
    expect(/setting policy: compiling filter rules: .*parsing policy/.test(message)).toBe(isBroken);
    expect(await succeeds(raw.createUser('cy'))).toBe(!isBroken);
    expect(await succeeds(devices.join('tablet', { user: 'cy', byKey: true }))).toBe(!isBroken);
    await NUDGES.upload(server);
    await NUDGES['new device'](server);
    expect(await server.isOpen(true)).toBe(true);
  });

  testIf(minor >= 29)('fails a test whose user has no node left, and still starts', async () => {
    const server = await startPair(start, () => ({ acls: [accept('*', '*:22')] }));
    const tests = [{ src: 'ana-silva@', accept: ['bo@:22'] }];
    await server.raw.putPolicy({ acls: [accept('*', '*:22')], tests });
    await server.raw.deleteNode('laptop');
    await expect(NUDGES.upload(server)).rejects.toThrow('resolved to no IP addresses');
    await server.restart();
  });
});
