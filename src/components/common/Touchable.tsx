import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled appearance. */
export function Touchable({ role = 'button', disabled, onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
