import { createHeadscaleClient } from '@/services/headscale/client';
import { abilitiesOf } from '@/services/headscale/releases';
import { adapterFor } from '@/services/fake/adapter';
import { FakeHeadscale } from '@/services/fake/FakeHeadscale';
import { serveFake } from './loopback';
import { rawApi } from './rawApi';

export const API_KEY = `hskey-api-Test-key_012-${'s3cr3t_-'.repeat(8)}`;
export const MINORS = [23, 24, 25, 26, 27, 28, 29];

export const abilitiesFor = (minor) =>
  abilitiesOf({ oldest: minor, newest: minor, version: `0.${minor}.0`, source: 'reported' });
export const dialectOf = (minor) => abilitiesFor(minor).policy;

/** A user as that release's policy spells them. */
export const spelled = (minor, name) => (minor >= 26 ? `${name}@` : name);

export const endpointFor = ({ url, apiKey, headers = [] }, extra = {}) => ({
  baseUrl: url,
  credentials: async () => ({ apiKey, headers }),
  ...extra,
});

/** The real client over a fake in this process. */
export function inProcess(minor, seed = {}) {
  const fake = new FakeHeadscale(minor, API_KEY, seed);
  const requests = [];
  fake.onRequest = (line) => requests.push(line);
  const endpoint = endpointFor(
    { url: 'https://headscale.test', apiKey: API_KEY },
    { adapter: adapterFor(fake), timeoutMs: 20 },
  );
  return { fake, requests, endpoint, client: createHeadscaleClient(endpoint) };
}

export async function startFakeHeadscale(minor, seed, options?) {
  const fake = new FakeHeadscale(minor, API_KEY, seed);
  const restart = async () => fake.restart();
  const changePolicy = async (text) => fake.changePolicy(text);
  const served = await serveFake(fake, options);
  const send = rawApi(served.url, API_KEY);
  return { ...served, apiKey: API_KEY, minor, fake, send, restart, changePolicy };
}
