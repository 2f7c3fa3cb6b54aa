import { useContext, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createThemedStyles, FONTS, TYPOGRAPHY, useTheme } from '../../theme';
import { MaxFontScaleContext } from '../PinnedContent';
import { Text } from '../Text';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';
import { FieldRing } from './FieldRing';
import { FractionKeyTargetContext } from './fractionKeyTarget';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  problem?: string;
  /** For a field whose problem is shown elsewhere. */
  isInvalid?: boolean;
  /** A unit after the text. */
  suffix?: string;
  /** Sets a figure larger and bolder than a name. */
  isFigure?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  problem,
  isInvalid = problem !== undefined,
  suffix,
  isFigure = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { setTarget } = useContext(FractionKeyTargetContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'primary' : undefined;
  const accentColor = isInvalid ? 'error' : focusColor;

  return (
    <FieldFrame
      label={isLabelHidden ? null : label}
      labelColor={accentColor}
      hint={hint}
      problem={problem}
      style={style}
    >
      <View style={styles.box}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          accessibilityHint={problem ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          disableFullscreenUI
          autoComplete="off"
          onFocus={() => {
            setIsFocused(true);
            setTarget(null);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            isFigure && inputProps.value !== '' && styles.figure,
            suffix !== undefined && styles.inputBeforeSuffix,
            leading !== undefined && styles.inputBetweenControls,
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text aria-hidden variant="secondary" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
        {accentColor && <FieldRing color={accentColor} />}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: getFieldBoxStyle(colors),
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 8,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figure: { fontFamily: FONTS.semiBold, fontSize: TYPOGRAPHY.header.fontSize },
  inputBeforeSuffix: { paddingRight: 4 },
  inputBetweenControls: { paddingHorizontal: 0, textAlign: 'center' },
  suffix: { paddingRight: 12 },
}));
