import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapDetector } from './doubleTap';

export interface PressProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** For a control that creates something and stays on screen. */
  shouldIgnoreDoubleTap?: boolean;
}

interface TouchableProps
  extends PressProps, Omit<PressableProps, 'onPress' | 'disabled' | 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, and dims while pressed or disabled. */
export function Touchable({
  onPress,
  isDisabled = false,
  shouldIgnoreDoubleTap = false,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  const detectDoubleTap = useDoubleTapDetector();

  function handlePress() {
    if (!(shouldIgnoreDoubleTap && detectDoubleTap())) onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
