import { createThemedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, getFieldBoxStyle } from './FieldFrame';
import { FieldRing } from './FieldRing';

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
  const isInvalid = problem !== undefined;
  return (
    <FieldFrame label={label} labelColor={isInvalid ? 'error' : undefined} problem={problem}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={styles.box}
      >
        <Text color={value === null ? 'textSecondary' : 'text'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
        {isInvalid && <FieldRing color="error" />}
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { ...getFieldBoxStyle(colors), gap: 8, paddingHorizontal: 14, paddingVertical: 8 },
  value: { flex: 1 },
}));
