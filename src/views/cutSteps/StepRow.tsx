import { View } from 'react-native';
import type { CutStepText } from '../../utils/cutSteps';
import { Icon, IconButton, Text, Touchable } from '../components';
import { createThemedStyles } from '../theme';

const CHECK_SIZE = 30;

interface StepRowProps {
  stepNumber: number;
  text: CutStepText;
  isChecked: boolean;
  isCurrent: boolean;
  hasSpoiledPart: boolean;
  onToggle: () => void;
  onSelect: () => void;
  /** Undefined when the row has no menu. */
  onShowMenu?: () => void;
}

export function StepRow({
  stepNumber,
  text,
  isChecked,
  isCurrent,
  hasSpoiledPart,
  onToggle,
  onSelect,
  onShowMenu,
}: StepRowProps) {
  const styles = useStyles();
  const color = isChecked ? 'textSecondary' : 'text';
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        role="checkbox"
        aria-label={`Step ${stepNumber} done`}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkTarget}
      >
        <View style={[styles.check, isCurrent && styles.currentCheck, isChecked && styles.checked]}>
          {isChecked && <Icon name="check" color="surface" size={20} />}
        </View>
      </Touchable>
      <Touchable accessibilityHint="Shows this cut" onPress={onSelect} style={styles.texts}>
        <Text color={color}>
          {stepNumber}. {text.action}{' '}
          <Text weight="semiBold" color={color}>
            {text.size.replace(' ', '\u00A0')}
          </Text>{' '}
          {text.object}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {hasSpoiledPart && (
            <Text variant="secondary" weight="semiBold" color="error">
              {'Spoiled · '}
            </Text>
          )}
          {text.summary}
        </Text>
      </Touchable>
      {onShowMenu && (
        <IconButton
          icon="dots-vertical"
          label={`Spoiled a piece in step ${stepNumber}?`}
          color="textSecondary"
          onPress={onShowMenu}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', minHeight: 58 },
  currentRow: { backgroundColor: colors.primaryContainer },
  checkTarget: { width: 54, alignItems: 'center', justifyContent: 'center' },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CHECK_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.hatch,
  },
  currentCheck: { borderColor: colors.primary },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: 8, paddingRight: 4 },
}));
