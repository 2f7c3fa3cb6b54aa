import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="secondary"
        weight="semiBold"
        color="textSecondary"
        style={styles.text}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 2,
    paddingTop: 20,
    paddingBottom: 8,
  },
  text: { flexShrink: 1 },
});
