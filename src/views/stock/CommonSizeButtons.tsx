import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { LengthFormat, MaterialKind } from '../../types';
import { formatSizeValue } from '../../utils/length';
import { listCommonStockSizes, type StockSize } from '../../utils/stockSizes';
import { Button, type IconName } from '../components';

interface CommonSizeButtonsProps {
  kind: MaterialKind;
  format: LengthFormat;
  maxCount?: number;
  icon?: IconName;
  buttonStyle?: StyleProp<ViewStyle>;
  onSelect: (size: StockSize) => void;
}

export function CommonSizeButtons({
  kind,
  format,
  maxCount,
  icon,
  buttonStyle,
  onSelect,
}: CommonSizeButtonsProps) {
  return listCommonStockSizes(kind, format.units)
    .slice(0, maxCount)
    .map(size => {
      const label = formatSizeValue(size.lengthMm, size.widthMm, format);
      return (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="outlined"
          size="small"
          shouldIgnoreDoubleTap
          style={[styles.button, buttonStyle]}
          onPress={() => onSelect(size)}
        />
      );
    });
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 8 },
});
