import { StyleSheet } from 'react-native';

import { SIZES, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress, color = 'accent' }: ButtonAction & { color?: ColorName }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
