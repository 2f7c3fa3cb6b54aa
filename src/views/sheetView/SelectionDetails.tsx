import { buildCutSteps, listFreedParts, type LayoutSource } from '../../utils/cutSteps';
import { getPieceRectangle, type PieceReference } from '../../utils/diagram';
import { getStockNoun } from '../../utils/jobs';
import { formatMaterialName, formatSize } from '../../utils/length';
import {
  describeRecutSource,
  findRecutOfPiece,
  formatPercent,
  RACK_SOURCE_TEXT,
} from '../../utils/report';
import { formatCount, formatInteger, formatPartName } from '../../utils/text';
import { Button, PartSwatch, StockSwatch } from '../components';
import type { OpenLayout } from '../layout/LayoutGate';
import { useCopyPicker } from '../layout/useCopyPicker';
import { useSpoiledPieceMenu } from '../layout/useSpoiledPieceMenu';
import { formatPartSizes } from '../layout/wording';
import { DetailsPanel } from './DetailsPanel';

interface SelectionDetailsProps extends OpenLayout {
  piece: PieceReference | null;
  spoiledPlacementIndexes: number[];
  onShowLayout: (layoutId: string) => void;
}

/** Describes the selected part or offcut, or the stock while nothing is selected. */
export function SelectionDetails({ piece, ...props }: SelectionDetailsProps) {
  if (piece === null) return <StockDetails {...props} />;
  if (piece.kind === 'offcut') return <OffcutDetails {...props} piece={piece} />;
  return <PartDetails {...props} placementIndex={piece.index} />;
}

function StockDetails({ report, reportLayout, format }: OpenLayout) {
  const { material, stock, layout, yieldPercent } = reportLayout;
  const figures = [
    formatSize(stock.lengthMm, stock.widthMm, format),
    formatCount(layout.cuts.length, 'cut'),
    formatPercent(yieldPercent),
  ];
  const hint = stock.isOffcut ? RACK_SOURCE_TEXT : 'Tap a part for its details';
  return (
    <DetailsPanel
      swatch={<StockSwatch {...stock} />}
      title={formatMaterialName(material, format)}
      lines={[figures.join(' · '), describeRecutSource(reportLayout, report) ?? hint]}
    />
  );
}

function OffcutDetails({ reportLayout, format, piece }: OpenLayout & { piece: PieceReference }) {
  const { width: lengthMm, height } = getPieceRectangle(reportLayout, piece);
  const widthMm = reportLayout.job.kind === 'linear' ? null : height;
  return (
    <DetailsPanel
      swatch={
        <StockSwatch
          lengthMm={lengthMm}
          widthMm={widthMm}
          grain={reportLayout.stock.grain}
          isOffcut
        />
      }
      title="Offcut"
      lines={[formatSize(lengthMm, widthMm, format), 'Large enough to keep on the rack']}
    />
  );
}

function PartDetails({
  placementIndex,
  spoiledPlacementIndexes,
  onShowLayout,
  ...openLayout
}: Omit<SelectionDetailsProps, 'piece'> & { placementIndex: number }) {
  const { report, reportLayout, format } = openLayout;
  const pickCopy = useCopyPicker(reportLayout);
  const showPieceMenu = useSpoiledPieceMenu(openLayout, onShowLayout);
  const { placements, repeatCount } = reportLayout.layout;
  const part = report.partsById[placements[placementIndex].partId];
  const edges = part.bands.map(band => band.edge).join(' ');
  const sizes = formatPartSizes(part, format);

  function getPiece(copyIndex: number) {
    return { layoutId: reportLayout.id, copyIndex, placementIndex };
  }

  async function offerRecut() {
    const describeCopy = (copyIndex: number) =>
      findRecutOfPiece(report.recuts, getPiece(copyIndex)) && 'Spoiled';
    const copyIndex = repeatCount > 1 ? await pickCopy({ describeCopy }) : 0;
    if (copyIndex !== null) await showPieceMenu([getPiece(copyIndex)]);
  }

  const isSpoiled = spoiledPlacementIndexes.includes(placementIndex);
  return (
    <DetailsPanel
      swatch={<PartSwatch part={part} />}
      title={formatPartName(part)}
      lines={[
        edges ? `${sizes} · band ${edges}` : sizes,
        describePlacement(reportLayout, placementIndex),
      ]}
      action={
        <Button
          label={isSpoiled ? 'Spoiled' : 'Spoiled?'}
          icon={isSpoiled ? 'close-box-outline' : undefined}
          variant="text"
          size="small"
          onPress={offerRecut}
        />
      }
    />
  );
}

/** "3 on this sheet · strip B · step 12". */
function describePlacement(source: LayoutSource, placementIndex: number): string {
  const { placements } = source.layout;
  const { partId, isRotated } = placements[placementIndex];
  const count = placements.filter(placement => placement.partId === partId).length;
  const step = buildCutSteps(source).find(candidate =>
    listFreedParts(candidate).some(part => part.placementIndex === placementIndex),
  );
  const facts = [
    `${formatInteger(count)} on this ${getStockNoun(source.stock)}`,
    isRotated && 'rotated',
    step?.source.stripLetter && `strip ${step.source.stripLetter}`,
    step && `step ${step.stepNumber}`,
  ];
  return facts.filter(Boolean).join(' · ');
}
