import { memo, useEffect } from 'react';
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

/** Loads the project, and then shows `tab`. */
export const ProjectTabContent = memo(function LoadedTab({
  tab,
  projectId,
  onShowTab,
}: ProjectTabProps & { tab: ProjectTab }) {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => selectProjectLoadStatus(state, projectId));

  useEffect(() => {
    dispatch(loadProject(projectId));
  }, [dispatch, projectId]);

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
