import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCROLL_CONTENT_STYLE } from '../../theme';
import { BottomBar } from '../BottomBar';
import { useIsShortWindow } from '../windowSize';
import { FractionKeyTargetContext, type FractionKeyTarget } from './fractionKeyTarget';

/** From the caret to the bottom of the fraction keys. */
const FRACTION_KEYS_CLEARANCE = 128;
const SINGLE_KEY_ROW_CLEARANCE = 72;

interface FormBodyProps {
  children: ReactNode;
  /** The bottom bar's buttons, which stay above the keyboard unless they would cover the field. */
  buttons?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling body that keeps the focused field, its fraction keys and `buttons` visible. */
export function FormBody({ children, buttons, contentStyle }: FormBodyProps) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [barHeight, setBarHeight] = useState(0);
  const [target, setTarget] = useState<FractionKeyTarget | null>(null);
  const targetContext = useMemo(() => ({ target, setTarget }), [target]);

  return (
    <FractionKeyTargetContext value={targetContext}>
      <KeyboardAwareScrollView
        bottomOffset={
          isShortWindow ? SINGLE_KEY_ROW_CLEARANCE : barHeight + FRACTION_KEYS_CLEARANCE
        }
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
