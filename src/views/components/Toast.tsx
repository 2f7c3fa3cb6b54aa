import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage, type Message } from 'react-native-flash-message';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Parsed } from '../../types';
import { COLUMN_STYLE, createThemedStyles, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../theme';
import { Icon } from './Icon';
import { OVERLAY_ANIMATION_MS } from './overlay/Scrim';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsShortWindow } from './windowSize';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const BOTTOM_BAR_CLEARANCE = 96;
const KEYBOARD_CLEARANCE = 8;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const duration = options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  showMessage({ message, duration, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the problem of a refused action, and returns whether the action was accepted. */
export function showProblem(outcome: Parsed<unknown>): boolean {
  if (!outcome.isValid) showToast(outcome.problem, { isError: true });
  return outcome.isValid;
}

function Toast({ message: { message, isError, action } }: { message: Message & ToastOptions }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Animated.View
        key={message}
        role="status"
        entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
        style={[styles.toast, !action && styles.passiveToast]}
      >
        {isError && <Icon name="alert-circle-outline" color="inversePrimary" />}
        <Text variant="secondary" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            shouldIgnoreDoubleTap
            style={styles.action}
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          >
            <Text variant="secondary" weight="semiBold" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

/**
 * Shows the messages of `showToast` above the bottom bar and the keyboard. The library's animation
 * is off, because the end of its fade-out would remove a message that was shown during it.
 */
export function ToastHost() {
  const { bottom, left, right } = useSafeAreaInsets();
  const position = { bottom: bottom + BOTTOM_BAR_CLEARANCE, left, right };
  // In a short window, no bottom bar rises with the keyboard.
  const barOffset = useIsShortWindow() ? BOTTOM_BAR_CLEARANCE - KEYBOARD_CLEARANCE : 0;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom + barOffset }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <FlashMessage animated={false} position={position} MessageComponent={Toast} />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { ...COLUMN_STYLE, paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    backgroundColor: colors.inverseSurface,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
