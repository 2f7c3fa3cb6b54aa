import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { ROW_STYLE } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The touch target of the switch is the whole row. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={ROW_STYLE}
    >
      <View style={styles.texts}>
        <Text weight={description === undefined ? 'regular' : 'semiBold'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  texts: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.hatch },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
  activeThumb: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));
