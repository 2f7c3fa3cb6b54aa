import { Buffer } from 'node:buffer';
import { createExportFile, type ExportRequest } from '../../src/services/export/createExportFile';
import type { SharedFile } from '../../src/services/types';
import type { Report } from '../../src/utils/report';
import { MILLIMETRE_FORMAT } from './builders/records';
import { createTestServices } from './createTestServices';
import { readPdfPages } from './readPdfPages';

export function exportReport(
  report: Report,
  request: ExportRequest,
  services = createTestServices(),
): Promise<SharedFile> {
  const format = { ...MILLIMETRE_FORMAT, units: report.project.units };
  const control = { reportProgress() {}, isStopRequested: () => false };
  return createExportFile(request, { report, format }, services, control);
}

/** Returns the text of each page of an export. A text file is one page. */
export async function exportPages(report: Report, request: ExportRequest): Promise<string[]> {
  const { content, encoding } = await exportReport(report, request);
  return encoding === 'base64' ? readPdfPages(Buffer.from(content, 'base64')) : [content];
}
