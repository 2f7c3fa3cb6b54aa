import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, PDFName, PrintScaling } from 'pdf-lib';
import type { FontWeight, Services } from '../../types';
import type { ExportTask } from '../exportTask';
import { PAPER_SIZES, type PaperName } from '../paperSizes';
import { Canvas } from './Canvas';
import type { Typefaces } from './textLayout';
import { Typeface } from './Typeface';

export interface PdfOptions {
  paperName: PaperName;
  date: Date;
  loadFont: Services['loadFont'];
  task: ExportTask;
}

/** The share of the progress at which all pages are drawn, and compression begins. */
export const DRAWN_FRACTION = 0.6;
const COMPRESSED_FRACTION = 0.9;

/** A PDF under construction, with the app's two fonts embedded. */
export class PdfFile {
  readonly pages: Canvas[] = [];
  readonly pageSize: { width: number; height: number };

  private constructor(
    private readonly document: PDFDocument,
    readonly typefaces: Typefaces,
    private readonly options: PdfOptions,
  ) {
    this.pageSize = PAPER_SIZES[options.paperName];
  }

  static async create(title: string, options: PdfOptions): Promise<PdfFile> {
    const document = await PDFDocument.create({ updateMetadata: false });
    document.registerFontkit(fontkit);
    document.setTitle(title);
    document.setCreator('Ripwise');
    document.setCreationDate(options.date);

    async function embedTypeface(weight: FontWeight): Promise<Typeface> {
      await options.task.yieldIfDue();
      const font = await document.embedFont(await options.loadFont(weight), { subset: true });
      await options.task.yieldIfDue();
      return new Typeface(font);
    }

    const regular = await embedTypeface('regular');
    const semiBold = await embedTypeface('semiBold');
    return new PdfFile(document, { regular, semiBold }, options);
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
      for (const [weight, { font }] of Object.entries(this.typefaces)) {
        node.setFontDictionary(PDFName.of(weight), font.ref);
      }
      const stream = document.context.flateStream(canvas.getContent());
      node.addContentStream(document.context.register(stream));
    }
    await this.options.task.yieldIfDue(COMPRESSED_FRACTION);
    return document.saveAsBase64({ useObjectStreams: false });
  }
}
