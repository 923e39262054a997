import { fireEvent, render, screen } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SheetBackdrop } from '@/components/ui/SheetBackdrop';
import { Touchable } from '@/components/ui/Touchable';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS_PT } from '@/hooks/useSingleTap';
import { tapElement, type TouchOptions } from '@/test/support/taps';

const mockPressedLabels: string[] = [];

jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetBackdrop: () => null,
  useBottomSheet: () => ({ close: () => mockPressedLabels.push('Backdrop') }),
}));

function Controls() {
  return (
    <>
      {['Delete', 'Confirm', 'Undo'].map((label) => (
        <Touchable
          key={label}
          testID={label}
          isRepeatable={label === 'Undo'}
          onPress={() => mockPressedLabels.push(label)}
        />
      ))}
      <SheetBackdrop animatedIndex={useSharedValue(0)} animatedPosition={useSharedValue(0)} />
    </>
  );
}

function tapControl(testId: string, options?: TouchOptions): void {
  tapElement(screen.getByTestId(testId, { includeHiddenElements: true }), options);
}

beforeEach(() => {
  mockPressedLabels.length = 0;
  render(<Controls />);
});

it.each(['Delete', 'Confirm', 'Undo', 'sheet-backdrop'])(
  'ignores the second tap of a double tap on Delete when it lands on %s',
  (testId) => {
    tapControl('Delete');
    tapControl(testId, { delayMs: DOUBLE_TAP_INTERVAL_MS - 1, pageX: DOUBLE_TAP_RADIUS_PT - 1 });

    expect(mockPressedLabels).toEqual(['Delete']);
  },
);

it('accepts a tap at the same point after the interval', () => {
  tapControl('Delete');
  tapControl('Confirm', { delayMs: DOUBLE_TAP_INTERVAL_MS });

  expect(mockPressedLabels).toEqual(['Delete', 'Confirm']);
});

it('accepts a quick tap elsewhere', () => {
  tapControl('Delete');
  tapControl('Confirm', { delayMs: 100, pageX: DOUBLE_TAP_RADIUS_PT });

  expect(mockPressedLabels).toEqual(['Delete', 'Confirm']);
});

it('does not restart the interval at an ignored tap', () => {
  tapControl('Delete');
  tapControl('Confirm', { delayMs: DOUBLE_TAP_INTERVAL_MS / 2 });
  tapControl('Confirm', { delayMs: DOUBLE_TAP_INTERVAL_MS / 2 });

  expect(mockPressedLabels).toEqual(['Delete', 'Confirm']);
});

it('accepts each quick tap on a repeatable control', () => {
  tapControl('Undo');
  tapControl('Undo', { delayMs: 100 });

  expect(mockPressedLabels).toEqual(['Undo', 'Undo']);
});

it('accepts a press without a touch straight after a tap', () => {
  tapControl('Delete');
  fireEvent.press(screen.getByTestId('Delete'));

  expect(mockPressedLabels).toEqual(['Delete', 'Delete']);
});

it('closes a sheet at a single tap on its backdrop', () => {
  tapControl('sheet-backdrop');

  expect(mockPressedLabels).toEqual(['Backdrop']);
});
