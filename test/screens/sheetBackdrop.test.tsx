import { fireEvent, render, screen } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SheetBackdrop } from '@/components/ui/SheetBackdrop';

const mockCloseSheet = jest.fn();

jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetBackdrop: () => null,
  useBottomSheet: () => ({ close: mockCloseSheet }),
}));

function BackdropAtIndex({ index }: { index: number }) {
  return <SheetBackdrop animatedIndex={useSharedValue(index)} animatedPosition={useSharedValue(0)} />;
}

function pressBackdrop(sheetIndex: number): void {
  render(<BackdropAtIndex index={sheetIndex} />);
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
}

afterEach(() => mockCloseSheet.mockClear());

it('closes a sheet that is open', () => {
  pressBackdrop(0);

  expect(mockCloseSheet).toHaveBeenCalled();
});

it('ignores the second tap of a double tap, which arrives while the sheet is opening', () => {
  pressBackdrop(-0.3);

  expect(mockCloseSheet).not.toHaveBeenCalled();
});
