import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { buildCutSteps, listFreedParts, type CutStep } from '../../utils/cutSteps';
import { useStableCallback } from '../components';
import type { OpenLayout } from '../layout/LayoutGate';
import { createThemedStyles, RADII } from '../theme';
import { StepRow } from './StepRow';
import { PANE_GAP } from './stepsLayout';
import type { CutProgressControl } from './useCutProgress';

/** The current row rests this far down the list, which leaves the step before it in view. */
const CURRENT_ROW_POSITION = 0.3;

interface StepListProps extends OpenLayout {
  /** Scrolls with the rows. A change of the current step then scrolls to it, and not to the row. */
  header?: ReactElement;
  progress: CutProgressControl;
  spoiledPlacementIndexes: number[];
  onShowPieceMenu: (placementIndexes: number[]) => void;
}

export function StepList({
  report,
  reportLayout,
  format,
  header,
  progress,
  spoiledPlacementIndexes,
  onShowPieceMenu,
}: StepListProps) {
  const styles = useStyles();
  const steps = buildCutSteps(reportLayout);
  const { currentStepNumber } = progress;
  const listRef = useRef<FlashListRef<CutStep>>(null);
  // The list opens at the step before the current one.
  const [initialIndex] = useState(Math.max(0, (currentStepNumber ?? 1) - 2));
  const [isLoaded, setIsLoaded] = useState(false);
  const toggleStep = useStableCallback(progress.toggleStep);
  const showPieceMenu = useStableCallback(onShowPieceMenu);
  const hasHeader = header !== undefined;

  useEffect(() => {
    if (!isLoaded) return;
    if (hasHeader) {
      listRef.current?.scrollToTop({ animated: true });
    } else if (currentStepNumber !== null) {
      listRef.current?.scrollToIndex({
        index: currentStepNumber - 1,
        viewPosition: CURRENT_ROW_POSITION,
        animated: true,
      });
    }
  }, [hasHeader, isLoaded, currentStepNumber]);

  function renderStep({ item: step }: { item: CutStep }) {
    const { stepNumber } = step;
    return (
      <StepRow
        step={step}
        partsById={report.partsById}
        format={format}
        isLast={stepNumber === steps.length}
        isChecked={progress.checkedStepNumbers.has(stepNumber)}
        isCurrent={stepNumber === currentStepNumber}
        hasSpoiledPart={listFreedParts(step).some(part =>
          spoiledPlacementIndexes.includes(part.placementIndex),
        )}
        onToggle={toggleStep}
        onSelect={progress.selectStep}
        onShowMenu={showPieceMenu}
      />
    );
  }

  if (steps.length === 0 && !hasHeader) return null;
  return (
    <View style={styles.clip}>
      <FlashList
        ref={listRef}
        data={steps}
        renderItem={renderStep}
        keyExtractor={step => String(step.stepNumber)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        initialScrollIndex={hasHeader ? undefined : initialIndex}
        onLoad={() => setIsLoaded(true)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <View style={styles.topBorder} />
    </View>
  );
}

const TOP_CORNERS = { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card };

// The list keeps the top of a card while its rows scroll under it.
const useStyles = createThemedStyles(colors => ({
  clip: { ...TOP_CORNERS, flex: 1, overflow: 'hidden' },
  topBorder: {
    ...TOP_CORNERS,
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: RADII.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  header: { paddingBottom: PANE_GAP },
  content: { paddingBottom: 16 },
}));
