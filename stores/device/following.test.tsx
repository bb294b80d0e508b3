import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { catchUpInFront, IsBehindContext, useFollowed } from './following';

jest.useFakeTimers();

const counter = createStore(() => ({ count: 0 }));
const countTo = (count) => act(() => counter.setState({ count }));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function screenThat(isBehind) {
  const wrapper = ({ children }) => <IsBehindContext value={isBehind}>{children}</IsBehindContext>;
  return renderHook(() => useFollowed(counter, ({ count }) => count), { wrapper }).result;
}

beforeEach(() => countTo(0));

test('the screen in front follows each change, and one behind it only the last of a burst', () => {
  const screens = [screenThat({ current: false }), screenThat({ current: true })];
  for (const count of [1, 2, 3]) {
    countTo(count);
    wait(400);
    expect(screens.map(({ current }) => current)).toEqual([count, 0]);
  }
  wait(400);
  expect(screens[1].current).toBe(3);
});

test('a screen that comes to the front catches up at once, and no other with it', () => {
  const returning = { current: true };
  const screens = [screenThat(returning), screenThat({ current: true })];
  countTo(1);
  returning.current = false;
  act(catchUpInFront);
  expect(screens.map(({ current }) => current)).toEqual([1, 0]);
});
