import type { Endpoint } from '@/services/headscale/http';
import { EXIT_PREFIXES } from '@/services/nodes/routes';
import { adapterFor } from './adapter';
import { DEMO_POLICY } from './demoPolicy';
import { FakeApi } from './FakeApi';
import type { Seed, SeedNode } from './state';

function demoSeed(): Seed {
  const daysAgo = (days: number): string => new Date(Date.now() - days * 86_400_000).toISOString();
  const routerFor = (subnet: string): Omit<SeedNode, 'name'> => ({
    owner: 5,
    routes: [subnet],
    approved: [subnet],
  });
  const runnerKey = { id: 1, owner: 5, reusable: true, expiration: daysAgo(-200) };
  const nodes: SeedNode[] = [
    { name: 'ana-macbook', hostname: 'Anas-MacBook-Air', owner: 1, online: true, expiry: daysAgo(-120) },
    { name: 'ana-phone', hostname: 'iPhone', owner: 1, online: true, expiry: daysAgo(-64) },
    {
      name: 'home-router',
      owner: 5,
      online: true,
      routes: ['192.168.1.0/24', ...EXIT_PREFIXES],
      approved: ['192.168.1.0/24'],
    },
    { name: 'nas', owner: 5, online: true, tags: ['tag:server'] },
    { name: 'staging-web', owner: 5, online: true, tags: ['tag:server'], routes: ['10.20.0.0/16'] },
    { name: 'staging-db', owner: 5, online: true, tags: ['tag:db'] },
    {
      name: 'vps-frankfurt',
      owner: 5,
      online: true,
      tags: ['tag:server'],
      routes: EXIT_PREFIXES,
      approved: EXIT_PREFIXES,
    },
    { name: 'kenji-thinkpad', owner: 2, lastSeen: daysAgo(0.1), expiry: daysAgo(-31) },
    { name: 'kenji-pixel', hostname: 'Pixel 8', owner: 2, online: true, expiry: daysAgo(-90) },
    {
      name: 'priya-desktop',
      hostname: 'DESKTOP-4F2K9',
      owner: 3,
      lastSeen: daysAgo(2),
      expiry: daysAgo(-4),
    },
    { name: 'marta-ipad', hostname: 'iPad', owner: 4, lastSeen: daysAgo(19), expiry: daysAgo(6) },
    { name: 'living-room-tv', owner: 4, lastSeen: daysAgo(0.6) },
    // The office has failed over to its second router, the cabin is down, and the home has a standby.
    { name: 'office-router-a', ...routerFor('10.10.0.0/16'), lastSeen: daysAgo(0.03) },
    { name: 'office-router-b', ...routerFor('10.10.0.0/16'), online: true },
    { name: 'cabin-router', ...routerFor('192.168.50.0/24'), lastSeen: daysAgo(0.13) },
    { name: 'home-pi', ...routerFor('192.168.1.0/24'), online: true },
    ...[1, 2].map((number) => ({
      name: `old-runner-${number}`,
      owner: 5,
      preAuthKey: runnerKey,
      createdAt: daysAgo(70 - number),
      lastSeen: daysAgo(60),
    })),
  ];
  return {
    policy: DEMO_POLICY,
    users: [
      { name: 'ana', displayName: 'Ana Silva', email: 'ana@example.com', createdAt: daysAgo(410) },
      { name: 'kenji', displayName: 'Kenji Mori', createdAt: daysAgo(260) },
      {
        name: 'priya',
        displayName: 'Priya Nair',
        email: 'priya@example.com',
        provider: 'oidc',
        providerId: 'https://id.example.com/4821',
        createdAt: daysAgo(95),
      },
      { name: 'marta', displayName: 'Marta Silva', createdAt: daysAgo(300) },
      { name: 'infra', displayName: 'Servers and routers', createdAt: daysAgo(409) },
      { name: 'guest', createdAt: daysAgo(12) },
    ],
    nodes: nodes.map((node, index) => ({
      lastSeen: daysAgo(0),
      createdAt: daysAgo(90 - index),
      ...node,
    })),
  };
}

/** A made-up tailnet in memory. It answers as 0.27, the newest release that can do everything the app offers. */
export function createDemoEndpoint(): Endpoint {
  const credentials = { apiKey: 'demo-api-key', headers: [] };
  return {
    baseUrl: 'https://demo.example',
    credentials: async () => credentials,
    adapter: adapterFor(new FakeApi(27, credentials.apiKey, demoSeed())),
  };
}
