import { createHeadscaleClient } from '@/services/headscale/client';
import { endpointFor, MINORS } from '../support/headscale';
import { targets } from '../support/targets';

/** Runs the same tests against each fake release, or against the real program. */
export function contract(title, define) {
  describe.each(targets(MINORS))(`${title} on $name`, (target) => {
    const started = [];
    afterEach(() => Promise.all(started.splice(0).map((server) => server.stop())));
    define(async (seed?) => {
      const server = await target.start(seed);
      started.push(server);
      const client = createHeadscaleClient(endpointFor(server));
      const tailnet = async () => (await client.readTailnet()).tailnet;
      const node = async (id) => (await tailnet()).nodes.find((candidate) => candidate.id === id);
      const user = async (id) => (await tailnet()).users.find((candidate) => candidate.id === id);
      return { ...server, client, tailnet, node, user };
    });
  });
}
