import { View } from 'react-native';
import { createThemedStyles, useTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.surfaceVariant },
  fill: { height: 8, borderRadius: 4 },
}));
