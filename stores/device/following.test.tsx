import { act, render } from '@testing-library/react-native';
import { memo } from 'react';
import { createStore } from 'zustand';
import { OutOfViewContext, useFollowed } from './following';

jest.useFakeTimers();

test('a screen out of view is drawn once for a burst of changes, and is up to date as it comes back', () => {
  const counter = createStore(() => ({ count: 0 }));
  const onDraw = jest.fn(() => null);
  const Counter = memo(function Counter() {
    return onDraw(useFollowed(counter, ({ count }) => count));
  });
  const screenThat = (isOutOfView) => (
    <OutOfViewContext value={isOutOfView}>
      <Counter />
    </OutOfViewContext>
  );
  function countTo(count, thenWaitMs) {
    act(() => counter.setState({ count }));
    act(() => jest.advanceTimersByTime(thenWaitMs));
  }

  const { rerender } = render(screenThat(true));
  countTo(1, 400);
  countTo(2, 400);
  countTo(3, 1000);
  countTo(4, 0);
  rerender(screenThat(false));
  countTo(5, 0);
  expect(onDraw.mock.calls.flat()).toEqual([0, 3, 4, 5]);
});
