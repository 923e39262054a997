import { screen } from '@testing-library/react-native';

import { KEY_SECTIONS } from '@/components/mapKey/keySections';
import { LINE_STYLES } from '@/constants/mapStyle';
import { MAP_SYMBOLS } from '@/constants/mapSymbols';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { pressControl, renderApp } from '@/test/support/renderApp';

const SWATCHES = KEY_SECTIONS.flatMap(({ entries }) => entries.map(({ swatch }) => swatch));
const LINE_SWATCHES = SWATCHES.filter((swatch) => swatch.type === 'line');

it('opens from Settings and says what a walker may do on access land', async () => {
  await renderApp(createFakeServices());
  await pressControl('Settings');

  await pressControl(/Map key/);

  expect(screen.getByText(/You may leave the path on foot/)).toBeOnTheScreen();
});

it('shows the colours and dashes of every line of the map', () => {
  const keyStrokes = LINE_SWATCHES.map(({ strokes }) => strokes);

  for (const { strokes } of Object.values(LINE_STYLES)) {
    expect(keyStrokes).toContainEqual(strokes.map((stroke) => ({ ...stroke, widthPt: expect.any(Number) })));
  }
});

it('shows every symbol of the map', () => {
  const keySymbols = [
    ...SWATCHES.filter((swatch) => swatch.type === 'symbol').map(({ symbol }) => MAP_SYMBOLS[symbol]),
    ...LINE_SWATCHES.map(({ marker }) => marker),
  ];

  expect(keySymbols).toEqual(expect.arrayContaining(Object.values(MAP_SYMBOLS)));
});
