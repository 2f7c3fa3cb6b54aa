import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size, Thumbnail } from '../../utils/diagram';
import { useTheme } from '../theme';

/** Decorative: the row that holds it carries the accessible label. */
export function LayoutThumbnail({ thumbnail, width, height }: Size & { thumbnail: Thumbnail }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${thumbnail.width} ${thumbnail.height}`}>
        <Path d={thumbnail.stockPath} fill={colors.sheet} stroke={colors.hatch} strokeWidth={2} />
        <Path d={thumbnail.hatchPath} stroke={colors.hatch} strokeWidth={2} fill="none" />
        {thumbnail.partPaths.map(({ fill, path }) => (
          <Path key={fill} d={path} fill={fill} stroke={colors.kerf} strokeWidth={1.5} />
        ))}
      </Svg>
    </View>
  );
}
