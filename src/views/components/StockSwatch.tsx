import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { StockGrain } from '../../types';
import { useTheme } from '../theme';

const FRAME_WIDTH = 56;
const FRAME_HEIGHT = 36;
const MIN_SIDE = 6;
const LINE_SPACING = 6;

/** The stock length that fills the frame. Shorter stock is drawn smaller. */
const FULL_LENGTH_MM = 2440;

interface StockSwatchProps {
  lengthMm: number;
  widthMm: number | null;
  grain: StockGrain;
  isOffcut: boolean;
}

function listOffsets(extent: number): number[] {
  const gapCount = Math.max(1, Math.round(extent / LINE_SPACING));
  return Array.from({ length: gapCount - 1 }, (_, index) => ((index + 1) * extent) / gapCount);
}

export function buildHatchPath(width: number, height: number): string {
  return listOffsets(width + height)
    .map(sum => {
      const start = `${Math.max(0, sum - height)} ${Math.min(sum, height)}`;
      const end = `${Math.min(sum, width)} ${Math.max(0, sum - width)}`;
      return `M${start}L${end}`;
    })
    .join('');
}

export function buildGrainPath(width: number, height: number, grain: StockGrain): string {
  if (grain === 'none') return '';
  const lines =
    grain === 'length'
      ? listOffsets(height).map(y => `M0 ${y}h${width}`)
      : listOffsets(width).map(x => `M${x} 0v${height}`);
  return lines.join('');
}

/** A sheet or length in miniature: hatched for an offcut, otherwise lined along its grain. */
export function StockSwatch({ lengthMm, widthMm, grain, isOffcut }: StockSwatchProps) {
  const { colors } = useTheme();
  const shrinkFactor = Math.min(1, Math.max(lengthMm, widthMm ?? 0) / FULL_LENGTH_MM) ** 0.4;
  const fitScale = Math.min(FRAME_WIDTH / lengthMm, FRAME_HEIGHT / (widthMm ?? 1));
  const width = Math.max(MIN_SIDE, lengthMm * fitScale * shrinkFactor);
  const height = Math.max(MIN_SIDE, (widthMm ?? 0) * fitScale * shrinkFactor);
  const viewBox = [
    (width - FRAME_WIDTH) / 2 - 1,
    (height - FRAME_HEIGHT) / 2 - 1,
    FRAME_WIDTH + 2,
    FRAME_HEIGHT + 2,
  ].join(' ');
  const path = isOffcut ? buildHatchPath(width, height) : buildGrainPath(width, height, grain);
  return (
    <View aria-hidden>
      <Svg width={FRAME_WIDTH + 2} height={FRAME_HEIGHT + 2} viewBox={viewBox}>
        <Rect width={width} height={height} rx={1.5} fill={colors.sheet} stroke={colors.hatch} />
        {path !== '' && <Path d={path} stroke={colors.hatch} strokeWidth={0.75} />}
      </Svg>
    </View>
  );
}
