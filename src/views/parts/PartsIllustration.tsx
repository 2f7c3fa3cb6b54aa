import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { getPartFill } from '../../utils/diagram/partFills';
import { useTheme } from '../theme';

/** `angle` is in degrees, about the top left corner. */
const PARTS = [
  { x: 24, y: 24, width: 104, height: 72, angle: 0 },
  { x: 142, y: 20, width: 60, height: 66, angle: 6 },
  { x: 62, y: 112, width: 124, height: 14, angle: -4 },
];
const DIMENSION_LINES = 'M24 12h104M24 7v10M128 7v10M12 24v72M7 24h10M7 96h10';

/** Loose parts, the first with its dimension lines. */
export function PartsIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={208} height={130}>
        {PARTS.map(({ x, y, width, height, angle }, index) => (
          <G key={x} transform={`translate(${x} ${y}) rotate(${angle})`}>
            <Rect
              width={width}
              height={height}
              rx={2}
              fill={getPartFill(index + 1)}
              stroke={colors.kerf}
              strokeWidth={0.75}
            />
          </G>
        ))}
        <Path d={DIMENSION_LINES} stroke={colors.primary} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
