import { memo } from 'react';
import { Text } from 'react-native-svg';
import { mergeNumberTexts, type DiagramText } from '../../utils/diagram';
import { FONTS, useTheme, type ColorName } from '../theme';

const TEXT_COLORS: Record<DiagramText['surface'], ColorName> = {
  part: 'onPart',
  offcut: 'text',
  page: 'textSecondary',
};

// On iOS, react-native-svg picks the face by weight even when `fontFamily` names one.
const BOLD_FONT = { fontFamily: FONTS.semiBold, fontWeight: '600' } as const;
const REGULAR_FONT = { fontFamily: FONTS.regular } as const;

export const DiagramTexts = memo(function DiagramTextsContent({ texts }: { texts: DiagramText[] }) {
  const { colors } = useTheme();
  const { glyphRuns, otherTexts } = mergeNumberTexts(texts);
  return (
    <>
      {glyphRuns.map(({ text, x, y, fontSize }) => (
        <Text
          key={`numbers ${fontSize}`}
          x={x}
          y={y}
          fontSize={fontSize}
          fill={colors.onPart}
          {...BOLD_FONT}
        >
          {text}
        </Text>
      ))}
      {otherTexts.map(({ text, x, y, fontSize, isBold, isVertical, surface }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          transform={isVertical ? `rotate(-90 ${x.toFixed(2)} ${y.toFixed(2)})` : undefined}
          textAnchor="middle"
          fontSize={fontSize}
          fill={colors[TEXT_COLORS[surface]]}
          {...(isBold ? BOLD_FONT : REGULAR_FONT)}
        >
          {text}
        </Text>
      ))}
    </>
  );
});
