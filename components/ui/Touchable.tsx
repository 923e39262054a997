import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useSingleTap } from '@/hooks/useSingleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  /** For a control that is tapped several times running, such as Undo. */
  isRepeatable?: boolean;
}

/** The base of every control: a button role, a pressed state, a disabled state, and one press for a double tap. */
export function Touchable({ style, disabled, onPress, isRepeatable, ...props }: TouchableProps) {
  const tapHandlers = useSingleTap(() => onPress?.(), isRepeatable);

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...tapHandlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
