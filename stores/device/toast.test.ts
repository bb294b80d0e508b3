import { hideToast, showToast, useToast } from './toast';

const messages = () => useToast.getState().toasts.map(({ message }) => message);

test('a failure outlasts later messages, once, until it is dismissed', () => {
  showToast('Copied');
  showToast('Not renamed', { tone: 'danger' });
  showToast('Not renamed', { tone: 'danger' });
  showToast('Not moved', { tone: 'danger' });
  expect(messages()).toEqual(['Copied', 'Not renamed', 'Not moved']);
  showToast('Expired');
  showToast('Deleted');
  expect(messages()).toEqual(['Not renamed', 'Not moved', 'Deleted']);
  hideToast(useToast.getState().toasts[0].id);
  expect(messages()).toEqual(['Not moved', 'Deleted']);
});
