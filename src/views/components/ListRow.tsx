import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressProps } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end of the row, outside the row's touch target. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, action, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text weight="semiBold">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  const contentStyle = [styles.row, styles.content, action !== undefined && styles.beforeAction];
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface ActionRowProps extends PressProps {
  label: string;
  icon: IconName;
  /** Whether the action opens another screen or a picker. */
  hasChevron?: boolean;
}

/** An orange action at the foot of a card. */
export function ActionRow({ label, icon, hasChevron = false, ...pressProps }: ActionRowProps) {
  return (
    <Touchable aria-label={label} style={styles.row} {...pressProps}>
      <Icon name={icon} color="primary" size={20} />
      <Text variant="secondary" weight="semiBold" color="primary" style={styles.texts}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-right" color="primary" />}
    </Touchable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A setting whose value is chosen from a menu. */
export function ValueRow({ label, value, onPress }: ValueRowProps) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <View style={styles.labelAndValue}>
        <Text style={styles.shrinkable}>{label}</Text>
        <Text variant="secondary" color="textSecondary" style={styles.shrinkable}>
          {value}
        </Text>
      </View>
      <Icon name="chevron-down" color="textSecondary" />
    </Touchable>
  );
}

export const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: BUTTON_HEIGHT,
  paddingHorizontal: 14,
  paddingVertical: 10,
} as const;

const styles = StyleSheet.create({
  row: ROW_STYLE,
  container: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  beforeAction: { paddingRight: 0 },
  action: { paddingRight: 4 },
  texts: { flex: 1 },
  // A value that does not fit beside its label moves beneath it.
  labelAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinkable: { flexShrink: 1 },
});
