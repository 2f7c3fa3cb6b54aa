import type { LengthFormat, Rectangle } from '../../types';
import { buildCutSteps, type CutStep, type LayoutSource, type Workpiece } from '../cutSteps';
import { formatLength } from '../length';
import { getCentre } from './geometry';
import { CAPTION_MARGIN, projectRectangle, type Projection } from './projection';
import { CAP_HEIGHT, estimateTextWidth } from './textMetrics';
import type { DiagramText, Line, Point } from './types';

const MAX_FONT_SIZE = 12;
/** Distances from the stock's edge. */
const TEXT_OFFSET = CAPTION_MARGIN / 2;
const BRACKET_OFFSET = 4;
const LETTER_OFFSET = 14;
const BRACKET_GAP = 1.5;
const ARROW_LENGTH = 16;
const ARROW_HEAD_SIZE = 3;
const ARROW_TEXT_GAP = 6;

type CaptionSide = 'right' | 'bottom';

interface Captions {
  lines: Line[];
  texts: DiagramText[];
}

/** Sizes stand above and left of the stock. Strip letters and grain share the other two sides. */
export function buildCaptions(
  source: LayoutSource,
  projection: Projection,
  format: LengthFormat,
  largestFontSize: number,
): Captions {
  const fontSize = Math.min(largestFontSize, MAX_FONT_SIZE);
  const steps = buildCutSteps(source);
  const firstSplit = steps.find(step => step.kind !== 'trim');
  const areStripsHorizontal = firstSplit && (firstSplit.edge === 'top') !== projection.isTurned;
  const [letterSide, grainSide]: CaptionSide[] = areStripsHorizontal
    ? ['right', 'bottom']
    : ['bottom', 'right'];
  const letters = buildStripLetters(listStrips(steps), projection, letterSide, fontSize);
  const grain = buildGrainArrow(source, projection, grainSide, fontSize);
  return {
    lines: [...letters.lines, ...grain.lines],
    texts: [...buildSizes(source, projection, format, fontSize), ...letters.texts, ...grain.texts],
  };
}

function buildSizes(
  { stock }: LayoutSource,
  projection: Projection,
  format: LengthFormat,
  fontSize: number,
): DiagramText[] {
  const centre = getCentre(projection.stock);
  const above = { x: centre.x, y: projection.stock.y - TEXT_OFFSET };
  const left = { x: projection.stock.x - TEXT_OFFSET, y: centre.y };
  const length = formatLength(stock.lengthMm, format);
  if (stock.widthMm === null) return [createCaption(length, above, fontSize, false)];
  const width = formatLength(stock.widthMm, format);
  // The steps name edges as they lie before the turn.
  const [aboveText, leftText] = projection.isTurned
    ? [width, `${length} · top edge`]
    : [length, width];
  return [
    createCaption(aboveText, above, fontSize, false),
    createCaption(leftText, left, fontSize, true),
  ];
}

function listStrips(steps: CutStep[]): Workpiece[] {
  return steps
    .filter(step => step.source.stripLetter === null)
    .flatMap(step => [step.gives, step.leaves])
    .filter(outcome => outcome?.kind === 'workpiece');
}

/** A letter is omitted where it would touch the previous one. */
function buildStripLetters(
  strips: Workpiece[],
  projection: Projection,
  side: CaptionSide,
  fontSize: number,
): Captions {
  const captions: Captions = { lines: [], texts: [] };
  let previousMiddle = Infinity;
  for (const { stripLetter, rectangle } of strips) {
    const { x, y, width, height } = projectRectangle(projection, rectangle);
    const [start, end] = side === 'right' ? [y, y + height] : [x, x + width];
    const middle = (start + end) / 2;
    const letter = stripLetter ?? '';
    const pitch = side === 'right' ? fontSize : estimateTextWidth(`${letter} `, fontSize);
    if (Math.abs(middle - previousMiddle) < pitch) continue;
    previousMiddle = middle;
    const gap = Math.min(BRACKET_GAP, (end - start) / 4);
    captions.lines.push({
      start: getMarginPoint(projection.stock, side, start + gap, BRACKET_OFFSET),
      end: getMarginPoint(projection.stock, side, end - gap, BRACKET_OFFSET),
    });
    const centre = getMarginPoint(projection.stock, side, middle, LETTER_OFFSET);
    captions.texts.push({ ...createCaption(letter, centre, fontSize, false), isBold: true });
  }
  return captions;
}

function buildGrainArrow(
  { stock }: LayoutSource,
  projection: Projection,
  side: CaptionSide,
  fontSize: number,
): Captions {
  if (stock.grain === 'none' || stock.widthMm === null) return { lines: [], texts: [] };
  const centre = getCentre(projection.stock);
  const middle = side === 'right' ? centre.y : centre.x;
  const halfWidth = (estimateTextWidth('Grain', fontSize) + ARROW_TEXT_GAP) / 2;
  const textCentre = getMarginPoint(projection.stock, side, middle + ARROW_LENGTH / 2, TEXT_OFFSET);
  const arrowCentre = getMarginPoint(projection.stock, side, middle - halfWidth, TEXT_OFFSET);
  const isHorizontal = (stock.grain === 'length') !== projection.isTurned;
  return {
    lines: buildDoubleArrow(arrowCentre, isHorizontal),
    texts: [createCaption('Grain', textCentre, fontSize, side === 'right')],
  };
}

function buildDoubleArrow(centre: Point, isHorizontal: boolean): Line[] {
  function getPoint(along: number, across: number): Point {
    return isHorizontal
      ? { x: centre.x + along, y: centre.y + across }
      : { x: centre.x + across, y: centre.y + along };
  }
  const tip = ARROW_LENGTH / 2;
  const heads = [-1, 1].flatMap(direction =>
    [-ARROW_HEAD_SIZE, ARROW_HEAD_SIZE].map(across => ({
      start: getPoint(direction * tip, 0),
      end: getPoint(direction * (tip - ARROW_HEAD_SIZE), across),
    })),
  );
  return [{ start: getPoint(-tip, 0), end: getPoint(tip, 0) }, ...heads];
}

/** The point at coordinate `along` that lies `offset` outside `side` of the stock. */
function getMarginPoint(stock: Rectangle, side: CaptionSide, along: number, offset: number): Point {
  return side === 'right'
    ? { x: stock.x + stock.width + offset, y: along }
    : { x: along, y: stock.y + stock.height + offset };
}

function createCaption(
  text: string,
  centre: Point,
  fontSize: number,
  isVertical: boolean,
): DiagramText {
  const baseline = (CAP_HEIGHT / 2) * fontSize;
  const x = centre.x + (isVertical ? baseline : 0);
  const y = centre.y + (isVertical ? 0 : baseline);
  return { text, x, y, fontSize, isBold: false, isVertical, surface: 'page' };
}
