import type { BandType, EdgeBand, LengthFormat, ProjectInput } from '../../../types';
import { indexById } from '../../../utils/collections';
import { BAND_EDGES } from '../../../utils/edges';
import { getSawSize, hasDistinctSawSize, hasSawSize } from '../../../utils/jobs';
import { THICKNESS_SUFFIX } from '../../import/cells/bandCells';
import { LINEAR_WIDTH } from '../../import/cells/sizeCells';
import { guardText } from '../../import/cells/textGuard';
import { TimeSlicer } from '../../TimeSlicer';
import { formatExactLength, formatLengthField, formatLengthHeader } from './lengthFields';
import { writeCsv, writeCsvLines } from './writeCsv';

const UNTYPED_BAND = 'x';

/** `White ABS (1 mm thick x 23 mm)` */
function formatBandField(
  band: EdgeBand | undefined,
  bandTypesById: Record<string, BandType>,
  format: LengthFormat,
): string {
  if (!band?.bandTypeId) {
    return band ? UNTYPED_BAND : '';
  }
  const { name, thicknessMm, widthMm } = bandTypesById[band.bandTypeId];
  const thickness = formatExactLength(thicknessMm, format) + THICKNESS_SUFFIX;
  const width = widthMm === null ? '' : ` x ${formatExactLength(widthMm, format)}`;
  return `${guardText(name)} (${thickness}${width})`;
}

/** Importing the result gives the same parts. Saw sizes are added if any differs from its part. */
export async function buildPartsCsv(input: ProjectInput, format: LengthFormat): Promise<string> {
  const slicer = new TimeSlicer();
  await slicer.yieldNow();
  const materialsById = indexById(input.materials);
  const bandTypesById = indexById(input.bandTypes);
  const sawSizes = input.parts.map(part => getSawSize(part, input.project, bandTypesById));
  const hasSawColumns = input.parts.some((part, index) =>
    hasDistinctSawSize({ ...part, ...sawSizes[index] }),
  );

  function formatSizeFields(lengthMm: number, widthMm: number | null): string[] {
    const width = widthMm === null ? LINEAR_WIDTH : formatLengthField(widthMm, format);
    return [formatLengthField(lengthMm, format), width];
  }

  const sawLabels = hasSawColumns ? ['Saw length', 'Saw width'] : [];
  const header = [
    'Part #',
    'Name',
    formatLengthHeader('Length', format),
    formatLengthHeader('Width', format),
    'Quantity',
    'Material',
    formatLengthHeader('Thickness', format),
    'Grain',
    ...BAND_EDGES.map(edge => `Band ${edge}`),
    ...sawLabels.map(label => formatLengthHeader(label, format)),
  ];
  const lines = await slicer.mapItems(input.parts, (part, index) => {
    const material = materialsById[part.materialId];
    const sawSize = sawSizes[index];
    const bands = BAND_EDGES.map(edge => part.bands.find(band => band.edge === edge));
    const sawFields = hasSawSize(sawSize)
      ? formatSizeFields(sawSize.sawLengthMm, sawSize.sawWidthMm)
      : ['', ''];
    const fields = [
      String(part.partNumber),
      guardText(part.name),
      ...formatSizeFields(part.lengthMm, part.widthMm),
      String(part.quantity),
      guardText(material.name),
      material.thicknessMm === null ? '' : formatLengthField(material.thicknessMm, format),
      part.grain === 'fixed' ? 'Fixed' : 'Free',
      ...bands.map(band => formatBandField(band, bandTypesById, format)),
      ...(hasSawColumns ? sawFields : []),
    ];
    return writeCsvLines([fields], format);
  });
  return writeCsv([header], format) + lines.join('');
}
