import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface NoticeProps {
  title: string;
  message?: string;
  tone: Tone;
  icon: IconName;
  /** Leaves out the tinted background, for use inside a card. */
  isPlain?: boolean;
  /** Small buttons that resolve the notice. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  title,
  message,
  tone,
  icon,
  isPlain = false,
  children,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, !isPlain && { backgroundColor: colors[container] }, style]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={content} />
        <Text weight="semiBold" color={content} style={styles.title}>
          {title}
        </Text>
      </View>
      {message !== undefined && (
        <Text variant="secondary" color={isPlain ? 'textSecondary' : 'text'}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 4, padding: 14, borderRadius: RADII.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
