import { memo } from 'react';
import Svg from 'react-native-svg';
import type { Diagram, Size } from '../../utils/diagram';
import { DiagramShapes } from './DiagramShapes';
import { DiagramTexts } from './DiagramTexts';
import { SpoiledMarks } from './SpoiledMarks';

interface DiagramSvgProps {
  diagram: Diagram;
  frame: Size;
  spoiledPlacementIndexes?: number[];
}

export const DiagramSvg = memo(function DiagramSvgContent({
  diagram,
  frame,
  spoiledPlacementIndexes = [],
}: DiagramSvgProps) {
  return (
    <Svg {...frame}>
      <DiagramShapes diagram={diagram} />
      <SpoiledMarks diagram={diagram} placementIndexes={spoiledPlacementIndexes} />
      <DiagramTexts texts={diagram.texts} />
    </Svg>
  );
});
