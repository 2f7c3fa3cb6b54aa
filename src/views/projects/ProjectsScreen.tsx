import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { selectProjectList, type ProjectListItem } from '../../store/projects/projectSelectors';
import { createProject } from '../../store/projects/projectThunks';
import { createSampleProject } from '../../store/projects/sampleProjectThunks';
import type { Project } from '../../types';
import {
  AppMark,
  BottomBar,
  Button,
  EmptyState,
  IconButton,
  PinnedContent,
  Screen,
  SheetIllustration,
  Text,
  useOverlay,
  VirtualList,
} from '../components';
import { COLUMN_STYLE, SCREEN_MARGIN } from '../theme';
import { useFocusedSelector } from '../useFocusedSelector';
import { ProjectCard } from './ProjectCard';

function AppHeader() {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <PinnedContent>
        <View style={styles.brand}>
          <AppMark size={28} />
          <Text variant="header" allowFontScaling={false}>
            Ripwise
          </Text>
        </View>
        <Button
          label="Offcut rack"
          icon="bookshelf"
          variant="outlined"
          size="small"
          style={styles.rackButton}
          onPress={() => navigation.navigate('OffcutRack')}
        />
        <IconButton
          icon="cog-outline"
          label="App settings"
          onPress={() => navigation.navigate('AppSettings')}
        />
      </PinnedContent>
    </View>
  );
}

function renderProjectCard({ item }: { item: ProjectListItem }) {
  return <ProjectCard project={item.project} overview={item.overview} />;
}

function ListTitle() {
  return (
    <Text role="heading" variant="title" style={styles.title}>
      Projects
    </Text>
  );
}

export function ProjectsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { requestName } = useOverlay();
  const entries = useFocusedSelector(selectProjectList);

  function openProject(project: Project) {
    navigation.navigate('Project', { projectId: project.id });
  }

  async function promptForProject() {
    const name = await requestName({
      title: 'New project',
      label: 'Project name',
      placeholder: 'e.g. Hall bookcase',
      confirmLabel: 'Create',
    });
    if (name !== null) openProject(dispatch(createProject(name)));
  }

  if (entries.length === 0) {
    return (
      <Screen hasBottomBar={false}>
        <AppHeader />
        <EmptyState
          illustration={<SheetIllustration />}
          title="No projects yet"
          message="List your parts and get a cutting plan that wastes the least material."
        >
          <Button label="Create project" icon="plus" onPress={promptForProject} />
          <Button
            label="Try a sample project"
            variant="text"
            shouldIgnoreDoubleTap
            onPress={() => openProject(dispatch(createSampleProject()))}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <AppHeader />
      <VirtualList
        data={entries}
        keyExtractor={entry => entry.project.id}
        renderItem={renderProjectCard}
        ListHeaderComponent={ListTitle}
      />
      <BottomBar>
        <Button label="New project" icon="plus" isStretched onPress={promptForProject} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingVertical: 6,
  },
  rackButton: { flexShrink: 1, paddingHorizontal: 8 },
  brand: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { paddingTop: 8, paddingBottom: 14 },
});
