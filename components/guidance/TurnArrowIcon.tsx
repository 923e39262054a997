import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import type { TurnArrow } from '@/domain/guidance/indexedRoute';

/** A shaft and a head, on a 24-point square. */
const ARROW_PATHS: Record<Exclude<TurnArrow, 'finish'>, string> = {
  left: 'M18 21v-7a5 5 0 0 0-5-5H5 M10 4 5 9l5 5',
  right: 'M6 21v-7a5 5 0 0 1 5-5h8 M14 4l5 5-5 5',
  'bear left': 'M16 21v-5.3a4 4 0 0 0-1.2-2.9L6.5 4.5 M6.5 11.5v-7h7',
  'bear right': 'M8 21v-5.3a4 4 0 0 1 1.2-2.9l8.3-8.3 M17.5 11.5v-7h-7',
  straight: 'M12 21V4 M6.5 9.5 12 4l5.5 5.5',
  'turn back': 'M19 21V9.5a5.25 5.25 0 0 0-10.5 0V18 M4 13.5 8.5 18l4.5-4.5',
};

export function TurnArrowIcon({ arrow, size, color }: { arrow: TurnArrow; size: number; color: string }) {
  if (arrow === 'finish') return <Icon name="flag" size={size * 0.85} fixedColor={color} />;

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ARROW_PATHS[arrow]}
        fill="none"
        stroke={color}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
