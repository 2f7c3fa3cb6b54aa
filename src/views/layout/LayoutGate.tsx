import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectReport } from '../../store/results/reportSelectors';
import type { DisplayFormat } from '../../types';
import type { Report, ReportLayout } from '../../utils/report';
import { Button, EmptyState, Screen, ScreenHeader } from '../components';
import { useShowResults } from './useShowResults';

/** What Sheet view and Cut steps show. */
export interface OpenLayout {
  report: Report;
  reportLayout: ReportLayout;
  format: DisplayFormat;
}

interface LayoutGateProps {
  projectId: string;
  layoutId: string;
  children: (openLayout: OpenLayout) => ReactNode;
}

/** Renders `children` while the layout exists. An undone recut removes one under an open screen. */
export function LayoutGate({ projectId, layoutId, children }: LayoutGateProps) {
  const report = useAppSelector(state => selectReport(state, projectId));
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const showResults = useShowResults(projectId);
  const reportLayout = report?.layouts.find(layout => layout.id === layoutId);
  if (report && reportLayout) return children({ report, reportLayout, format });
  return (
    <Screen hasBottomBar={false}>
      <ScreenHeader title="Layout" />
      <EmptyState
        illustration="view-quilt-outline"
        title="This layout is gone"
        message="It is no longer part of the plan. The others are in Results."
      >
        <Button label="Back to results" onPress={showResults} />
      </EmptyState>
    </Screen>
  );
}
