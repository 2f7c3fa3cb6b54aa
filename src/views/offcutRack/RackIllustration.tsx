import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { buildHatchPath } from '../components/StockSwatch';
import { useTheme } from '../theme';

const WIDTH = 220;
const SHELF_Y = 128;
const SHELF_THICKNESS = 8;

/** `angle` is in degrees, about the bottom left corner. */
const BOARDS = [
  { x: 22, width: 64, height: 120, angle: 0 },
  { x: 92, width: 42, height: 88, angle: 0 },
  { x: 171, width: 20, height: 100, angle: -21 },
];

/** Offcuts standing on a shelf. */
export function RackIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={SHELF_Y + SHELF_THICKNESS}>
        {BOARDS.map(({ x, width, height, angle }) => (
          <G key={x} transform={`translate(${x} ${SHELF_Y - height}) rotate(${angle} 0 ${height})`}>
            <Rect width={width} height={height} rx={2} fill={colors.sheet} stroke={colors.hatch} />
            <Path d={buildHatchPath(width, height)} stroke={colors.hatch} strokeWidth={0.75} />
          </G>
        ))}
        <Rect y={SHELF_Y} width={WIDTH} height={SHELF_THICKNESS} rx={4} fill={colors.primary} />
      </Svg>
    </View>
  );
}
