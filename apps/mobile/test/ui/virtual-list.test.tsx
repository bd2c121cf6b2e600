import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { FooterHeightContext } from '../../src/ui/layout/form-scroll-view';
import { VirtualList } from '../../src/ui/layout/virtual-list';
import { sizes } from '../../src/ui/theme';
import { measureLists, scrollList } from '../support/measure-lists';

function NumberList({ length, isForm }) {
  return (
    <View>
      <VirtualList
        isForm={isForm}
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

it('keeps the focused field of a form above a footer of any height', () => {
  render(
    <FooterHeightContext value={150}>
      <NumberList length={1} isForm />
    </FooterHeightContext>,
  );
  expect(screen.UNSAFE_queryByProps({ bottomOffset: 150 + sizes.field })).not.toBeNull();
});
