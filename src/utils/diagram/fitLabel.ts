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

export interface Label {
  tier: LabelVariant['tier'];
  /** Encloses `texts`. */
  bounds: Rectangle;
  texts: DiagramText[];
}

interface LabelStyle {
  fontSize: number;
  isVertical: boolean;
  surface: DiagramText['surface'];
}

/**
 * Centres the first of `variants` that fits in `box`. Horizontal text is preferred to vertical
 * text, and then a large font to a small one. Null if none fits.
 */
export function fitLabel(
  box: Rectangle,
  variants: LabelVariant[],
  fontSizes: number[],
  surface: DiagramText['surface'],
): Label | null {
  for (const { tier, arrangements } of variants) {
    for (const isVertical of [false, true]) {
      // A turned number can be misread: 6 as 9.
      if (isVertical && tier === 'number') continue;
      const space = isVertical ? swapSides(box) : box;
      for (const fontSize of fontSizes) {
        const lines = arrangements.find(candidate => fitsIn(space, candidate, fontSize));
        if (lines) return { tier, ...placeLines(box, lines, { fontSize, isVertical, surface }) };
      }
    }
  }
  return null;
}

/** A cheap test that rules out most parts of a crowded sheet. */
export function canHoldText(box: Size, fontSizes: number[]): boolean {
  return Math.min(box.width, box.height) >= fontSizes[fontSizes.length - 1];
}

function fitsIn(space: Size, lines: TextRun[][], fontSize: number): boolean {
  const { width, height } = measureLines(lines, fontSize);
  return width <= space.width && height <= space.height;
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
