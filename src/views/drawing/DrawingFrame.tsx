import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LayoutSource } from '../../utils/cutSteps';
import { getFrameHeight, type Size } from '../../utils/diagram';
import { useMeasuredSize } from './useMeasuredSize';

const PHONE_FONT_SIZES = [12, 11, 10, 9, 8];
const WIDE_FONT_SIZES = [16, 14, ...PHONE_FONT_SIZES];
const MIN_WIDE_FRAME_WIDTH = 500;

/** Label sizes for a drawing inside a card. */
export function getCardFontSizes(frame: Size): number[] {
  return frame.width >= MIN_WIDE_FRAME_WIDTH ? WIDE_FONT_SIZES : PHONE_FONT_SIZES;
}

interface DrawingFrameProps {
  source: LayoutSource;
  maxHeight: number;
  /** Spoken in place of the drawing. */
  description: string;
  children: (frame: Size) => ReactNode;
}

/** Fills its parent's width, and takes the height that the unturned stock needs. */
export function DrawingFrame({ source, maxHeight, description, children }: DrawingFrameProps) {
  const [size, measureSize] = useMeasuredSize();
  const windowWidth = useWindowDimensions().width;
  const width = size?.width ?? windowWidth;
  const height = Math.ceil(getFrameHeight(source, { width, maxHeight }));
  const frame = useMemo(() => ({ width, height }), [width, height]);
  return (
    <View accessible role="img" aria-label={description} onLayout={measureSize} style={{ height }}>
      {size && children(frame)}
    </View>
  );
}
