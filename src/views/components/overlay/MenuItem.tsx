import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { ROW_STYLE } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface MenuItemContent {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuItemProps extends MenuItemContent {
  /** Undefined in a menu of actions, where nothing is selected. */
  isSelected?: boolean;
  leading?: ReactNode;
  /** A control of its own at the end of the item. */
  action?: ReactNode;
  onPress: () => void;
}

export function MenuItem({
  label,
  description,
  icon,
  isDestructive = false,
  isDisabled,
  isSelected,
  leading,
  action,
  onPress,
}: MenuItemProps) {
  const labelColor = isDestructive ? 'error' : 'text';
  return (
    <View style={styles.item}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={description}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.content}
      >
        {leading}
        {icon && <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />}
        <View style={styles.texts}>
          <Text
            color={isSelected ? 'primary' : labelColor}
            weight={isSelected ? 'semiBold' : 'regular'}
          >
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {isSelected && <Icon name="check" color="primary" />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  content: { ...ROW_STYLE, flex: 1, gap: 16, paddingLeft: 20, paddingRight: 10 },
  texts: { flex: 1 },
});
