import type { Suggestion } from '../../services/suggestions';
import type { LengthFormat } from '../../types';
import { sumBy } from '../../utils/collections';
import { formatMaterialName, formatSize } from '../../utils/length';
import type { MaterialReport, Report, ReportLayout, ReportUnplacedPart } from '../../utils/report';

const COLLAPSED_UNPLACED_ROW_COUNT = 2;

interface UnplacedEntry {
  materialReport: MaterialReport;
  /** All of the material's parts when it has no stock, and otherwise one. */
  parts: ReportUnplacedPart[];
}

type RowContent =
  | { type: 'unplaced-heading'; partCount: number }
  | ({ type: 'unplaced'; isLast: boolean } & UnplacedEntry)
  | { type: 'unplaced-expander'; hiddenRowCount: number }
  | { type: 'summary'; materialReport: MaterialReport }
  | { type: 'suggestions'; suggestions: Suggestion[] }
  | { type: 'tools' }
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'layout'; layout: ReportLayout; hasStockSize: boolean }
  | { type: 'advice' };

export type ResultRow = RowContent & { key: string };

function listUnplacedEntries(materialReport: MaterialReport): UnplacedEntry[] {
  const { unplacedParts } = materialReport;
  const partsWithoutStock = unplacedParts.filter(({ reason }) => reason === 'no-stock');
  const otherParts = unplacedParts.filter(({ reason }) => reason !== 'no-stock');
  return [
    ...(partsWithoutStock.length > 0 ? [{ materialReport, parts: partsWithoutStock }] : []),
    ...otherParts.map(part => ({ materialReport, parts: [part] })),
  ];
}

function buildUnplacedRows(report: Report, isExpanded: boolean): ResultRow[] {
  const entries = report.materials.flatMap(listUnplacedEntries);
  if (entries.length === 0) {
    return [];
  }
  const isCollapsed = !isExpanded && entries.length > COLLAPSED_UNPLACED_ROW_COUNT + 1;
  const shownEntries = isCollapsed ? entries.slice(0, COLLAPSED_UNPLACED_ROW_COUNT) : entries;
  const partCount = sumBy(entries, ({ parts }) => sumBy(parts, part => part.quantity));
  const rows: ResultRow[] = [{ type: 'unplaced-heading', key: 'unplaced-heading', partCount }];
  shownEntries.forEach((entry, index) => {
    const key = `unplaced-${entry.parts[0].partId}`;
    rows.push({ type: 'unplaced', key, ...entry, isLast: index === entries.length - 1 });
  });
  if (isCollapsed) {
    const hiddenRowCount = entries.length - shownEntries.length;
    rows.push({ type: 'unplaced-expander', key: 'unplaced-expander', hiddenRowCount });
  }
  return rows;
}

/** The heading states the stock size when `layouts` share one, and otherwise each card does. */
function buildLayoutRows(
  title: string,
  layouts: ReportLayout[],
  format: LengthFormat,
): ResultRow[] {
  if (layouts.length === 0) {
    return [];
  }
  const { id, stock, recut } = layouts[0];
  const hasStockSize =
    recut !== null || stock.isOffcut || layouts.some(layout => layout.stock.id !== stock.id);
  const detail = hasStockSize ? undefined : formatSize(stock.lengthMm, stock.widthMm, format);
  return [
    { type: 'heading', key: `heading-${id}`, title, detail },
    ...layouts.map((layout): ResultRow => ({
      type: 'layout',
      key: `layout-${layout.id}`,
      layout,
      hasStockSize,
    })),
  ];
}

/** Flattens a report into the rows of one virtualized list. */
export function buildResultRows(
  report: Report,
  suggestions: Suggestion[],
  format: LengthFormat,
  isUnplacedListExpanded: boolean,
): ResultRow[] {
  const unplacedRows = buildUnplacedRows(report, isUnplacedListExpanded);
  const plannedMaterials = report.materials.filter(({ layouts }) => layouts.length > 0);
  if (plannedMaterials.length === 0) {
    return unplacedRows;
  }

  const summaryRows = plannedMaterials.flatMap((materialReport): ResultRow[] => {
    const { id } = materialReport.material;
    const summary: ResultRow = { type: 'summary', key: `summary-${id}`, materialReport };
    const materialSuggestions = suggestions.filter(({ materialId }) => materialId === id);
    return materialSuggestions.length > 0
      ? [
          summary,
          { type: 'suggestions', key: `suggestions-${id}`, suggestions: materialSuggestions },
        ]
      : [summary];
  });
  const layoutRows = plannedMaterials.flatMap(({ material, layouts }) =>
    buildLayoutRows(
      plannedMaterials.length === 1 ? 'Layouts' : formatMaterialName(material, format),
      layouts.filter(({ recut }) => recut === null),
      format,
    ),
  );
  const recutLayouts = report.layouts.filter(({ recut }) => recut !== null);
  return [
    ...unplacedRows,
    ...summaryRows,
    ...(report.isCurrent ? [{ type: 'tools', key: 'tools' } as const] : []),
    ...layoutRows,
    ...buildLayoutRows('Recuts', recutLayouts, format),
    { type: 'advice', key: 'advice' },
  ];
}
