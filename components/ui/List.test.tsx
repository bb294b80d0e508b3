import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { List } from './List';
import { Text } from './Text';

const list = (items) => (
  <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
    <List items={items} keyExtractor={(item) => item} renderItem={(item) => <Text>{item}</Text>} />
  </SafeAreaInsetsContext>
);

test('survives the layout event of a row that has just been removed', async () => {
  render(list(['a', 'b', 'c']));
  let cell = await screen.findByText('c');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(list(['a']));
  await act(async () => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 70 } } }));
  expect(screen.getByText('a')).toBeVisible();
  expect(screen.queryByText('c')).toBeNull();
});
