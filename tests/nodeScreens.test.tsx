import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { addDemoServer } from '@/stores/servers/connections';
import { loadServers } from '@/stores/servers/servers';

const find = async (text) => (await screen.findAllByText(text, {}, { timeout: 10_000 }))[0];

async function press(name, role = 'button') {
  await waitFor(() => expect(screen.getAllByRole(role, { name }).at(-1)).toBeEnabled());
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}

test('the demo leads from its site that is down to the routers, and its dead nodes can be selected', async () => {
  await loadServers();
  renderRouter('./app', { initialUrl: `/server/${await addDemoServer()}/overview` });
  expect(await find('office-lan is on its last router')).toBeOnTheScreen();
  await press(/^cabin-lan is down/);
  expect(await find('Down')).toBeOnTheScreen();
  await press('Back');

  await press('Nodes', 'tab');
  await press('Not seen for 30 days');
  await press('Select');
  await press('Select all 2');
  await press('Delete');
  expect(await find('Pre-auth key 1 can enrol another device')).toBeOnTheScreen();
});
