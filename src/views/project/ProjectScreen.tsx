import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import { flushChanges } from '../../store/persistence/autosave';
import { selectProject } from '../../store/projects/projectsSlice';
import {
  IconButton,
  PinnedContent,
  Screen,
  ScreenHeader,
  SegmentedControl,
  useIsShortWindow,
  useOverlay,
  type MenuOption,
  type Segment,
} from '../components';
import { useProjectActions } from '../projects/useProjectActions';
import { COLUMN_STYLE, SCREEN_MARGIN } from '../theme';
import type { ProjectTab } from './projectTab';
import { ProjectTabContent } from './ProjectTabContent';

const TABS: Segment<ProjectTab>[] = [
  { value: 'parts', label: 'Parts' },
  { value: 'stock', label: 'Stock' },
  { value: 'settings', label: 'Settings' },
  { value: 'results', label: 'Results' },
];

function ProjectMenuButton({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const { showActionMenu } = useOverlay();
  const listProjectActions = useProjectActions();
  const store = useAppStore();

  async function openMenu() {
    const state = store.getState();
    const project = selectProject(state, projectId);
    if (!project) return;
    const reorderOption: MenuOption<() => void> = {
      label: 'Reorder parts',
      icon: 'swap-vertical',
      isDisabled: selectParts(state, projectId).length < 2,
      value: () => navigation.navigate('ReorderParts', { projectId }),
    };
    const options = [reorderOption, ...listProjectActions(project, navigation.goBack)];
    await showActionMenu({ title: project.name, options });
  }

  return <IconButton icon="dots-horizontal" label="Project actions" onPress={openMenu} />;
}

export function ProjectScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // Every edit changes the project's date, which would render the whole screen.
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
  const isShortWindow = useIsShortWindow();
  const [tab, setTab] = useState<ProjectTab>('parts');

  // Saving also updates the project's card, which the user is about to see.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(flushChanges())),
    [dispatch, navigation],
  );

  const showTab = useCallback((newTab: ProjectTab) => {
    Keyboard.dismiss();
    setTab(newTab);
  }, []);

  // A deleted project's screen stays mounted during the back transition.
  if (projectName === undefined) return null;

  const tabs = (
    <View style={isShortWindow ? styles.headerTabs : styles.tabs}>
      <PinnedContent>
        <SegmentedControl
          label="Project sections"
          segmentRole="tab"
          segments={TABS}
          value={tab}
          onChange={showTab}
        />
      </PinnedContent>
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title={projectName}>
        {isShortWindow && tabs}
        <ProjectMenuButton projectId={projectId} />
      </ScreenHeader>
      {!isShortWindow && tabs}
      <ProjectTabContent tab={tab} projectId={projectId} onShowTab={showTab} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { ...COLUMN_STYLE, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  headerTabs: { width: 320 },
});
