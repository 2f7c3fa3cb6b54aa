import { useState } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { assignColumn, type Row } from '../../services/import';
import { Card, Icon, Text, Touchable, useOverlay } from '../components';
import { createThemedStyles, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../theme';
import { COLUMN_CHOICES, type ColumnChoice } from './labels';
import { listPreviewColumns, type PreviewColumn } from './previewColumns';
import { RowProblem } from './RowProblem';
import type { ImportDraft } from './useImportDraft';

const COLUMN_OPTIONS = Object.entries(COLUMN_CHOICES).map(([value, content]) => ({
  ...content,
  value: value as ColumnChoice,
}));
const ROW_PADDING = 6;
const CELL_PADDING = 8;

interface ColumnDropdownProps {
  column: PreviewColumn;
  isHeaderShown: boolean;
  style: ViewStyle;
  onPress: () => void;
}

function ColumnDropdown({ column, isHeaderShown, style, onPress }: ColumnDropdownProps) {
  const styles = useStyles();
  const { label } = COLUMN_CHOICES[column.choice];
  const color = column.choice === 'skip' ? 'textSecondary' : 'text';
  return (
    <View style={[styles.dropdownCell, style]}>
      <Touchable
        aria-label={`Column ${column.index + 1}: ${label}`}
        onPress={onPress}
        style={[styles.dropdown, column.choice === 'skip' && styles.skippedDropdown]}
      >
        <Text variant="secondary" weight="semiBold" color={color} style={styles.stretchedText}>
          {label}
        </Text>
        <Icon name="menu-down" color={color} size={16} />
      </Touchable>
      {isHeaderShown && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.header}>
          {column.header}
        </Text>
      )}
    </View>
  );
}

export function PreviewTable({ draft, rows }: { draft: ImportDraft; rows: Row[] }) {
  const styles = useStyles();
  const { showMenu } = useOverlay();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const { table, mapping, proposedMapping } = draft;
  const header = mapping.headerIndex === null ? null : table.rows[mapping.headerIndex];
  const columns = listPreviewColumns(header, rows, mapping.columns, proposedMapping.columns);
  // The file's own headers add nothing where they all repeat the dropdowns.
  const areHeadersShown = columns.some(
    column => column.header !== null && column.header !== COLUMN_CHOICES[column.choice].label,
  );
  const invalidRows = draft.invalidRows.slice(0, rows.length);
  const contentWidth = columns.reduce((sum, column) => sum + column.width * fontScale, 0);
  const tableWidth = Math.max(visibleWidth, contentWidth + 2 * ROW_PADDING);
  const problemStyle = { width: Math.max(0, visibleWidth - 2 * ROW_PADDING) };

  function getColumnStyle({ width }: PreviewColumn) {
    return { width: (width * fontScale * (tableWidth - 2 * ROW_PADDING)) / contentWidth };
  }

  async function chooseField({ index, choice, header: headerCell }: PreviewColumn) {
    const newChoice = await showMenu({
      title: headerCell ? `Column “${headerCell.slice(0, 40)}”` : `Column ${index + 1}`,
      options: COLUMN_OPTIONS,
      selectedValue: choice,
    });
    if (newChoice === null) return;
    const field = newChoice === 'skip' ? null : newChoice;
    draft.changeMapping({ columns: assignColumn(mapping.columns, index, field) });
  }

  function renderRow(row: Row) {
    const invalidRow = invalidRows.find(({ lineNumber }) => lineNumber === row.lineNumber);
    return (
      <View key={row.lineNumber} style={[styles.row, invalidRow && styles.invalidRow]}>
        <View style={styles.cells}>
          {columns.map(column => (
            <Text
              key={column.index}
              variant="secondary"
              color={invalidRow ? 'error' : column.choice === 'skip' ? 'textSecondary' : 'text'}
              numberOfLines={1}
              style={[styles.cell, getColumnStyle(column)]}
            >
              {row.cells[column.index]?.slice(0, 100)}
            </Text>
          ))}
        </View>
        {invalidRow && <RowProblem row={invalidRow} style={[styles.cell, problemStyle]} />}
      </View>
    );
  }

  return (
    <Card>
      {visibleWidth > 0 && tableWidth > visibleWidth && (
        <View style={styles.scrollHint}>
          <Text variant="caption" color="textSecondary" style={styles.stretchedText}>
            {`Swipe sideways for all ${columns.length} columns`}
          </Text>
          <Icon name="arrow-right" color="textSecondary" size={16} />
        </View>
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ width: tableWidth }}>
          <View style={[styles.cells, styles.dropdowns]}>
            {columns.map(column => (
              <ColumnDropdown
                key={column.index}
                column={column}
                isHeaderShown={areHeadersShown}
                style={getColumnStyle(column)}
                onPress={() => chooseField(column)}
              />
            ))}
          </View>
          {rows.map(renderRow)}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollHint: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, paddingTop: 10 },
  cells: { flexDirection: 'row' },
  cell: { paddingHorizontal: CELL_PADDING },
  dropdowns: { paddingHorizontal: ROW_PADDING, paddingVertical: 8 },
  dropdownCell: { paddingHorizontal: 1 },
  dropdown: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: CELL_PADDING - 2,
    borderRadius: RADII.tag,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  skippedDropdown: { borderColor: colors.border, backgroundColor: colors.surface },
  stretchedText: { flex: 1 },
  header: { paddingTop: 6, paddingLeft: CELL_PADDING - 1 },
  row: {
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  invalidRow: { backgroundColor: colors.errorContainer },
}));
