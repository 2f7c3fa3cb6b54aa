import { StyleSheet, View } from 'react-native';
import { useIsPastDoubleTap } from './doubleTap';

/** Covers its parent briefly, so that the second tap of a double tap presses nothing in it. */
export function DoubleTapBlocker() {
  return useIsPastDoubleTap() ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
