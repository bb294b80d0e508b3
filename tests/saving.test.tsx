import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { loadRecords, runChange } from '@/stores/changes/runner';
import { editDraft } from '@/stores/policy/drafts';
import { saveOfDraft } from '@/stores/policy/saves';
import { addDemoServer } from '@/stores/servers/connections';
import { loadServers } from '@/stores/servers/servers';

const WAIT = { timeout: 10_000 };
const sees = async (text) => expect((await screen.findAllByText(text, {}, WAIT))[0]).toBeOnTheScreen();

async function press(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false }, WAIT);
  await act(async () => fireEvent.press(buttons.at(-1)));
}

let id;
beforeAll(async () => {
  await loadServers();
  id = await addDemoServer();
  await loadRecords(id);
  editDraft(id, (text) => text.replace('"src": ["kenji@"]', '"src": ["kenj@"]'));
  await runChange(id, saveOfDraft(id));
});

test('the history and a version render', async () => {
  renderRouter('./app', { initialUrl: `/server/${id}/history` });
  await press(/Saved on this device/);
  await sees(/^was kenji@/);
  await sees('Changed lines');
});

test('the problems and a save’s summary render', async () => {
  renderRouter('./app', { initialUrl: `/server/${id}/problems` });
  await press('Use kenji@');
  await press('Save');
  await sees('Who gains access');
});
