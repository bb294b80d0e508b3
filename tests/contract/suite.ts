import { createHeadscaleClient } from '@/services/headscale/client';
import { endpointFor, MINORS } from '../support/headscale';
import { rawWrites } from '../support/rawApi';
import { targets } from '../support/targets';

/**
 * Runs the same tests against each fake release, or against the real program. `define` gets a function
 * that starts a server, and the release's minor version.
 */
export function contract(title, define) {
  describe.each(targets(MINORS))(`${title} on $name`, (target) => {
    const started = [];
    afterEach(() => Promise.all(started.splice(0).map((each) => each.stop())));
    define(async (seed?) => {
      const server = await target.start(seed);
      const devices = target.devicesOf(server);
      started.push(server, devices);
      const client = createHeadscaleClient(endpointFor(server));
      const tailnet = async () => (await client.readTailnet()).tailnet;
      const node = async (id) => (await tailnet()).nodes.find((candidate) => candidate.id === id);
      const user = async (id) => (await tailnet()).users.find((candidate) => candidate.id === id);
      return { ...server, client, devices, raw: rawWrites(server), tailnet, node, user };
    }, target.minor);
  });
}

/** For a test that only some releases give rise to. */
export const testIf = (applies) => (applies ? test : () => {});
