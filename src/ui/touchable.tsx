import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, with pressed and disabled states. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
