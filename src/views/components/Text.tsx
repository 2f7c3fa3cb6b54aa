import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY, useTheme, type ColorName } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONTS;
  color?: ColorName;
}

export function Text({ variant = 'body', weight, color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        weight && { fontFamily: FONTS[weight] },
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
