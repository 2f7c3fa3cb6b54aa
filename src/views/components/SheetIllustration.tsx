import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { getPartFill } from '../../utils/diagram/partFills';
import { useTheme } from '../theme';
import { buildHatchPath } from './StockSwatch';

const STRIPS = [
  { y: 0, height: 56, partWidth: 73, partCount: 3, hasOffcut: true },
  { y: 56, height: 50, partWidth: 57, partCount: 3, hasOffcut: true },
  { y: 106, height: 10, partWidth: 57, partCount: 4, hasOffcut: false },
];
const SHEET_WIDTH = 244;

/** A tilted cutting layout, for empty states. */
export function SheetIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={260} height={148} viewBox="-8 -13 260 148">
        <G transform="rotate(-4 122 61)">
          <Rect width={SHEET_WIDTH} height={122} rx={2} fill={colors.sheet} stroke={colors.hatch} />
          {STRIPS.map(({ y, height, partWidth, partCount, hasOffcut }, stripIndex) => (
            <G key={y} transform={`translate(0 ${y})`}>
              {hasOffcut && (
                <Path
                  d={`${buildHatchPath(SHEET_WIDTH, height)}M0 ${height}h${SHEET_WIDTH}`}
                  stroke={colors.hatch}
                  strokeWidth={0.75}
                />
              )}
              {Array.from({ length: partCount }, (_, index) => (
                <Rect
                  key={index}
                  x={index * partWidth}
                  width={partWidth}
                  height={height}
                  fill={getPartFill(stripIndex + 1)}
                  stroke={colors.kerf}
                  strokeWidth={0.75}
                />
              ))}
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
