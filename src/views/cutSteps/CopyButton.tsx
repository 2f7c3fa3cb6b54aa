import { Icon, Text, Touchable } from '../components';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';

/** Names the copy being cut, and opens the list of the others. */
export function CopyButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="secondary" weight="semiBold" style={styles.label}>
        {label}
      </Text>
      <Icon name="menu-down" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '50%',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: 8,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
