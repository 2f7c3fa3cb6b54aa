import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { COLUMN_STYLE, SCREEN_MARGIN } from '../theme';

/**
 * A screen's scrolling body for a list of any length, in the centred column. A new `renderItem`
 * renders every mounted row again.
 */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return (
    <View style={styles.column}>
      <FlashList
        contentContainerStyle={styles.content}
        // Otherwise a row inserted at the top would land above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        // The default of two rows takes about twice as many layout passes to fill the screen.
        overrideProps={{ initialDrawBatchSize: 8 }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN_STYLE, flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
