import { setTimeout as sleep } from 'node:timers/promises';
import { interceptWrites, storage } from '@/tests/support/device';
import { later, office } from '@/tests/support/office';
import { restoreCopies, storeSyncTimes } from './offlineData';
import { queryClient } from './queries';

const storedTailnet = ({ id }) => JSON.parse(storage()[`server/${id}/cache/tailnet`]).data;
const storageSettled = () => sleep(20);

describe.each([25, 28])('on 0.%i', (minor) => {
  async function refreshedOffice() {
    const managed = await office(minor);
    await managed.app.refresh();
    await storageSettled();
    return managed;
  }

  test('a refresh that changes nothing decodes no list, stores nothing and keeps every object', async () => {
    const { app } = await refreshedOffice();
    const before = app.tailnet();
    const written = [];
    const restore = interceptWrites((entry) => written.push(entry?.[0]));
    const parsing = jest.spyOn(JSON, 'parse');
    await later(60_000, app.refresh);
    await storageSettled();
    const lists = parsing.mock.calls.filter(([text]) => /^\{"(nodes|users|routes)"/.test(text));
    parsing.mockRestore();
    restore();

    expect([lists, written]).toEqual([[], []]);
    expect(app.tailnet().nodes).toBe(before.nodes);
    expect(app.tailnet().users).toBe(before.users);
    storeSyncTimes();
    await storageSettled();
    queryClient.clear();
    await restoreCopies(app.id);
    expect(app.tailnet().fetchedAt).toBeGreaterThanOrEqual(before.fetchedAt + 60_000);
  });

  test('a refresh that changes one node stores it, and keeps the others', async () => {
    const { app, fake } = await refreshedOffice();
    const before = app.tailnet();
    fake.state.nodes[3].approved = [];
    await app.refresh();
    await storageSettled();
    expect(app.tailnet().nodes.map((node, index) => node === before.nodes[index])).toEqual([
      true,
      true,
      true,
      false,
    ]);
    expect(storedTailnet(app).nodes[3].approvedRoutes).toEqual([]);
  });
});
