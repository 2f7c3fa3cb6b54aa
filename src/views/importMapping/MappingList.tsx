import { useMemo } from 'react';
import { View } from 'react-native';
import { getDataRows, type InvalidRow, type MaterialGroup } from '../../services/import';
import type { LengthFormat } from '../../types';
import { formatMaterialName, formatThickness } from '../../utils/length';
import { formatCount, formatInteger } from '../../utils/text';
import { CardSegment, Icon, ListRow, SectionHeader, Tag, Text, VirtualList } from '../components';
import { createThemedStyles } from '../theme';
import { MappingNotices } from './MappingNotices';
import { MappingSettings, type DelimiterControl } from './MappingSettings';
import { PreviewTable } from './PreviewTable';
import { RowProblem } from './RowProblem';
import type { ImportDraft } from './useImportDraft';
import { useMaterialChoice } from './useMaterialChoice';

type ListItem =
  | { type: 'heading'; title: string; detail: string }
  | { type: 'material'; group: MaterialGroup; isFirst: boolean; isLast: boolean }
  | { type: 'problem'; row: InvalidRow; isFirst: boolean; isLast: boolean };

interface MappingListProps {
  draft: ImportDraft;
  delimiterControl: DelimiterControl;
  format: LengthFormat;
}

const PREVIEW_ROW_COUNT = 10;

function getPosition(index: number, items: unknown[]) {
  return { isFirst: index === 0, isLast: index === items.length - 1 };
}

/** A single material is shown among the settings instead. */
function listItems(groups: MaterialGroup[], laterInvalidRows: InvalidRow[]): ListItem[] {
  const materialItems: ListItem[] = [
    { type: 'heading', title: 'Materials', detail: 'Tap to change' },
    ...groups.map((group, index) => ({
      type: 'material' as const,
      group,
      ...getPosition(index, groups),
    })),
  ];
  const problemItems: ListItem[] = [
    {
      type: 'heading',
      title: 'Problems further down',
      detail: `${formatCount(laterInvalidRows.length, 'row')} left out`,
    },
    ...laterInvalidRows.map((row, index) => ({
      type: 'problem' as const,
      row,
      ...getPosition(index, laterInvalidRows),
    })),
  ];
  return [
    ...(groups.length > 1 ? materialItems : []),
    ...(laterInvalidRows.length > 0 ? problemItems : []),
  ];
}

function describeGroup(group: MaterialGroup, format: LengthFormat): string {
  const { name, thicknessMm, material } = group;
  const rows = formatCount(group.rowCount, group.kind === 'linear' ? 'linear row' : 'row');
  if (name === null) {
    return thicknessMm === null ? rows : `${rows}, ${formatThickness(thicknessMm, format)} thick`;
  }
  const listedName = formatMaterialName({ name, thicknessMm }, format);
  return listedName === formatMaterialName(material, format) ? rows : `${rows} of ${listedName}`;
}

function describeCounts(readyCount: number, invalidCount: number): string {
  const ready = `${formatInteger(readyCount)} ready`;
  const problems = formatCount(invalidCount, 'with a problem', 'with problems');
  return invalidCount === 0 ? ready : `${ready} · ${problems}`;
}

/** The scrolling body of the mapping screen. */
export function MappingList({ draft, delimiterControl, format }: MappingListProps) {
  const styles = useStyles();
  const chooseMaterial = useMaterialChoice(draft, format);
  const { plan, invalidRows } = draft;
  const dataRows = getDataRows(draft.table, draft.mapping.headerIndex);
  const lastPreviewLine = dataRows[PREVIEW_ROW_COUNT - 1]?.lineNumber ?? Infinity;
  const items = useMemo(
    () =>
      listItems(
        plan.isValid ? plan.value.materialGroups : [],
        invalidRows.filter(row => row.lineNumber > lastPreviewLine),
      ),
    [plan, invalidRows, lastPreviewLine],
  );

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') return <SectionHeader title={item.title} detail={item.detail} />;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'material' ? (
          <ListRow
            title={formatMaterialName(item.group.material, format)}
            subtitle={describeGroup(item.group, format)}
            trailing={
              <>
                {item.group.isNew && <Tag label="New" />}
                <Icon name="chevron-down" color="textSecondary" />
              </>
            }
            onPress={() => chooseMaterial(item.group)}
          />
        ) : (
          <View style={styles.invalidRow}>
            <Text variant="secondary" color="error" numberOfLines={1}>
              {item.row.cells.filter(Boolean).join(' · ').slice(0, 200)}
            </Text>
            <RowProblem row={item.row} />
          </View>
        )}
      </CardSegment>
    );
  }

  const header = (
    <>
      <View style={styles.cards}>
        <MappingSettings draft={draft} delimiterControl={delimiterControl} format={format} />
        <MappingNotices draft={draft} format={format} />
      </View>
      <SectionHeader
        title={dataRows.length > PREVIEW_ROW_COUNT ? `First ${PREVIEW_ROW_COUNT} rows` : 'Preview'}
        detail={describeCounts(dataRows.length - invalidRows.length, invalidRows.length)}
      />
      <PreviewTable draft={draft} rows={dataRows.slice(0, PREVIEW_ROW_COUNT)} />
    </>
  );
  return (
    <VirtualList
      data={items}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  cards: { gap: 12 },
  invalidRow: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.errorContainer,
  },
}));
