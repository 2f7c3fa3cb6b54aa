import type { Rectangle } from '../../types';
import { getCentre } from './geometry';
import type { LabelVariant, TextRun } from './labelVariants';
import { swapSides } from './projection';
import { CAP_HEIGHT } from './textMetrics';
import type { DiagramText, Size } from './types';

const LINE_PITCH_EM = 1.25;
const RUN_GAP_EM = 0.4;
/** The clear space at each end of a line. */
const END_PADDING_EM = 0.2;
/** Added to that for words, so that the labels of neighbouring parts do not read as one line. */
const WORD_PADDING_EM = 0.2;
/** The clear space above and below a label of several lines, where a smaller font allows it. */
const STACK_PADDING_EM = 0.2;
/** Text turns vertical only for a font that is larger by more than this factor. */
const MIN_GAIN_TO_TURN = 1.3;

export interface Label {
  tier: LabelVariant['tier'];
  /** Encloses `texts`. */
  bounds: Rectangle;
  texts: DiagramText[];
}

interface LabelFit {
  lines: TextRun[][];
  fontSize: number;
}

interface LabelStyle {
  fontSize: number;
  isVertical: boolean;
  surface: DiagramText['surface'];
}

/** Centres the first of `variants` that fits in `box`, in the largest font. Null if none fits. */
export function fitLabel(
  box: Rectangle,
  variants: LabelVariant[],
  fontSizes: number[],
  surface: DiagramText['surface'],
): Label | null {
  for (const variant of variants) {
    const horizontal = findLargestFit(box, variant, fontSizes);
    // A turned number can be misread: 6 as 9.
    const vertical =
      variant.tier === 'number' ? null : findLargestFit(swapSides(box), variant, fontSizes);
    const isVertical = (vertical?.fontSize ?? 0) > (horizontal?.fontSize ?? 0) * MIN_GAIN_TO_TURN;
    const fit = isVertical ? vertical : horizontal;
    if (fit) {
      const style = { fontSize: fit.fontSize, isVertical, surface };
      return { tier: variant.tier, ...placeLines(box, fit.lines, style) };
    }
  }
  return null;
}

/** A cheap test that rules out most parts of a crowded sheet. */
export function canHoldText(box: Size, fontSizes: number[]): boolean {
  return Math.min(box.width, box.height) >= fontSizes[fontSizes.length - 1];
}

function findLargestFit(
  space: Size,
  { tier, arrangements }: LabelVariant,
  fontSizes: number[],
): LabelFit | null {
  const paddingEm = tier === 'number' ? 0 : WORD_PADDING_EM;
  let best: LabelFit | null = null;
  for (const lines of arrangements) {
    const { width, height } = measureLines(lines, 1);
    const limit = Math.min(space.width / (width + 2 * paddingEm), space.height / height);
    const fittingSizes = fontSizes.filter(size => size <= limit);
    const paddedHeight = height + (lines.length > 1 ? 2 * STACK_PADDING_EM : 0);
    const paddedSize = fittingSizes.find(size => size * paddedHeight <= space.height);
    const fontSize = paddedSize ?? fittingSizes[fittingSizes.length - 1] ?? 0;
    if (fontSize > (best?.fontSize ?? 0)) best = { lines, fontSize };
  }
  return best;
}

function measureLines(lines: TextRun[][], fontSize: number): Size {
  return {
    width: (Math.max(...lines.map(measureLineEm)) + 2 * END_PADDING_EM) * fontSize,
    height: lines.length * LINE_PITCH_EM * fontSize,
  };
}

function measureLineEm(runs: TextRun[]): number {
  return runs.reduce((sum, run) => sum + run.widthEm, (runs.length - 1) * RUN_GAP_EM);
}

function placeLines(box: Rectangle, lines: TextRun[][], style: LabelStyle): Omit<Label, 'tier'> {
  const { fontSize, isVertical } = style;
  const centre = getCentre(box);
  const texts: DiagramText[] = [];
  lines.forEach((runs, lineIndex) => {
    const lineOffsetEm = (lineIndex - (lines.length - 1) / 2) * LINE_PITCH_EM;
    const baseline = (lineOffsetEm + CAP_HEIGHT / 2) * fontSize;
    let runStartEm = -measureLineEm(runs) / 2;
    for (const { text, isBold, widthEm } of runs) {
      const advance = (runStartEm + widthEm / 2) * fontSize;
      const x = centre.x + (isVertical ? baseline : advance);
      const y = centre.y + (isVertical ? -advance : baseline);
      texts.push({ text, isBold, x, y, ...style });
      runStartEm += widthEm + RUN_GAP_EM;
    }
  });
  const size = measureLines(lines, fontSize);
  const { width, height } = isVertical ? swapSides(size) : size;
  return { texts, bounds: { x: centre.x - width / 2, y: centre.y - height / 2, width, height } };
}
