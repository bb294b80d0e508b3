import { renderRouter, screen } from 'expo-router/testing-library';
import { loadSettings } from '@/stores/device/settings';
import { addDemoServer } from '@/stores/servers/connections';
import { loadServers } from '@/stores/servers/servers';

let id;

beforeAll(async () => {
  await Promise.all([loadServers(), loadSettings()]);
  id = await addDemoServer();
});

test.each([
  ['rule?section=ssh&index=1&numbering=saved', 'deploy'],
  ['rule?section=grants', 'Add router tag'],
  ['rule?index=99', 'This is no longer in the policy'],
  ['definition?section=tagOwners&name=tag:db', 'Nodes that carry it'],
  ['approval', 'Add approver'],
])('%s renders', async (path, text) => {
  renderRouter('./app', { initialUrl: `/server/${id}/${path}` });
  expect(await screen.findByText(text, {}, { timeout: 10_000 })).toBeOnTheScreen();
});
