import type { StyleProp, ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, createThemedStyles, MIN_TOUCH_SIZE, RADII, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressProps } from './Touchable';

interface IconButtonProps extends PressProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Draws it as a secondary button, for a bottom bar. */
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isFilled = false,
  style,
  ...pressProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...pressProps}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    minWidth: 56,
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
}));
