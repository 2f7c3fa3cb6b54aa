import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN_STYLE, TYPOGRAPHY } from '../theme';
import { IconButton } from './IconButton';
import { PinnedContent } from './PinnedContent';
import { Text } from './Text';

export const HEADER_HEIGHT = 56;

interface ScreenHeaderProps {
  title: string;
  /** Secondary text that follows the title. */
  detail?: string;
  /** `close` on a form, `back` elsewhere. */
  exit?: 'back' | 'close';
  /** Controls at the trailing end. */
  children?: ReactNode;
}

export function ScreenHeader({ title, detail, exit = 'back', children }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-left' : 'close'}
        label={exit === 'back' ? 'Back' : 'Close'}
        onPress={navigation.goBack}
        shouldIgnoreDoubleTap
      />
      <PinnedContent>
        <Text role="heading" variant="header" numberOfLines={2} style={styles.title}>
          {title}
          {detail !== undefined && (
            <Text
              variant="secondary"
              color="textSecondary"
              style={styles.detail}
            >{`\u2002${detail}`}</Text>
          )}
        </Text>
        {children}
      </PinnedContent>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 8,
  },
  title: { flex: 1, marginVertical: 6, marginRight: 4 },
  // On a phone, the line height of a nested text applies to the whole line.
  detail: { lineHeight: TYPOGRAPHY.header.lineHeight },
});
