import type { Rectangle } from '../../../types';
import { groupBy } from '../../../utils/collections';
import type { Diagram } from '../../../utils/diagram';
import { BAND_COLOR } from '../../../utils/diagram/partFills';
import type { Canvas } from './Canvas';
import { COLORS } from './styles';

/** `frame` has the size that `diagram` was built for. */
export function drawDiagram(canvas: Canvas, diagram: Diagram, frame: Rectangle): void {
  canvas.drawInFrame(frame, () => {
    canvas.drawRectangle(diagram.stock, { fill: COLORS.sheet });
    canvas.drawRectangles(diagram.trims, { fill: COLORS.rule });
    canvas.drawLines(diagram.hatchLines, COLORS.hatch, 0.5);
    for (const [fill, parts] of groupBy(diagram.parts, part => part.fill)) {
      canvas.drawRectangles(parts, { fill });
    }
    canvas.drawRectangles(diagram.bands, { fill: BAND_COLOR });
    canvas.drawRectangles(diagram.kerfs, { fill: COLORS.kerf });
    canvas.drawRectangle(diagram.stock, { stroke: COLORS.kerf, strokeWidth: 0.75 });
    canvas.drawLines(diagram.captionLines, COLORS.textSecondary, 0.75);
    for (const { text, x, y, fontSize, isBold, isVertical, surface } of diagram.texts) {
      const style = {
        weight: isBold ? 'semiBold' : 'regular',
        size: fontSize,
        color: surface === 'page' && !isBold ? COLORS.textSecondary : COLORS.text,
      } as const;
      canvas.drawText([{ text, style }], x, y, { align: 'centre', isVertical });
    }
  });
}
