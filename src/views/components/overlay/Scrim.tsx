import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../theme';

export const OVERLAY_ANIMATION_MS = 160;

/** Dims the screen behind an overlay, and dismisses the overlay when tapped. */
export function Scrim({ onDismiss }: { onDismiss: () => void }) {
  const { colors } = useTheme();
  return (
    <Animated.View
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
