import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { SolverProgress } from '../../../services/types';
import { useAppSelector } from '../../../store/hooks';
import type { RunRequest } from '../../../store/optimization/optimizationSlice';
import { selectSettings } from '../../../store/settings/settingsSlice';
import type { LengthFormat, MinimumOffcutSize } from '../../../types';
import { indexById } from '../../../utils/collections';
import type { LayoutSource } from '../../../utils/cutSteps';
import { isOffcut } from '../../../utils/report';
import { LayoutDrawing } from '../../drawing/LayoutDrawing';
import { useMeasuredSize } from '../../drawing/useMeasuredSize';
import { createThemedStyles, RADII, useTheme } from '../../theme';

/** Fixed, so that the text below stays still while the drawing changes. */
const PREVIEW_ASPECT_RATIO = 2;

interface RunPreviewProps {
  request: RunRequest;
  progress: SolverProgress | null;
  format: LengthFormat;
}

/** Returns the preview of the job being improved, or else of the first job that has one. */
function getPreviewSource(
  { materialJobs }: RunRequest,
  progress: SolverProgress,
  minimumOffcutSize: MinimumOffcutSize,
): LayoutSource | null {
  const jobIndex = progress.jobs[progress.activeJobIndex]?.previewLayout
    ? progress.activeJobIndex
    : progress.jobs.findIndex(jobProgress => jobProgress?.previewLayout);
  const layout = progress.jobs[jobIndex]?.previewLayout;
  if (!layout) {
    return null;
  }
  const { job } = materialJobs[jobIndex];
  return {
    job,
    layout,
    stock: job.stock.find(({ id }) => id === layout.stockItemId)!,
    isOffcutByRemainder: layout.remainders.map(remainder =>
      isOffcut(remainder, job.kind, minimumOffcutSize),
    ),
  };
}

export function RunPreview({ request, progress, format }: RunPreviewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { minimumOffcutSize } = useAppSelector(selectSettings);
  const [size, measureSize] = useMeasuredSize();
  const partsById = useMemo(() => indexById(request.input.parts), [request]);
  const source = useMemo(
    () => progress && getPreviewSource(request, progress, minimumOffcutSize),
    [request, progress, minimumOffcutSize],
  );

  return (
    <View onLayout={measureSize} style={[styles.frame, !source && styles.emptyFrame]}>
      {source && size ? (
        <LayoutDrawing
          source={source}
          partsById={partsById}
          format={format}
          maxHeight={size.height}
        />
      ) : (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { aspectRatio: PREVIEW_ASPECT_RATIO, justifyContent: 'center' },
  emptyFrame: { borderRadius: RADII.tag, backgroundColor: colors.sheet },
}));
