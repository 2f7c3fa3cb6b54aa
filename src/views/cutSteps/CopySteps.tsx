import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectCutProgress } from '../../store/results/cutProgressSlice';
import type { LayoutCopy } from '../../types';
import { buildCutSteps, describeCutStep, findNextOpenCopy } from '../../utils/cutSteps';
import { DeferredContent, useAnnouncement } from '../components';
import { useMeasuredSize } from '../drawing/useMeasuredSize';
import type { OpenLayout } from '../layout/LayoutGate';
import { useSpoiledPieceMenu } from '../layout/useSpoiledPieceMenu';
import { useRecut } from '../results/useRecut';
import { COLUMN_STYLE, SCREEN_MARGIN } from '../theme';
import { CurrentStepCard } from './CurrentStepCard';
import { CutStepsBar } from './CutStepsBar';
import { FinishedCard } from './FinishedCard';
import { StepList } from './StepList';
import { getStepsLayout, PANE_GAP } from './stepsLayout';
import { useCutProgress } from './useCutProgress';

const MIN_LIST_HEIGHT = 80;

interface CopyStepsProps extends OpenLayout {
  copyIndex: number;
  onShowCopy: (copy: LayoutCopy) => void;
}

/** The steps of one physical sheet or length. */
export function CopySteps({ copyIndex, onShowCopy, ...openLayout }: CopyStepsProps) {
  const { report, reportLayout, format } = openLayout;
  const projectId = report.project.id;
  const copy = { layoutId: reportLayout.id, copyIndex };
  const steps = buildCutSteps(reportLayout);
  const progress = useCutProgress(projectId, copy, steps.length);
  const planProgress = useAppSelector(state => selectCutProgress(state, projectId));
  const showPieceMenu = useSpoiledPieceMenu(openLayout, layoutId =>
    onShowCopy({ layoutId, copyIndex: 0 }),
  );
  const { getSpoiledPlacementIndexes } = useRecut(projectId);
  const window = useWindowDimensions();
  const [body, measureBody] = useMeasuredSize();

  const step = progress.currentStepNumber === null ? null : steps[progress.currentStepNumber - 1];
  const nextCopy = step ? null : findNextOpenCopy(report.layouts, reportLayout.id, planProgress);
  const spoiledPlacementIndexes = getSpoiledPlacementIndexes(copy);
  const isLinear = reportLayout.job.kind === 'linear';
  const { cardPosition, ...cardLayout } = getStepsLayout(window, (body ?? window).height, isLinear);
  const cardProps = { ...openLayout, ...cardLayout, spoiledPlacementIndexes };
  const card = step ? (
    <CurrentStepCard {...cardProps} step={step} />
  ) : (
    <FinishedCard {...cardProps} copyIndex={copyIndex} nextCopy={nextCopy} />
  );
  const isSideBySide = cardPosition === 'beside';

  useAnnouncement(
    step && `${step.stepNumber}. ${describeCutStep(step, report.partsById, format).instruction}`,
  );

  return (
    <>
      <View onLayout={measureBody} style={[styles.body, isSideBySide ? styles.row : COLUMN_STYLE]}>
        {cardPosition !== 'header' && (
          <ScrollView
            alwaysBounceVertical={false}
            style={isSideBySide ? styles.sideCard : styles.topCard}
          >
            {card}
          </ScrollView>
        )}
        <View style={styles.list}>
          <DeferredContent>
            {/* Remounted when the window turns, so that it opens at the current step again. */}
            <StepList
              key={window.width}
              {...openLayout}
              header={cardPosition === 'header' ? card : undefined}
              progress={progress}
              spoiledPlacementIndexes={spoiledPlacementIndexes}
              onShowPieceMenu={indexes =>
                showPieceMenu(indexes.map(placementIndex => ({ ...copy, placementIndex })))
              }
            />
          </DeferredContent>
        </View>
      </View>
      <CutStepsBar
        {...openLayout}
        progress={progress}
        nextCopy={nextCopy}
        onShowCopy={onShowCopy}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: PANE_GAP, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row' },
  // A card with long text scrolls, so that the list keeps a row or two.
  topCard: { flexGrow: 0, flexShrink: 1 },
  sideCard: { flex: 1.2 },
  list: { flex: 1, minHeight: MIN_LIST_HEIGHT },
});
