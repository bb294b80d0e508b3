import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState, Profiler } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { OutOfViewContext } from '@/stores/device/following';
import { showToast } from '@/stores/device/toast';
import { Button } from './Button';
import { Section } from './Card';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { LockGate } from './LockGate';
import { Notice } from './Notice';
import { Row } from './Row';
import { Toast } from './Toast';
import { Touchable } from './Touchable';

jest.unmock('@/hooks/ui/useIsSteady');
jest.useFakeTimers();

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
    <Portal.Host>{children}</Portal.Host>
  </SafeAreaInsetsContext>
);
const show = (element) => render(element, { wrapper });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const tap = (name, at?) =>
  fireEvent.press(screen.getByRole('button', { name }), at && { nativeEvent: { pageX: at, pageY: at } });
const dialog = (props) => (
  <Dialog title="Rename" onClose={() => {}} confirm={{ label: 'Save', onPress: () => {} }} {...props} />
);

afterEach(() => wait(1000));

describe('a field in a dialog', () => {
  /** Types, and gives every text that the native field was handed on the way. */
  function handedWhileTyping(texts, accept) {
    let handed;
    function Owner() {
      const [name, setName] = useState('');
      const record = () => handed?.push(screen.getByLabelText('Name').props.value);
      return dialog({
        children: (
          <Profiler id="field" onRender={record}>
            <Field label="Name" value={name} onChangeText={(text) => setName(accept(text))} />
          </Profiler>
        ),
      });
    }
    show(<Owner />);
    return texts.map((text) => {
      handed = [];
      fireEvent.changeText(screen.getByLabelText('Name'), text);
      return [...new Set(handed)];
    });
  }

  test('is never handed the text from before the keystroke', () => {
    expect(handedWhileTyping(['l', 'la', 'lap'], (text) => text)).toEqual([['l'], ['la'], ['lap']]);
  });

  test('still ends with what its owner made of the text', () => {
    expect(handedWhileTyping(['A', 'a!'], (text) => text.toLowerCase().replace('!', ''))).toEqual([
      ['A', 'a'],
      ['a!', 'a'],
    ]);
  });
});

test('a dialog can be left while it waits, and drops its error when the text changes', () => {
  const onClose = jest.fn();
  const at = (action) => dialog({ action, onClose, children: <Field label="Name" value="a" /> });
  show(at({ isBusy: true, error: null }));
  wait(1000);
  tap('Cancel');
  expect(onClose).toHaveBeenCalled();
  screen.rerender(at({ isBusy: false, error: 'Taken' }));
  expect(screen.getByText('Taken')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Name'), 'b');
  expect(screen.queryByText('Taken')).toBeNull();
  screen.rerender(at({ isBusy: true, error: null }));
  screen.rerender(at({ isBusy: false, error: 'Taken' }));
  expect(screen.getByText('Taken')).toBeVisible();
});

describe('the tap guard', () => {
  const rows = (names, onPress) => (
    <Section>
      {names.map((name) => (
        <Row key={name} label={name} onPress={onPress} />
      ))}
    </Section>
  );

  test.each([
    ['a dialog that has appeared', () => <></>, (onPress) => dialog({ confirm: { label: 'B', onPress } })],
    [
      'a button with a new label',
      (onPress) => <Button label="A" onPress={onPress} />,
      (onPress) => <Button label="B" onPress={onPress} />,
    ],
    ['a list that has closed up', (onPress) => rows(['A', 'B'], onPress), (onPress) => rows(['B'], onPress)],
  ])('%s takes no tap for a moment', async (_, before, after) => {
    const onPress = jest.fn();
    show(before(onPress));
    wait(1000);
    screen.rerender(after(onPress));
    const press = () => userEvent.press(screen.getByRole('button', { name: 'B' }));
    wait(100);
    await press();
    expect(onPress).not.toHaveBeenCalled();
    wait(300);
    await press();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('drops a second tap in one place, but not one elsewhere, one later or one after a tab', () => {
    const [onPress, onTab] = [jest.fn(), jest.fn()];
    show(
      <>
        {rows(['A', 'B'], onPress)}
        <Touchable role="tab" onPress={onTab} />
      </>,
    );
    const tapTab = () =>
      fireEvent.press(screen.getByRole('tab'), { nativeEvent: { pageX: 100, pageY: 100 } });
    tapTab();
    tapTab();
    tap('A', 100);
    wait(450);
    tap('B', 110);
    tapTab();
    expect([onPress.mock.calls.length, onTab.mock.calls.length]).toEqual([1, 2]);
    tap('B', 160);
    wait(700);
    tap('B', 160);
    expect(onPress).toHaveBeenCalledTimes(3);
  });
});

test('iOS is told of toasts and notices, unless they are out of view', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  show(
    <>
      <Notice tone="warning" title="Offline" />
      <OutOfViewContext value>
        <Notice tone="warning" title="Behind" />
      </OutOfViewContext>
      <Toast />
    </>,
  );
  act(() => showToast('Renamed'));
  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Offline', 'Renamed'] : [],
  );
});

test('a failure stays until it is dismissed', () => {
  show(<Toast />);
  act(() => showToast('Not renamed', { tone: 'danger' }));
  wait(60_000);
  wait(60_000);
  tap('Dismiss');
  expect(screen.queryByText('Not renamed')).toBeNull();
});

test('a passing toast makes way for a dialog, and a failure does not', () => {
  show(<Toast />);
  act(() => (showToast('Not moved', { tone: 'danger' }), showToast('Moved')));
  expect(screen.getByText('Moved')).toBeOnTheScreen();
  screen.rerender(
    <>
      <Toast />
      {dialog({})}
    </>,
  );
  expect(screen.queryByText('Moved')).toBeNull();
  expect(screen.getByText('Not moved')).toBeOnTheScreen();
});

test('the view beneath the lock is never flattened', () => {
  render(<LockGate />);
  expect(screen.root.props.collapsable).toBe(false);
});

test('a list row has a ripple on Android alone', () => {
  show(
    <>
      <Touchable onPress={() => {}} />
    </>,
  );
  expect('nativeForegroundAndroid' in screen.getByRole('button').props).toBe(Platform.OS === 'android');
});
