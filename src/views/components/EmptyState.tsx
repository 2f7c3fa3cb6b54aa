import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';
import { useIsShortWindow } from './windowSize';

/** In points at the default text size. Below it, the message and its buttons need the room. */
const MIN_ILLUSTRATED_HEIGHT = 310;

interface EmptyStateProps {
  title: string;
  message: string;
  /** An icon's name, or a drawing. */
  illustration: IconName | ReactElement;
  tone?: Tone;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

function ToneIcon({ name, tone }: { name: IconName; tone: Tone }) {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.iconCircle, { backgroundColor: colors[container] }]}>
      <Icon name={name} size={40} color={content} />
    </View>
  );
}

/** Fills a screen's body when there is nothing to list, or when loading it failed. */
export function EmptyState({
  title,
  message,
  illustration,
  tone = 'neutral',
  children,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const picture =
    typeof illustration === 'string' ? <ToneIcon name={illustration} tone={tone} /> : illustration;
  return (
    <ScrollView contentContainerStyle={[styles.container, isShortWindow && styles.row]}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && picture}
      <View style={[styles.texts, isShortWindow && styles.textsInRow]}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 24,
    paddingTop: 16,
    paddingBottom: 40,
  },
  row: { flexDirection: 'row', gap: 32, paddingBottom: 16 },
  texts: { width: '100%', maxWidth: 360, alignItems: 'center' },
  textsInRow: { flexShrink: 1 },
  iconCircle: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { textAlign: 'center' },
  message: { marginTop: 8, maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 312, gap: 8, marginTop: 24 },
});
