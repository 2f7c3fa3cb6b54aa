import { groupBy } from '../../../utils/collections';
import { hasDistinctSawSize } from '../../../utils/jobs';
import { formatMaterialName, formatSizeValue } from '../../../utils/length';
import type { MaterialReport, ReportPart } from '../../../utils/report';
import { formatInteger } from '../../../utils/text';
import { describeBands, type ExportSource } from '../wording';
import { addTable } from './addTable';
import type { Cell, Column } from './measureTable';
import type { PageFlow } from './PageFlow';
import { createPartNumberTag, PART_NUMBER_TAG_WIDTH } from './partNumberTag';
import { TEXT } from './styles';

const MAX_LISTED_LAYOUT_COUNT = 6;

interface PartColumn extends Column {
  getCell(part: ReportPart): Cell;
}

export async function addPartsList(flow: PageFlow, source: ExportSource): Promise<void> {
  const { report, format } = source;
  flow.startSection('Parts list', 150);
  flow.addParagraph([{ text: 'Parts list', style: TEXT.heading }]);
  flow.addParagraph([{ text: describeConventions(source), style: TEXT.secondary }]);

  const partsByMaterialId = groupBy(report.parts, part => part.materialId);
  for (const material of report.materials) {
    const parts = partsByMaterialId.get(material.material.id) ?? [];
    const materialName = formatMaterialName(material.material, format);
    const columns = listColumns(material, parts, source);
    flow.addHeading(materialName);
    flow.sectionTitle = `Parts list: ${materialName}`;
    await addTable(flow, {
      columns,
      items: parts,
      getCells: part => columns.map(column => column.getCell(part)),
    });
    flow.sectionTitle = 'Parts list';
  }
}

function describeConventions({ report, format }: ExportSource): string {
  const sentences = [
    `Sizes are in ${format.units === 'mm' ? 'millimetres' : 'inches'}, length first.`,
  ];
  if (report.parts.some(hasDistinctSawSize)) {
    sentences.push('Cut to the saw size: banding brings it up to the finished size.');
  }
  if (report.banding.length > 0) {
    sentences.push('L1 and L2 are the edges along the length, W1 and W2 along the width.');
  }
  return sentences.join(' ');
}

function listColumns(
  material: MaterialReport,
  parts: ReportPart[],
  source: ExportSource,
): PartColumn[] {
  const { format } = source;
  const isSheet = material.material.kind === 'sheet';
  const hasSawSizes = parts.some(hasDistinctSawSize);
  const hasBands = parts.some(part => part.bands.length > 0);
  const columns: (PartColumn | false)[] = [
    {
      title: 'No.',
      width: PART_NUMBER_TAG_WIDTH,
      getCell: part => createPartNumberTag(part.partNumber),
    },
    { title: 'Name', getCell: part => part.name },
    hasSawSizes && {
      title: 'Finished size',
      width: 'content',
      getCell: part => formatSizeValue(part.lengthMm, part.widthMm, format),
    },
    {
      title: hasSawSizes ? 'Saw size' : 'Size',
      width: 'content',
      getCell: part => [
        { text: formatSizeValue(part.sawLengthMm, part.sawWidthMm, format), style: TEXT.strong },
      ],
    },
    { title: 'Qty', width: 24, getCell: part => formatInteger(part.quantity) },
    isSheet && {
      title: 'Grain',
      width: 28,
      getCell: part => (part.grain === 'fixed' ? 'Fixed' : 'Free'),
    },
    hasBands && {
      title: 'Edge banding',
      getCell: part => [{ text: describeBands(part, source).join('; '), style: TEXT.small }],
    },
    {
      title: 'Layouts',
      width: hasBands ? 54 : undefined,
      getCell: createLayoutsCellGetter(material),
    },
  ];
  return columns.filter(column => column !== false);
}

function createLayoutsCellGetter({
  layouts,
  unplacedParts,
}: MaterialReport): PartColumn['getCell'] {
  const layoutNumbersByPartId = new Map<string, Set<number>>();
  for (const { layout, layoutNumber } of layouts) {
    for (const { partId } of layout.placements) {
      const numbers = layoutNumbersByPartId.get(partId) ?? new Set<number>();
      layoutNumbersByPartId.set(partId, numbers.add(layoutNumber));
    }
  }
  const unplacedByPartId = new Map(unplacedParts.map(part => [part.partId, part.quantity]));

  return part => {
    const numbers = [...(layoutNumbersByPartId.get(part.id) ?? [])];
    const unplacedCount = unplacedByPartId.get(part.id);
    const entries = numbers.slice(0, MAX_LISTED_LAYOUT_COUNT).map(String);
    if (numbers.length > MAX_LISTED_LAYOUT_COUNT) entries.push('…');
    if (unplacedCount) entries.push(`${unplacedCount} not placed`);
    return [{ text: entries.join(', '), style: unplacedCount ? TEXT.strong : TEXT.secondary }];
  };
}
