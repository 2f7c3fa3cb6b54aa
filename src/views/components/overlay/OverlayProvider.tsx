import {
  createContext,
  Fragment,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { DoubleTapBlocker } from '../DoubleTapBlocker';

/** Resolves with the value passed to `close`, or with null when the user dismisses the overlay. */
export type ShowOverlay = <Value>(
  renderOverlay: (close: (value: Value | null) => void) => ReactNode,
) => Promise<Value | null>;

interface Overlay {
  key: number;
  content: ReactNode;
  dismiss: () => void;
}

export const OverlayContext = createContext<ShowOverlay | null>(null);

/**
 * Shows one dialog or bottom sheet at a time above `children`. It avoids `Modal`, because iOS
 * cannot present a share sheet or a file picker while a modal is being dismissed.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const latestOverlay = useRef<Overlay | null>(null);

  const showOverlay = useCallback<ShowOverlay>(renderOverlay => {
    Keyboard.dismiss();
    latestOverlay.current?.dismiss();
    const key = (latestOverlay.current?.key ?? 0) + 1;
    return new Promise(resolve => {
      const close: typeof resolve = value => {
        setOverlay(current => (current?.key === key ? null : current));
        resolve(value);
      };
      latestOverlay.current = { key, content: renderOverlay(close), dismiss: () => close(null) };
      setOverlay(latestOverlay.current);
    });
  }, []);

  useEffect(() => {
    if (overlay === null || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      overlay.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [overlay]);

  return (
    <OverlayContext value={showOverlay}>
      <View aria-hidden={overlay !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlay && (
        <Fragment key={overlay.key}>
          {overlay.content}
          <DoubleTapBlocker />
        </Fragment>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
