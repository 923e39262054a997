import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useAppStore } from '@/hooks/useAppStore';
import { useCompass } from '@/hooks/useCompass';

interface BearingArrowProps extends Omit<ComponentProps<typeof Icon>, 'name'> {
  bearingDeg: number;
}

/** Points along bearingDeg on the ground, whichever way the phone is turned. */
export function BearingArrow({ bearingDeg, ...iconProps }: BearingArrowProps) {
  const headingDeg = useAppStore('compass', (state) => state.headingDeg);
  useCompass();

  if (headingDeg === null) return null;

  return (
    <View style={{ transform: [{ rotate: `${bearingDeg - headingDeg}deg` }] }}>
      <Icon name="arrow-up-circle" {...iconProps} />
    </View>
  );
}
