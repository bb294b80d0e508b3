import { act, renderHook } from '@testing-library/react-native';
import { drafts } from '@/stores/servers/serverRecords';
import { editDraft, useDraft } from './drafts';

test('typing reaches the draft at once and the screens after a pause, and any other edit both at once', async () => {
  await drafts.load('s1');
  jest.useFakeTimers();
  const { result } = renderHook(() => useDraft('s1')?.draftText);
  const append = (letter, isTyping) => act(() => editDraft('s1', (text) => text + letter, isTyping));

  append('a', false);
  append('b', true);
  expect([drafts.get('s1').draftText, result.current]).toEqual(['ab', 'a']);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe('ab');
  append('c', true);
  append('d', false);
  expect(result.current).toBe('abcd');
});
