import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';
import { toLinesPath, toPartPaths, toRectanglesPath, type Diagram } from '../../utils/diagram';
import { useTheme } from '../theme';

/** Everything but the text, in at most 14 native nodes whatever the number of parts. */
export const DiagramShapes = memo(function DiagramShapesContent({ diagram }: { diagram: Diagram }) {
  const { colors } = useTheme();
  return (
    <>
      <Rect {...diagram.stock} fill={colors.sheet} stroke={colors.hatch} strokeWidth={1.5} />
      <Path d={toRectanglesPath(diagram.trims)} fill={colors.hatch} />
      <Path d={toLinesPath(diagram.hatchLines)} stroke={colors.hatch} fill="none" />
      {toPartPaths(diagram.parts).map(({ fill, path }) => (
        <Path key={fill} d={path} fill={fill} />
      ))}
      <Path d={toRectanglesPath(diagram.bands)} fill={colors.band} />
      <Path d={toRectanglesPath(diagram.kerfs)} fill={colors.kerf} />
      <Path
        d={toLinesPath(diagram.captionLines)}
        stroke={colors.textSecondary}
        strokeWidth={1.25}
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
});
