import type { Rectangle } from '../../../types';
import type { ExportTask } from '../exportTask';
import type { Canvas } from './Canvas';
import type { PdfFile } from './PdfFile';
import { COLORS, getLineHeight, TEXT, type Span } from './styles';
import { truncateSpan, wrapSpans, type Typefaces } from './textLayout';

const MARGIN = 36;
const FOOTER_HEIGHT = 18;
const SECTION_GAP = 24;

/** Places content down the pages of a document. */
export class PageFlow {
  /** The area of each page inside the margins and above the footer. */
  readonly frame: Rectangle;
  readonly typefaces: Typefaces;
  canvas: Canvas;
  /** The top of the free space on the current page. */
  y = MARGIN;
  /** Heads each page onto which the current section overflows. */
  sectionTitle = '';

  constructor(
    private readonly file: PdfFile,
    readonly task: ExportTask,
  ) {
    this.frame = {
      x: MARGIN,
      y: MARGIN,
      width: file.pageSize.width - 2 * MARGIN,
      height: file.pageSize.height - 2 * MARGIN - FOOTER_HEIGHT,
    };
    this.typefaces = file.typefaces;
    this.canvas = file.addPage();
  }

  getFreeHeight(): number {
    return this.frame.y + this.frame.height - this.y;
  }

  /** Starts a section below the previous one if `minHeight` is free, or else on a new page. */
  startSection(title: string, minHeight: number): void {
    this.sectionTitle = title;
    this.y += SECTION_GAP;
    if (minHeight > this.getFreeHeight()) this.startPage();
  }

  private startPage(): void {
    this.canvas = this.file.addPage();
    this.y = this.frame.y;
  }

  /** Moves to the next page of the current section, unless `height` fits on this one. */
  reserveHeight(height: number): void {
    if (height <= this.getFreeHeight()) return;
    this.startPage();
    this.addParagraph([
      { text: this.sectionTitle, style: TEXT.subheading },
      { text: '  continued', style: TEXT.secondary },
    ]);
    this.y += 8;
  }

  /** Adds wrapped text. The first span's style sets the line height. */
  addParagraph(spans: Span[], { align }: { align?: 'right' } = {}): void {
    const { x, width } = this.frame;
    const lines = wrapSpans(this.typefaces, spans, width);
    const { style } = spans[0];
    this.reserveHeight(lines.length * getLineHeight(style));
    for (const line of lines) {
      this.canvas.drawText(line, align ? x + width : x, this.y + style.size, { align });
      this.y += getLineHeight(style);
    }
  }

  /** Adds a heading, on a page that has `minHeight` for it and the first rows under it. */
  addHeading(text: string, minHeight = 80): void {
    this.y += 14;
    this.reserveHeight(minHeight);
    this.addParagraph([{ text, style: TEXT.subheading }]);
    this.y += 2;
  }

  /** Numbers the pages, so it must be called after the last one is added. */
  async addFooters(projectName: string): Promise<void> {
    const { x, y, width, height } = this.frame;
    const { pages } = this.file;
    const baseline = y + height + FOOTER_HEIGHT;
    const brand = { text: 'Ripwise  ', style: { ...TEXT.captionStrong, color: COLORS.primary } };
    const name = truncateSpan(
      this.typefaces,
      { text: projectName, style: TEXT.caption },
      width * 0.7,
    );
    for (const [index, canvas] of pages.entries()) {
      await this.task.yieldIfDue();
      const pageNumber = { text: `Page ${index + 1} of ${pages.length}`, style: TEXT.caption };
      canvas.drawText([brand, name], x, baseline);
      canvas.drawText([pageNumber], x + width, baseline, { align: 'right' });
    }
  }
}
