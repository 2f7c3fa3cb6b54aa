import type { Placement, Rectangle } from '../../types';
import { buildCutSteps, formatPieceSize, listOffcuts, type LayoutSource } from '../cutSteps';
import { layOutBands } from './bands';
import { buildCaptions } from './captions';
import { canHoldText, fitLabel } from './fitLabel';
import { ensureMinimumSize, insetRectangle, intersectRectangles } from './geometry';
import { buildHatchLines } from './hatch';
import { listOffcutLabelVariants, listPartLabelVariants, type LabelVariant } from './labelVariants';
import { getPartFill } from './partFills';
import { createProjection, projectRectangle, type Projection } from './projection';
import type { Diagram, DiagramOptions } from './types';

const MAX_HAIRLINE_WIDTH = 0.75;
/** The share of a typical part's size that a hairline may cover. */
const MAX_HAIRLINE_SHARE = 0.08;
const HATCH_SPACING = 8;
/** Shapes are clipped this far outside the frame, so that no outline shows along the clip. */
const CLIP_MARGIN = 1;

interface Scene {
  source: LayoutSource;
  options: DiagramOptions;
  projection: Projection;
  clip: Rectangle;
}

/** The geometry and labels of one layout, for the screen and the PDF alike. */
export function buildDiagram(source: LayoutSource, options: DiagramOptions): Diagram {
  const projection = createProjection(source, options);
  const clip = insetRectangle({ x: 0, y: 0, ...options.frame }, -CLIP_MARGIN);
  const scene = { source, options, projection, clip };
  const steps = buildCutSteps(source);
  const { parts, bands, texts: partTexts } = layOutParts(scene);
  const { offcuts, hatchLines, texts: offcutTexts } = layOutOffcuts(scene);
  const captions = options.hasCaptions
    ? buildCaptions(source, projection, options.format, options.fontSizes[0])
    : { lines: [], texts: [] };
  const trims = steps
    .filter(step => step.kind === 'trim')
    .map(step => projectRectangle(projection, step.gives.rectangle));
  const hairlineWidth = getHairlineWidth(scene);
  const kerfs = steps.map(step =>
    ensureMinimumSize(projectRectangle(projection, step.kerf), hairlineWidth),
  );
  return {
    isTurned: projection.isTurned,
    stock: intersectRectangles(projection.stock, clip) ?? projection.stock,
    trims: clipRectangles(trims, clip),
    offcuts,
    hatchLines,
    parts,
    bands: clipRectangles(bands, clip),
    kerfs: clipRectangles(kerfs, clip),
    captionLines: captions.lines,
    texts: [...partTexts, ...offcutTexts, ...captions.texts],
  };
}

/** Thinner on a crowded sheet, whose parts would otherwise vanish under their kerf lines. */
function getHairlineWidth({ source, projection: { stock } }: Scene): number {
  const typicalSize = Math.sqrt((stock.width * stock.height) / source.layout.placements.length);
  return Math.min(MAX_HAIRLINE_WIDTH, typicalSize * MAX_HAIRLINE_SHARE);
}

function layOutParts(scene: Scene): Pick<Diagram, 'parts' | 'bands' | 'texts'> {
  const { source, options, projection, clip } = scene;
  const getLabelVariants = createLabelVariantCache(scene);
  const result: Pick<Diagram, 'parts' | 'bands' | 'texts'> = { parts: [], bands: [], texts: [] };
  source.layout.placements.forEach((placement, placementIndex) => {
    const rectangle = projectRectangle(projection, placement);
    const visibleArea = intersectRectangles(rectangle, clip);
    if (!visibleArea) return;
    const part = options.partsById[placement.partId];
    const quarterTurnCount = Number(placement.isRotated) + Number(projection.isTurned);
    const { stripes, labelBox } = layOutBands(rectangle, part.bands, quarterTurnCount);
    const box = intersectRectangles(labelBox, clip);
    const label =
      box && canHoldText(box, options.fontSizes)
        ? fitLabel(box, getLabelVariants(placement), options.fontSizes, 'part')
        : null;
    result.parts.push({
      ...visibleArea,
      placementIndex,
      partId: placement.partId,
      fill: getPartFill(part.partNumber),
      labelTier: label?.tier ?? 'none',
    });
    result.bands.push(...stripes);
    if (label) result.texts.push(...label.texts);
  });
  return result;
}

/** Placements of one part in one orientation share their label's wording. */
function createLabelVariantCache({
  source,
  options,
}: Scene): (placement: Placement) => LabelVariant[] {
  const variantsByKey = new Map<string, LabelVariant[]>();
  return placement => {
    const key = `${placement.partId} ${placement.isRotated}`;
    const variants =
      variantsByKey.get(key) ??
      listPartLabelVariants(
        options.partsById[placement.partId],
        formatPieceSize(placement, source.job.kind === 'linear', options.format),
      );
    variantsByKey.set(key, variants);
    return variants;
  };
}

function layOutOffcuts(scene: Scene): Pick<Diagram, 'offcuts' | 'hatchLines' | 'texts'> {
  const { source, options, projection, clip } = scene;
  const visibleOffcuts = listOffcuts(source).flatMap(offcut => {
    const area = intersectRectangles(projectRectangle(projection, offcut), clip);
    if (!area) return [];
    const size = formatPieceSize(offcut, source.job.kind === 'linear', options.format);
    const label = fitLabel(area, listOffcutLabelVariants(size), options.fontSizes, 'offcut');
    return [{ area, label }];
  });
  return {
    offcuts: visibleOffcuts.map(({ area }) => area),
    hatchLines: visibleOffcuts.flatMap(({ area, label }) =>
      buildHatchLines(area, {
        spacing: HATCH_SPACING,
        origin: projection.stock,
        gap: label?.bounds,
      }),
    ),
    texts: visibleOffcuts.flatMap(({ label }) => label?.texts ?? []),
  };
}

function clipRectangles(rectangles: Rectangle[], clip: Rectangle): Rectangle[] {
  return rectangles
    .map(rectangle => intersectRectangles(rectangle, clip))
    .filter(rectangle => rectangle !== null);
}
