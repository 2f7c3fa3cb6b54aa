import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={15} color={content} />}
      <Text variant="caption" weight="semiBold" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
