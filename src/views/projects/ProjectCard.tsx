import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ProjectOverview } from '../../services/database/types';
import type { Project } from '../../types';
import { formatRecentDate } from '../../utils/date';
import { formatCount, preventLineBreaks } from '../../utils/text';
import {
  Card,
  Icon,
  IconButton,
  Tag,
  Text,
  Touchable,
  useIsCompactWindow,
  useIsLargeText,
  useOverlay,
} from '../components';
import { LayoutThumbnail } from '../drawing/LayoutThumbnail';
import { useServices } from '../ServicesContext';
import { createThemedStyles, RADII } from '../theme';
import { useProjectActions } from './useProjectActions';

function StatusTag({ overview: { result, isOutOfDate } }: { overview: ProjectOverview }) {
  if (result === null) return <Tag label="Not optimized" />;
  if (isOutOfDate) return <Tag label="Out of date" tone="warning" icon="refresh" />;
  switch (result.status) {
    case 'proven':
      return <Tag label={result.label} tone="success" icon="check-decagram" />;
    case 'incomplete':
      return <Tag label={result.label} tone="warning" icon="alert-outline" />;
    case 'planned':
      return <Tag label={result.label} />;
  }
}

function Thumbnail({ overview }: { overview: ProjectOverview }) {
  const styles = useStyles();
  const frameWidth = useIsCompactWindow() ? 72 : 104;
  const thumbnail = overview.result?.thumbnail;
  return (
    <View style={[styles.thumbnailFrame, { width: frameWidth }]}>
      {thumbnail ? (
        <LayoutThumbnail thumbnail={thumbnail} width={frameWidth - 14} height={62} />
      ) : (
        <Icon name="ruler-square" size={28} color="hatch" />
      )}
    </View>
  );
}

interface ProjectCardProps {
  project: Project;
  overview: ProjectOverview;
}

export const ProjectCard = memo(function ProjectCardContent({
  project,
  overview,
}: ProjectCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const services = useServices();
  const { showActionMenu } = useOverlay();
  const listProjectActions = useProjectActions();
  const hasThumbnail = !useIsLargeText();
  const updatedDate = formatRecentDate(
    project.updatedAt,
    services.getCurrentDate(),
    services.locale.languageTag,
  );

  async function openMenu() {
    await showActionMenu({ title: project.name, options: listProjectActions(project) });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
        onLongPress={openMenu}
        style={styles.content}
      >
        {hasThumbnail && <Thumbnail overview={overview} />}
        <View style={styles.texts}>
          <Text weight="semiBold">{project.name}</Text>
          <Text variant="secondary" color="textSecondary" style={styles.detail}>
            {formatCount(overview.partCount, 'part')} · {preventLineBreaks(updatedDate)}
          </Text>
          <StatusTag overview={overview} />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${project.name}`}
        color="textSecondary"
        onPress={openMenu}
      />
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: 10, paddingRight: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 14,
    paddingVertical: 14,
  },
  thumbnailFrame: {
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  detail: { marginBottom: 6 },
}));
