import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectSuggestions } from '../../store/suggestions/suggestionsSelectors';
import { OUT_OF_DATE_TEXT, type Report } from '../../utils/report';
import { formatInteger } from '../../utils/text';
import {
  ActionRow,
  CardSegment,
  Notice,
  PinnedContent,
  SectionHeader,
  Text,
  useIsCompactWindow,
  useIsShortWindow,
  VirtualList,
} from '../components';
import type { ProjectTab } from '../project/projectTab';
import { COLUMN_STYLE, SCREEN_MARGIN } from '../theme';
import { useFocusedSelector } from '../useFocusedSelector';
import { CuttingProgressCard } from './layouts/CuttingProgressCard';
import { LayoutCard } from './layouts/LayoutCard';
import { SuggestionsCard } from './notices/SuggestionsCard';
import { SuggestionSearch } from './notices/SuggestionSearch';
import { UnplacedHeading, UnplacedRow } from './notices/UnplacedRow';
import { buildResultRows, type ResultRow } from './resultRows';
import { ResultTools } from './ResultTools';
import { SummaryCard } from './summary/SummaryCard';

/** Rows that touch the row above: they are part of its card, or bring their own spacing. */
const ADJOINING_ROW_TYPES: ResultRow['type'][] = ['unplaced', 'unplaced-expander', 'heading'];

interface ResultListProps {
  report: Report;
  onShowTab: (tab: ProjectTab) => void;
}

/** It stays in view, so a small window gets its title alone. */
function OutOfDateNotice() {
  const isCompactWindow = useIsCompactWindow();
  const isShortWindow = useIsShortWindow();
  const message = 'The parts, stock or settings have changed since this plan was made.';
  return (
    <View role="alert" style={styles.outOfDate}>
      <PinnedContent>
        <Notice
          tone="warning"
          icon="refresh"
          title={OUT_OF_DATE_TEXT}
          message={isCompactWindow || isShortWindow ? undefined : message}
        />
      </PinnedContent>
    </View>
  );
}

export function ResultList({ report, onShowTab }: ResultListProps) {
  const projectId = report.project.id;
  const projectFormat = useAppSelector(state => selectDisplayFormat(state, projectId));
  // The prices of an out-of-date result are in the currency that the project had then.
  const { currency } = report.project;
  const format = useMemo(() => ({ ...projectFormat, currency }), [projectFormat, currency]);
  const suggestions = useFocusedSelector(
    useCallback(state => selectSuggestions(state, projectId), [projectId]),
  );
  const [isUnplacedListExpanded, setIsUnplacedListExpanded] = useState(false);
  const rows = useMemo(
    () => buildResultRows(report, suggestions, format, isUnplacedListExpanded),
    [report, suggestions, format, isUnplacedListExpanded],
  );

  function renderRow(row: ResultRow): ReactElement {
    const context = { report, format };
    switch (row.type) {
      case 'unplaced-heading':
        return <UnplacedHeading partCount={row.partCount} />;
      case 'unplaced':
        return (
          <CardSegment isFirst={false} isLast={row.isLast}>
            <UnplacedRow
              {...context}
              materialReport={row.materialReport}
              parts={row.parts}
              onShowTab={onShowTab}
            />
          </CardSegment>
        );
      case 'unplaced-expander':
        return (
          <CardSegment isFirst={false} isLast>
            <ActionRow
              label={`Show ${formatInteger(row.hiddenRowCount)} more`}
              icon="chevron-down"
              onPress={() => setIsUnplacedListExpanded(true)}
            />
          </CardSegment>
        );
      case 'summary':
        return (
          <SummaryCard {...context} materialReport={row.materialReport} onShowTab={onShowTab} />
        );
      case 'suggestions':
        return <SuggestionsCard {...context} suggestions={row.suggestions} />;
      case 'tools':
        return <ResultTools report={report} />;
      case 'heading':
        return <SectionHeader title={row.title} detail={row.detail} />;
      case 'layout':
        return <LayoutCard {...context} layout={row.layout} hasStockSize={row.hasStockSize} />;
      case 'advice':
        return (
          <Text variant="caption" color="textSecondary" style={styles.advice}>
            Every layout has passed an independent check. Measure your kerf and make a test cut
            before you start.
          </Text>
        );
    }
  }

  function getRowSpacing(index: number): number {
    if (index === 0) {
      return 8;
    }
    const isAdjoining =
      ADJOINING_ROW_TYPES.includes(rows[index].type) || rows[index - 1].type === 'heading';
    return isAdjoining ? 0 : 12;
  }

  return (
    <View style={styles.container}>
      <SuggestionSearch report={report} />
      {!report.isCurrent && <OutOfDateNotice />}
      <VirtualList
        data={rows}
        ListHeaderComponent={report.isCurrent ? <CuttingProgressCard report={report} /> : null}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item, index }) => (
          <View style={{ paddingTop: getRowSpacing(index) }}>{renderRow(item)}</View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  outOfDate: { ...COLUMN_STYLE, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  advice: { paddingHorizontal: 16, paddingTop: 4, textAlign: 'center' },
});
