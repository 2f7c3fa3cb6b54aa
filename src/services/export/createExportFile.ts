import { createFileName } from '../../utils/text';
import type { Services, SharedFile } from '../types';
import { buildCutListCsv } from './csv';
import { ExportTask, type ExportControl } from './exportTask';
import type { LabelSheet } from './labels/labelSheets';
import { getPaperName } from './paperSizes';
import { buildJobText } from './text/buildJobText';
import { buildShoppingListText } from './text/buildShoppingListText';
import type { ExportSource } from './wording';

export type ExportRequest =
  { kind: 'pdf' | 'csv' | 'text' | 'shopping-list' } | { kind: 'labels'; sheet: LabelSheet };

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', encoding: 'base64' },
  csv: { mimeType: 'text/csv', encoding: 'utf8' },
  txt: { mimeType: 'text/plain', encoding: 'utf8' },
} as const;

/** Rejects with `ExportCancelledError` once `control` requests a stop. */
export async function createExportFile(
  request: ExportRequest,
  source: ExportSource,
  services: Pick<Services, 'locale' | 'getCurrentDate'>,
  control: ExportControl,
): Promise<SharedFile> {
  function toFile(suffix: string, extension: keyof typeof FILE_TYPES, content: string): SharedFile {
    const fileName = createFileName(source.report.project.name, suffix, extension);
    return { fileName, content, ...FILE_TYPES[extension] };
  }

  const task = new ExportTask(control);
  const pdfOptions = { task, date: services.getCurrentDate() };
  await task.yieldNow();

  // The PDF builders are imported on demand, which keeps pdf-lib and the fonts out of start-up.
  switch (request.kind) {
    case 'pdf': {
      const { buildPlanPdf } = await import('./pdf/buildPlanPdf');
      const paperName = getPaperName(services.locale);
      return toFile(
        'cutting plan',
        'pdf',
        await buildPlanPdf(source, { ...pdfOptions, paperName }),
      );
    }
    case 'labels': {
      const { buildLabelsPdf } = await import('./labels/buildLabelsPdf');
      return toFile('labels', 'pdf', await buildLabelsPdf(source, request.sheet, pdfOptions));
    }
    case 'csv':
      return toFile('cut list', 'csv', await buildCutListCsv(source.report, source.format, task));
    case 'text':
      return toFile('cutting plan', 'txt', await buildJobText(source, task));
    case 'shopping-list':
      return toFile('shopping list', 'txt', buildShoppingListText(source));
  }
}
