import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { getPartFill } from '../../utils/diagram/partFills';
import { buildGrainPath } from '../components/StockSwatch';
import { useTheme } from '../theme';

const SHEET = { width: 184, height: 92, rx: 2 };

/** From the bottom of the stack, in degrees. */
const SHEET_ANGLES = [-9, 5, -2];

/** A stack of whole sheets. */
export function StockIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={208} height={130} viewBox="-12 -19 208 130">
        {SHEET_ANGLES.map((angle, index) => (
          <G key={angle} transform={`rotate(${angle} 92 46)`} stroke={colors.hatch}>
            <Rect
              {...SHEET}
              fill={index === SHEET_ANGLES.length - 1 ? getPartFill(1) : colors.sheet}
            />
            <Path d={buildGrainPath(SHEET.width, SHEET.height, 'length')} strokeWidth={0.4} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
