import { Children, useContext, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mapValues } from '../../utils/collections';
import { joinLengths } from '../../utils/text';
import { createThemedStyles, FONTS, MAX_FONT_SCALES, TYPOGRAPHY, type ColorName } from '../theme';
import { MaxFontScaleContext } from './PinnedContent';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONTS;
  color?: ColorName;
}

function formatChild(child: ReactNode): ReactNode {
  return typeof child === 'string' ? joinLengths(child) : child;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  style,
  children,
  ...props
}: TextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SCALES[variant] ?? maxFontScale)}
      style={[variantStyles[variant], weight && weightStyles[weight], colorStyles[color], style]}
      {...props}
    >
      {Array.isArray(children) ? Children.map(children, formatChild) : formatChild(children)}
    </NativeText>
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const weightStyles = StyleSheet.create(mapValues(FONTS, fontFamily => ({ fontFamily })));
const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));
