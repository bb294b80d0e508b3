import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { loadSettings } from '@/stores/device/settings';
import { addDemoServer } from '@/stores/servers/connections';
import { loadServers } from '@/stores/servers/servers';

const find = (text) => screen.findByText(text, {}, { timeout: 20_000 });

test('Check access lists what is open between two ends, and explains one port', async () => {
  await Promise.all([loadServers(), loadSettings()]);
  const ends = new URLSearchParams({ from: 'user=3', to: 'tag=tag:server' });
  await renderRouter('./app', { initialUrl: `/server/${await addDemoServer()}/access?${ends}` });
  expect(await find('Ports 22, 80, 443')).toBeOnTheScreen();
  await fireEvent.press(await find('Any port'));
  await fireEvent.press(await find('HTTPS'));
  expect(await find('Developers reach the staging servers.')).toBeOnTheScreen();
});
