import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { notificationAsync } from 'expo-haptics';
import { authenticateAsync } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, BackHandler, Platform } from 'react-native';
import { CrashScreen } from '@/components/ui/Fallbacks';
import { addDemoServer } from '@/stores/servers/connections';
import { forgetClient } from '@/stores/servers/clients';
import { queryClient } from '@/stores/servers/queries';
import { drafts } from '@/stores/servers/serverRecords';
import { loadServers } from '@/stores/servers/servers';
import { changeSettings, loadSettings } from '@/stores/device/settings';
import { resetDevice } from './support/device';

// Every screen under each phone preset, on the demo server.

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));

let id;
const listeners = new Set();

beforeEach(async () => {
  jest.useRealTimers();
  resetDevice();
  queryClient.clear();
  forgetClient({ id, isDemo: true });
  await Promise.all([loadServers(), loadSettings()]);
  id = await addDemoServer();
  jest.clearAllMocks();
  AppState.addEventListener = (_, listener) => (
    listeners.add(listener),
    { remove: () => listeners.delete(listener) }
  );
});

const open = (path) => renderRouter('./app', { initialUrl: path.replace('ID', id) });
const find = async (text) => (await screen.findAllByText(text, {}, { timeout: 10_000 }))[0];
const becomes = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));

async function press(name, role = 'button') {
  await waitFor(() => expect(screen.getAllByRole(role, { name }).at(-1)).toBeEnabled());
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}

test.each([
  ['/', 'Demo tailnet'],
  ['/add', /The key stays in this device/],
  ['/settings', /not affiliated with or endorsed by/],
  ['/nowhere', 'Nothing here'],
  ['/server/unknown/overview', 'Nothing here'],
  ['/manage/ID', 'Reported by the server'],
  ['/server/ID/overview', 'Routes pending approval'],
  ['/server/ID/nodes', 'ana-macbook'],
  ['/server/ID/node/3', 'Exit node'],
  ['/server/ID/node/99', 'This node no longer exists'],
  ['/server/ID/users', 'Ana Silva'],
  ['/server/ID/add-user', 'group:family'],
  ['/server/ID/user/2', 'Tags they own'],
  ['/server/ID/user/2/connect', /Send kenji the instructions/],
  ['/server/ID/user/2/rename', 'Named in 3 places'],
  ['/server/ID/user/2/remove', "Move or delete this user's nodes first"],
  ['/server/ID/change?change=none', 'Nothing here'],
  ['/server/ID/policy', 'Admins reach everything.'],
  ['/server/ID/rule?index=1', 'tag:server'],
  ['/server/ID/definition?section=groups&name=group:dev', 'kenji@'],
  ['/server/ID/definition?section=hosts&name=nas', /An IP address/],
])('%s renders', async (path, text) => {
  open(path);
  expect(await find(text)).toBeOnTheScreen();
});

test('a crash shows a way on', async () => {
  const retry = jest.fn();
  renderRouter({ index: () => <CrashScreen error={new Error('Boom')} retry={retry} /> });
  await press('Try again');
  expect(retry).toHaveBeenCalled();
});

test('the key field is masked, and never feeds the keyboard’s dictionary', async () => {
  open('/add');
  await find(/The key stays in this device/);
  expect(screen.getByLabelText('API key').props).toMatchObject({
    secureTextEntry: true,
    autoCorrect: false,
    autoComplete: 'off',
    spellCheck: false,
  });
  await press('Show key');
  expect(screen.getByLabelText('API key').props).toMatchObject({
    secureTextEntry: false,
    keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  });
});

test.each([true, false])('a node is moved through the sheet, with haptics %s', async (haptics) => {
  await changeSettings({ haptics });
  open('/server/ID/node/1');
  await press('Move to user');
  expect(screen.queryByRole('button', { name: /^ana / })).toBeNull();
  await press('guest');
  await press('Move');
  expect(await find('Moved ana-macbook to guest')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(haptics ? 1 : 0);
});

test('the text view’s page is handed the policy alone, and what it types is the draft at once', async () => {
  open('/server/ID/policy');
  await press('Text view');
  const call = (actionId, ...args) =>
    act(async () => {
      const data = JSON.stringify({ type: '$$native_action', data: { uid: 'a', actionId, args } });
      screen.getByTestId('web-view').props.onMessage({ nativeEvent: { data } });
    });
  const sent = () => jest.requireMock('@expo/dom-webview').injected.splice(0).join();
  const page = screen.getByTestId('web-view').props;
  expect(page).toMatchObject({ useExpoModulesBridge: false, scrollEnabled: false });
  expect(page.injectedJavaScriptObject.initialProps.names.sort()).toEqual(['load', 'onEdit', 'onMatches']);
  expect(JSON.stringify(page.injectedJavaScriptObject) + sent()).not.toContain('group:family');

  const start = { line: 1, column: 1 };
  await call('onEdit', 0, [{ from: start, to: start, insert: '// typed\n' }]);
  expect(drafts.get(id).draftText).toBe(`// typed\n${drafts.get(id).baseText}`);
  expect(sent()).not.toMatch(/group:family|\$\$props/);

  // A page that starts again, as after the system has ended it, gets the draft.
  await call('load');
  expect(sent()).toContain('// typed');

  await press('Save');
  await call('onEdit', 0, [{ from: start, to: start, insert: '#' }]);
  expect(await find('Fix this before saving')).toBeOnTheScreen();

  await act(() => drafts.discard(id));
  await call('onEdit', 0, [{ from: start, to: start, insert: 'late' }]);
  expect(drafts.get(id)).toBeUndefined();
});

describe('the app lock', () => {
  beforeEach(() => changeSettings({ appLock: true }));

  test('covers a deep link until the owner unlocks it', async () => {
    authenticateAsync.mockResolvedValueOnce({ success: false });
    open('/server/ID/node/3');
    await find('Locked');
    await act(async () => router.push('/settings'));
    expect(screen.queryByText(/home-router|Haptics/)).toBeNull();
    await press('Unlock');
    expect(await find('Haptics')).toBeVisible();
    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('does not ask again after a passcode screen that was cancelled', async () => {
    let answer;
    authenticateAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    open('/settings');
    await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
    await becomes('background');
    await act(async () => answer({ success: false }));
    await becomes('active');
    expect(await find('Locked')).toBeOnTheScreen();
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    [false, 'Locked'],
    [true, 'Haptics'],
  ])('leaving during the prompt in Settings locks, unless it is passed: %s', async (success, shown) => {
    open('/settings');
    await find('Haptics');
    let answer;
    authenticateAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    await press(/App lock/, 'switch');
    await becomes('background');
    await act(async () => answer({ success }));
    await becomes('active');
    expect(await find(shown)).toBeOnTheScreen();
  });

  test('keeps the back button from what it covers', async () => {
    const handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.push(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    open('/server/ID/node/3');
    await press('Delete');
    await becomes('background');
    await act(async () => void handlers.findLast((handler) => handler()));
    await becomes('active');
    expect(await find('Delete home-router?')).toBeOnTheScreen();
    expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('hides the app in the switcher, and asks again only after the background', async () => {
    open('/server/ID/node/3');
    await press('Delete');
    await becomes('inactive');
    expect(screen.queryByText(/home-router/)).toBeNull();
    await becomes('active');
    expect(await find('Delete home-router?')).toBeOnTheScreen();
    expect(authenticateAsync).toHaveBeenCalledTimes(1);

    authenticateAsync.mockResolvedValueOnce({ success: false });
    await becomes('background');
    await becomes('active');
    expect(authenticateAsync).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/home-router/)).toBeNull();
  });
});
