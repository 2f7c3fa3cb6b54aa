import { StyleSheet, View } from 'react-native';
import { RADII, useTheme, type ColorName } from '../../theme';

/** Marks its parent, a field's box, as focused or invalid without changing the box's size. */
export function FieldRing({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={[styles.ring, { borderColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: RADII.field,
    pointerEvents: 'none',
  },
});
