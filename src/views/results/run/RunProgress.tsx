import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { acceptBestPlan, endRun, selectRun } from '../../../store/optimization/optimizationSlice';
import { selectDisplayFormat } from '../../../store/projects/projectSelectors';
import { formatMaterialName } from '../../../utils/length';
import {
  BottomBar,
  Button,
  ProgressBar,
  RowCard,
  Text,
  useIsPastDoubleTap,
  useIsShortWindow,
} from '../../components';
import { DrawingCard } from '../../drawing/DrawingCard';
import { SCROLL_CONTENT_STYLE } from '../../theme';
import { JobProgressRow } from './JobProgressRow';
import { RunPreview } from './RunPreview';

export function RunProgress({ projectId }: { projectId: string }) {
  const dispatch = useAppDispatch();
  const run = useAppSelector(state => selectRun(state, projectId));
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const isPastDoubleTap = useIsPastDoubleTap();
  const isShortWindow = useIsShortWindow();
  if (run === null) {
    return null;
  }
  const { request, progress, isStopRequested } = run;
  const hasWholePlan = progress !== null && progress.jobs.every(job => job !== null);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <DrawingCard
          drawing={<RunPreview request={request} progress={progress} format={format} />}
          isTextBesideDrawing={isShortWindow}
        >
          <View style={styles.texts}>
            <Text role="heading" variant="heading">
              {hasWholePlan ? 'Looking for a better layout' : 'Laying out your parts'}
            </Text>
            <Text variant="secondary" color="textSecondary">
              You can stop early and keep the best plan so far.
            </Text>
          </View>
          <ProgressBar label="Optimizing" fraction={progress?.fraction ?? 0} />
        </DrawingCard>
        <RowCard>
          {request.materialJobs.map(({ materialId, job }, index) => (
            <JobProgressRow
              key={materialId}
              name={formatMaterialName(
                request.input.materials.find(({ id }) => id === materialId)!,
                format,
              )}
              job={job}
              progress={progress?.jobs[index] ?? null}
              isActive={index === (progress?.activeJobIndex ?? 0)}
            />
          ))}
        </RowCard>
      </ScrollView>
      <BottomBar>
        <Button
          label="Cancel"
          variant="secondary"
          isStretched
          isDisabled={!isPastDoubleTap}
          onPress={() => dispatch(endRun(projectId))}
        />
        <Button
          label="Use this plan"
          isStretched
          isDisabled={!hasWholePlan || !isPastDoubleTap}
          isBusy={isStopRequested}
          onPress={() => dispatch(acceptBestPlan(projectId))}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...SCROLL_CONTENT_STYLE, gap: 12, paddingTop: 8 },
  texts: { gap: 2, marginBottom: 14 },
});
