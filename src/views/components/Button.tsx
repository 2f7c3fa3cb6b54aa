import {
  ActivityIndicator,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  BUTTON_HEIGHT,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'outlined' | 'text' | 'destructive';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  outlined: 'text',
  text: 'primary',
  destructive: 'error',
};

const TEXT_VARIANTS = { small: 'secondary', medium: 'body', large: 'header' } as const;
const MAX_FONT_SCALE_WITH_ICON = 1.15;

interface ButtonProps extends PressProps {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof TEXT_VARIANTS;
  isBusy?: boolean;
  /** Shares the width of a row with the other stretched buttons. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  isStretched = false,
  isDisabled = false,
  style,
  ...pressProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  // Buttons that share a row need its whole width for enlarged labels.
  const hasRoomForIcon =
    useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON || !isStretched;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[size], styles[variant], isStretched && styles.stretched, style]}
      {...pressProps}
    >
      {isBusy && hasRoomForIcon && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && hasRoomForIcon && (
        <Icon name={icon} color={color} size={size === 'small' ? 18 : 22} />
      )}
      <Text
        variant={TEXT_VARIANTS[size]}
        weight={variant === 'outlined' ? 'medium' : 'semiBold'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  stretched: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, borderRadius: RADII.field },
  medium: { minHeight: BUTTON_HEIGHT, minWidth: 64 },
  large: { minHeight: 64 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { backgroundColor: 'transparent' },
  destructive: { backgroundColor: colors.errorContainer },
}));
