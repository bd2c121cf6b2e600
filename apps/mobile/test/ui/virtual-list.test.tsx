import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { VirtualList } from '../../src/ui/layout/virtual-list';
import { measureLists, scrollList } from '../support/measure-lists';

function NumberList({ length }) {
  return (
    <View>
      <VirtualList
        data={Array.from({ length }, (_, index) => `Row ${index}`)}
        keyExtractor={String}
        renderItem={({ item }) => <Text>{item}</Text>}
        typicalRowHeight={80}
      />
    </View>
  );
}

it('has enough row containers when a short list grows', async () => {
  jest.useFakeTimers();
  const warningSpy = jest.spyOn(console, 'warn');
  render(<NumberList length={1} />);
  await measureLists();
  screen.rerender(<NumberList length={1000} />);
  await measureLists();
  await scrollList(800);
  expect(screen.getByText('Row 30')).toBeOnTheScreen();
  expect(warningSpy).not.toHaveBeenCalled();
});
