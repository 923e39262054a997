import Svg, { Line } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/theme';

const LINE_ENDS = { x1: 4, y1: 4, x2: 23, y2: 4 };

export interface LineStyle {
  color: string;
  widthPt: number;
  /** Dash and gap lengths, in line widths. */
  dashPattern?: [dash: number, gap: number];
}

/** A sample of a map line on its casing, for a key. */
export function LineSwatch({ color, widthPt, dashPattern }: LineStyle) {
  const dashLengthsPt = dashPattern?.map((length) => length * widthPt);

  return (
    <Svg width={27} height={8}>
      <Line {...LINE_ENDS} stroke={MAP_COLORS.casing} strokeWidth={8} strokeLinecap="round" />
      <Line {...LINE_ENDS} stroke={color} strokeWidth={widthPt} strokeDasharray={dashLengthsPt} />
    </Svg>
  );
}
