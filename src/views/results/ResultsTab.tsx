import { useAppSelector } from '../../store/hooks';
import { selectRun, selectRunFailure } from '../../store/optimization/optimizationSlice';
import { selectReport } from '../../store/results/reportSelectors';
import { BottomBar } from '../components';
import { ExportBar } from '../export/ExportBar';
import { OptimizeButton } from '../project/OptimizeButton';
import type { ProjectTabProps } from '../project/projectTab';
import { NoResult } from './NoResult';
import { ResultList } from './ResultList';
import { RunFailure } from './run/RunFailure';
import { RunProgress } from './run/RunProgress';

export function ResultsTab({ projectId, onShowTab }: ProjectTabProps) {
  const isRunning = useAppSelector(state => selectRun(state, projectId) !== null);
  const failure = useAppSelector(state => selectRunFailure(state, projectId));
  const report = useAppSelector(state => selectReport(state, projectId));

  if (isRunning) {
    return <RunProgress projectId={projectId} />;
  }
  if (failure !== null) {
    return <RunFailure projectId={projectId} failure={failure} hasResult={report !== null} />;
  }
  if (report === null) {
    return <NoResult projectId={projectId} onShowTab={onShowTab} />;
  }
  return (
    <>
      <ResultList key={report.resultId} report={report} onShowTab={onShowTab} />
      {report.isCurrent && report.layouts.length > 0 && <ExportBar projectId={projectId} />}
      {!report.isCurrent && (
        <BottomBar>
          <OptimizeButton projectId={projectId} onShowTab={onShowTab} />
        </BottomBar>
      )}
    </>
  );
}
