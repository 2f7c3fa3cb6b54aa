import { StyleSheet, View } from 'react-native';
import type { Rectangle } from '../../types';
import { insetRectangle, intersectRectangles, type Size } from '../../utils/diagram';
import { LIGHT_THEME } from '../theme';

const OUTLINE_WIDTH = 3;

/** A view and not an SVG shape, so that a selection does not redraw the sheet. */
export function SelectionOutline({ rectangle, frame }: { rectangle: Rectangle; frame: Size }) {
  const margin = Math.max(frame.width, frame.height);
  const outline = intersectRectangles(
    insetRectangle(rectangle, 1 - OUTLINE_WIDTH),
    insetRectangle({ x: 0, y: 0, ...frame }, -margin),
  );
  if (!outline) return null;
  const { x, y, width, height } = outline;
  return <View testID="selection" style={[styles.outline, { left: x, top: y, width, height }]} />;
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: OUTLINE_WIDTH,
    // Parts are light in both themes, and the dark theme's orange is too faint against them.
    borderColor: LIGHT_THEME.colors.primary,
    borderRadius: 2,
  },
});
