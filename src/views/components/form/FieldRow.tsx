import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_STYLE, SCREEN_MARGIN } from '../../theme';

const MIN_FIELD_WIDTH = 138;
const FIELD_GAP = 12;

/** True where large text leaves no room for two fields side by side. */
export function useAreFieldsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, COLUMN_STYLE.maxWidth) - 2 * SCREEN_MARGIN;
  return rowWidth < 2 * MIN_FIELD_WIDTH * fontScale + FIELD_GAP;
}

interface FieldRowProps {
  children: ReactNode;
  /** Gives the first field all the spare width, and the second its minimum. */
  isFirstFieldWide?: boolean;
}

/** Sets two fields side by side, and stacks them at large text sizes. */
export function FieldRow({ children, isFirstFieldWide = false }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  const areFieldsStacked = useAreFieldsStacked();

  function getCellStyle(index: number) {
    if (areFieldsStacked) return undefined;
    return isFirstFieldWide && index > 0 ? { width: MIN_FIELD_WIDTH * fontScale } : styles.cell;
  }

  return (
    <View style={areFieldsStacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (child, index) => child && <View style={getCellStyle(index)}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: FIELD_GAP },
  column: { gap: FIELD_GAP },
  cell: { flex: 1 },
});
