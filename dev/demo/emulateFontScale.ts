import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Does what a phone's text size setting does and react-native-web omits: scales font sizes and line
 * heights within each text's own limits, and reports `fontScale` in the window's dimensions.
 */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props, fontScale), ref);
  }

  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  // This listener precedes the app's, and so amends the dimensions before they read them.
  Dimensions.addEventListener('change', setFontScale);
}
