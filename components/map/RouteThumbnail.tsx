import { useMemo } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { TILE_DIMMING_COLOR } from '@/constants/mapStyle';
import { MAP_COLORS } from '@/constants/theme';
import type { ScreenPoint } from '@/domain/geo/camera';
import type { Coordinate } from '@/domain/geo/types';
import { getThumbnailLayout } from '@/domain/park/thumbnailLayout';
import { useServices } from '@/hooks/useAppStore';
import { useParkManifest } from '@/hooks/useParkManifest';
import { useIsDarkMode } from '@/hooks/useTheme';

const LINE_WIDTH_PT = 2.6;
const CASING_WIDTH_PT = 5.2;
const START_RADIUS_PT = 3;

interface RouteThumbnailProps {
  /** One line for a route, or one for each unbroken part of a recorded track. */
  lines: Coordinate[][];
  width: number;
  height: number;
  /** The height at the foot that the line keeps clear of. */
  bottomInset?: number;
  /** For a corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture of a route: bundled tile images under an SVG line, with no map renderer. */
export function RouteThumbnail({ lines, width, height, bottomInset, style }: RouteThumbnailProps) {
  const { parkData } = useServices();
  const tileZooms = useParkManifest().tiles;
  const isDarkMode = useIsDarkMode();

  const layout = useMemo(
    () => getThumbnailLayout(lines, { width, height }, tileZooms, bottomInset),
    [lines, width, height, tileZooms, bottomInset],
  );
  const pathData = layout.lines.map(formatPathData).join('');
  const start = layout.lines.at(0)?.[0];

  return (
    <View aria-hidden style={[styles.thumbnail, { width, height }, style]}>
      {layout.tiles.map(({ path, left, top }) => (
        <Image
          key={path}
          source={{ uri: parkData.getUri(path) }}
          accessibilityIgnoresInvertColors
          style={[styles.tile, { left, top, width: layout.tileSizePt, height: layout.tileSizePt }]}
        />
      ))}
      {isDarkMode && <View style={[StyleSheet.absoluteFill, styles.dimming]} />}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={pathData} stroke={MAP_COLORS.casing} strokeWidth={CASING_WIDTH_PT} />
          <Path d={pathData} stroke={MAP_COLORS.route} strokeWidth={LINE_WIDTH_PT} />
        </G>
        {start && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={START_RADIUS_PT}
            fill={MAP_COLORS.casing}
            stroke={MAP_COLORS.route}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}

function formatPathData(line: ScreenPoint[]): string {
  return `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', backgroundColor: MAP_COLORS.land, pointerEvents: 'none' },
  tile: { position: 'absolute' },
  dimming: { backgroundColor: TILE_DIMMING_COLOR },
});
