import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCROLL_CONTENT_STYLE } from '../../theme';
import { BottomBar } from '../BottomBar';
import { HEADER_HEIGHT } from '../ScreenHeader';
import { useIsShortWindow } from '../windowSize';
import { FractionKeyTargetContext, type FractionKeyTarget } from './fractionKeyTarget';
import { getKeyboardClearance } from './keyboardClearance';

interface FormBodyProps {
  children: ReactNode;
  /** The bottom bar's buttons, which stay above the keyboard except in a short window. */
  buttons?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling body that keeps the focused field, its fraction keys and `buttons` visible. */
export function FormBody({ children, buttons, contentStyle }: FormBodyProps) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const [barHeight, setBarHeight] = useState(0);
  const [target, setTarget] = useState<FractionKeyTarget | null>(null);
  const targetContext = useMemo(() => ({ target, setTarget }), [target]);
  const keyboardClearance = getKeyboardClearance({
    visibleHeight: windowHeight - insets.top - HEADER_HEIGHT - keyboardHeight,
    barHeight: isShortWindow ? 0 : barHeight,
    hasOneKeyRow: isShortWindow,
  });

  return (
    <FractionKeyTargetContext value={targetContext}>
      <KeyboardAwareScrollView
        bottomOffset={keyboardClearance}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[SCROLL_CONTENT_STYLE, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {buttons !== undefined && (
        <KeyboardStickyView
          enabled={!isShortWindow}
          offset={{ opened: insets.bottom }}
          onLayout={event => setBarHeight(event.nativeEvent.layout.height - insets.bottom)}
        >
          <BottomBar>{buttons}</BottomBar>
        </KeyboardStickyView>
      )}
    </FractionKeyTargetContext>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
