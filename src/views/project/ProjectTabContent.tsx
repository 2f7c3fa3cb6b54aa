import { memo, useDeferredValue, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProjectLoadStatus } from '../../store/projects/projectLoadsSlice';
import { loadProject } from '../../store/projects/projectThunks';
import { Button, EmptyState, LoadingState } from '../components';
import { PartsTab } from '../parts/PartsTab';
import { ProjectSettingsTab } from '../projectSettings/ProjectSettingsTab';
import { ResultsTab } from '../results/ResultsTab';
import { StockTab } from '../stock/StockTab';
import type { ProjectTab, ProjectTabProps } from './projectTab';

const TAB_COMPONENTS = {
  parts: PartsTab,
  stock: StockTab,
  settings: ProjectSettingsTab,
  results: ResultsTab,
};

type TabContentProps = ProjectTabProps & { tab: ProjectTab };

/** Loads the project and shows `tab`. The screen opens, and a segment is selected, before that. */
export function ProjectTabContent({ tab, projectId, onShowTab }: TabContentProps) {
  const dispatch = useAppDispatch();
  const deferredTab = useDeferredValue<ProjectTab | null>(tab, null);

  useEffect(() => {
    dispatch(loadProject(projectId));
  }, [dispatch, projectId]);

  return deferredTab && <LoadedTab tab={deferredTab} projectId={projectId} onShowTab={onShowTab} />;
}

const LoadedTab = memo(function LoadedTabContent({ tab, projectId, onShowTab }: TabContentProps) {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => selectProjectLoadStatus(state, projectId));

  if (loadStatus === 'loading') return <LoadingState label="Opening the project" />;
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        illustration="database-alert-outline"
        tone="error"
        title="This project could not be opened"
        message="Nothing has been changed or deleted."
      >
        <Button label="Try again" icon="refresh" onPress={() => dispatch(loadProject(projectId))} />
      </EmptyState>
    );
  }
  const TabComponent = TAB_COMPONENTS[tab];
  return <TabComponent projectId={projectId} onShowTab={onShowTab} />;
});
