import { Path } from 'react-native-svg';
import { toLinesPath, toRectanglesPath, type Diagram } from '../../utils/diagram';
import { LIGHT_THEME } from '../theme';

interface SpoiledMarksProps {
  diagram: Diagram;
  placementIndexes: number[];
}

/** Crosses out spoiled parts. Parts are light in both themes, so the colours are the light ones. */
export function SpoiledMarks({ diagram, placementIndexes }: SpoiledMarksProps) {
  if (placementIndexes.length === 0) return null;
  const { error, errorContainer } = LIGHT_THEME.colors;
  const parts = diagram.parts.filter(part => placementIndexes.includes(part.placementIndex));
  const diagonals = parts.flatMap(({ x, y, width, height }) => [
    { start: { x, y }, end: { x: x + width, y: y + height } },
    { start: { x: x + width, y }, end: { x, y: y + height } },
  ]);
  return (
    <>
      <Path
        testID="spoiled-marks"
        d={toRectanglesPath(parts)}
        fill={errorContainer}
        stroke={error}
      />
      <Path d={toLinesPath(diagonals)} stroke={error} strokeOpacity={0.45} strokeWidth={2} />
    </>
  );
}
