import { memo } from 'react';
import { View } from 'react-native';
import type { LengthFormat } from '../../types';
import { describeCutStep, listFreedParts, type CutStep } from '../../utils/cutSteps';
import type { Report } from '../../utils/report';
import { preventLineBreaks } from '../../utils/text';
import { CardSegment, Icon, IconButton, Text, Touchable } from '../components';
import { createThemedStyles } from '../theme';

const CHECK_SIZE = 30;

interface StepRowProps {
  step: CutStep;
  partsById: Report['partsById'];
  format: LengthFormat;
  isLast: boolean;
  isChecked: boolean;
  isCurrent: boolean;
  hasSpoiledPart: boolean;
  onToggle: (stepNumber: number) => void;
  onSelect: (stepNumber: number) => void;
  onShowMenu: (placementIndexes: number[]) => void;
}

export const StepRow = memo(function StepRowContent({
  step,
  partsById,
  format,
  isLast,
  isChecked,
  isCurrent,
  hasSpoiledPart,
  onToggle,
  onSelect,
  onShowMenu,
}: StepRowProps) {
  const styles = useStyles();
  const { stepNumber } = step;
  const text = describeCutStep(step, partsById, format);
  const placementIndexes = listFreedParts(step).map(part => part.placementIndex);
  const hasMenu = placementIndexes.length > 0 && (isCurrent || isChecked);
  const color = isChecked ? 'textSecondary' : 'text';
  const spoiledPrefix = hasSpoiledPart ? 'Spoiled · ' : '';
  return (
    <CardSegment
      isFirst={stepNumber === 1}
      isLast={isLast}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Touchable
        role="checkbox"
        aria-label={`Step ${stepNumber} done`}
        aria-checked={isChecked}
        onPress={() => onToggle(stepNumber)}
        style={styles.checkTarget}
      >
        <View style={[styles.check, isCurrent && styles.currentCheck, isChecked && styles.checked]}>
          {isChecked && <Icon name="check" color="surface" size={20} />}
        </View>
      </Touchable>
      <Touchable
        aria-label={`${stepNumber}. ${text.instruction} ${spoiledPrefix}${text.summary}`}
        accessibilityHint="Shows this cut"
        onPress={() => onSelect(stepNumber)}
        style={[styles.texts, !hasMenu && styles.textsWithoutMenu]}
      >
        <Text color={color}>
          {stepNumber}. {text.action}{' '}
          <Text weight="semiBold" color={color}>
            {text.size}
          </Text>{' '}
          {text.object.replace(step.source.name, preventLineBreaks)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {hasSpoiledPart && (
            <Text variant="secondary" weight="semiBold" color="error">
              {spoiledPrefix}
            </Text>
          )}
          {text.summary}
        </Text>
      </Touchable>
      {hasMenu && (
        <IconButton
          icon="dots-vertical"
          label={`Spoiled a piece in step ${stepNumber}?`}
          color="textSecondary"
          onPress={() => onShowMenu(placementIndexes)}
        />
      )}
    </CardSegment>
  );
});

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
  texts: { flex: 1, justifyContent: 'center', paddingVertical: 8 },
  textsWithoutMenu: { paddingRight: 10 },
}));
