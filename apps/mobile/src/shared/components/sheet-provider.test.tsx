import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SheetContainer, SheetProvider } from './sheet-provider';

// The extra View keeps the container from being the text's sibling, which iOS's prop would hide.
function createTree(sheetCount: number) {
  return (
    <SheetProvider>
      <Text>Background</Text>
      <View>
        {Array.from({ length: sheetCount }, (_value, index) => (
          <SheetContainer key={index} />
        ))}
      </View>
    </SheetProvider>
  );
}

it('hides the screen from TalkBack while a sheet is open', () => {
  render(createTree(1));

  expect(screen.queryByText('Background')).toBeNull();
});

it('keeps the screen hidden when one of two sheets closes', () => {
  render(createTree(2));

  screen.rerender(createTree(1));

  expect(screen.queryByText('Background')).toBeNull();
});

it('exposes the screen after the last sheet closes', () => {
  render(createTree(1));

  screen.rerender(createTree(0));

  expect(screen.getByText('Background')).toBeOnTheScreen();
});
