import { useState } from 'react';
import { View } from 'react-native';

import type { HeightProfile } from '@/domain/walks/elevation';
import { formatHeightRange } from '@/domain/walks/wording';
import { useUnits } from '@/hooks/useUnits';

import { ProfileChart } from './ProfileChart';

const CHART_HEIGHT = 48;

interface ProgressProfileProps {
  /** null reserves the chart's space while the profile loads. */
  profile: HeightProfile | null;
  progressM: number;
}

/** A low elevation profile with no axes, which marks how far along it the walker is. */
export function ProgressProfile({ profile, progressM }: ProgressProfileProps) {
  const units = useUnits();
  const [width, setWidth] = useState(0);

  return (
    <View style={{ height: CHART_HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {profile && (
        <View accessible role="img" aria-label={`Elevation profile, ${formatHeightRange(profile, units)}`}>
          <ProfileChart profile={profile} width={width} height={CHART_HEIGHT} progressM={progressM} />
        </View>
      )}
    </View>
  );
}
