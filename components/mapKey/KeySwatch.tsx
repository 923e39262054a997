import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { MAP_SYMBOLS } from '@/constants/mapSymbols';
import { MAP_COLORS, RADII } from '@/constants/theme';

import type { Swatch } from './keySections';
import {
  AreaDrawing,
  BuildingsDrawing,
  ContoursDrawing,
  LineDrawing,
  ReliefDrawing,
  SymbolDrawing,
} from './swatchDrawings';

const SWATCH_HEIGHT_PT = 48;
/** The largest scale at which the map shows a tile. */
const MAGNIFICATION = 1.4;

function SwatchDrawing({ swatch }: { swatch: Swatch }) {
  switch (swatch.type) {
    case 'line':
      return <LineDrawing {...swatch} />;
    case 'area':
      return <AreaDrawing {...swatch} />;
    case 'symbol':
      return <SymbolDrawing parts={MAP_SYMBOLS[swatch.symbol]} />;
    case 'buildings':
      return <BuildingsDrawing />;
    case 'contours':
      return <ContoursDrawing />;
    case 'relief':
      return <ReliefDrawing />;
  }
}

/** A small piece of map that shows one feature. Like the map, it keeps its light colours in dark mode. */
export function KeySwatch({ swatch, width }: { swatch: Swatch; width: number }) {
  const viewWidth = width / MAGNIFICATION;
  const viewHeight = SWATCH_HEIGHT_PT / MAGNIFICATION;

  return (
    <View aria-hidden style={styles.swatch}>
      <Svg
        width={width}
        height={SWATCH_HEIGHT_PT}
        viewBox={[-viewWidth / 2, -viewHeight / 2, viewWidth, viewHeight].join(' ')}
      >
        <SwatchDrawing swatch={swatch} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden', borderRadius: RADII.tile, backgroundColor: MAP_COLORS.land },
});
