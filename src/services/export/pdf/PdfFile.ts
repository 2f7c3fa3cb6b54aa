import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { PDFDocument, PDFName, PDFRef, PrintScaling } from 'pdf-lib';
import type { ExportTask } from '../exportTask';
import { PAPER_SIZES, type PaperName } from '../paperSizes';
import { Canvas } from './Canvas';
import { PDF_TEMPLATE } from './template';
import type { Typefaces } from './textLayout';
import { Typeface } from './Typeface';

export interface PdfOptions {
  paperName: PaperName;
  date: Date;
  task: ExportTask;
}

/** The share of the progress at which all pages are drawn, and compression begins. */
export const DRAWN_FRACTION = 0.6;
const COMPRESSED_FRACTION = 0.9;

/** A PDF under construction, with the app's two fonts embedded. */
export class PdfFile {
  readonly pages: Canvas[] = [];
  readonly pageSize: { width: number; height: number };
  readonly typefaces: Typefaces = {
    regular: new Typeface(PDF_TEMPLATE.fonts.regular),
    semiBold: new Typeface(PDF_TEMPLATE.fonts.semiBold),
  };

  private constructor(
    private readonly document: PDFDocument,
    private readonly options: PdfOptions,
  ) {
    this.pageSize = PAPER_SIZES[options.paperName];
  }

  static async create(title: string, options: PdfOptions): Promise<PdfFile> {
    await options.task.yieldIfDue();
    const bytes = fromBase64(PDF_TEMPLATE.base64);
    await options.task.yieldNow();
    const document = await PDFDocument.load(bytes, { updateMetadata: false });
    document.setTitle(title);
    document.setCreator('Ripwise');
    document.setCreationDate(options.date);
    return new PdfFile(document, options);
  }

  addPage(): Canvas {
    const canvas = new Canvas(this.typefaces, this.pageSize.height);
    this.pages.push(canvas);
    return canvas;
  }

  /** Asks the viewer's print dialog to default to actual size. */
  disablePrintScaling(): void {
    this.document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  }

  async saveAsBase64(): Promise<string> {
    const { document, pages, pageSize } = this;
    for (const [index, canvas] of pages.entries()) {
      const share = (COMPRESSED_FRACTION - DRAWN_FRACTION) * (index / pages.length);
      await this.options.task.yieldIfDue(DRAWN_FRACTION + share);
      const { node } = document.addPage([pageSize.width, pageSize.height]);
      for (const [weight, { objectNumber }] of Object.entries(PDF_TEMPLATE.fonts)) {
        node.setFontDictionary(PDFName.of(weight), PDFRef.of(objectNumber));
      }
      for (const content of canvas.listStreams()) {
        await this.options.task.yieldIfDue();
        node.addContentStream(document.context.register(document.context.flateStream(content)));
      }
    }
    await this.options.task.yieldIfDue(COMPRESSED_FRACTION);
    const bytes = await document.save({ useObjectStreams: false });
    await this.options.task.yieldIfDue();
    return toBase64(bytes);
  }
}
