import { Switch } from 'react-native';

import { useColors } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { InfoRow } from './InfoRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const trackColor = { false: colors.sheetHandle, true: colors.accent };

  return (
    <InfoRow
      {...rowProps}
      trailing={<Switch aria-label={rowProps.title} value={isOn} onValueChange={onChange} trackColor={trackColor} />}
    />
  );
}
