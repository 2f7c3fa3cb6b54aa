import { createThemedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';

interface SelectFieldProps {
  label: string;
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder: string;
  problem?: string;
  onPress: () => void;
}

export function SelectField({ label, value, placeholder, problem, onPress }: SelectFieldProps) {
  const styles = useStyles();
  return (
    <FieldFrame label={label} problem={problem}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, problem !== undefined && styles.invalidBox]}
      >
        <Text color={value === null ? 'textSecondary' : 'text'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { ...getFieldBoxStyle(colors), gap: 8, paddingHorizontal: 14, paddingVertical: 8 },
  invalidBox: { borderColor: colors.error },
  value: { flex: 1 },
}));
