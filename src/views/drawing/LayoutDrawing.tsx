import { useMemo } from 'react';
import type { LengthFormat } from '../../types';
import type { LayoutSource } from '../../utils/cutSteps';
import {
  buildDiagram,
  describeLayout,
  type DiagramPartsById,
  type Size,
} from '../../utils/diagram';
import { DiagramSvg } from './DiagramSvg';
import { DrawingFrame, getCardFontSizes } from './DrawingFrame';

const DEFAULT_MAX_HEIGHT = 320;

interface LayoutDrawingProps {
  source: LayoutSource;
  partsById: DiagramPartsById;
  format: LengthFormat;
  maxHeight?: number;
  spoiledPlacementIndexes?: number[];
}

/** A labelled drawing of one layout that fills its parent's width. */
export function LayoutDrawing({ maxHeight = DEFAULT_MAX_HEIGHT, ...props }: LayoutDrawingProps) {
  const { source, partsById, format } = props;
  const description = useMemo(
    () => describeLayout(source, partsById, format),
    [source, partsById, format],
  );
  return (
    <DrawingFrame source={source} maxHeight={maxHeight} description={description}>
      {frame => <FittedDiagram {...props} frame={frame} />}
    </DrawingFrame>
  );
}

function FittedDiagram({
  source,
  partsById,
  format,
  frame,
  spoiledPlacementIndexes,
}: LayoutDrawingProps & { frame: Size }) {
  const diagram = useMemo(
    () => buildDiagram(source, { frame, partsById, format, fontSizes: getCardFontSizes(frame) }),
    [source, frame, partsById, format],
  );
  return (
    <DiagramSvg diagram={diagram} frame={frame} spoiledPlacementIndexes={spoiledPlacementIndexes} />
  );
}
