import { sumBy } from '../../../utils/collections';
import type { ExportSource } from '../wording';
import { addLayout } from './addLayout';
import { addPartsList } from './addPartsList';
import { addSummary } from './addSummary';
import { PageFlow } from './PageFlow';
import { DRAWN_FRACTION, PdfFile, type PdfOptions } from './PdfFile';

const FONTS_LOADED_FRACTION = 0.1;

/** Returns the summary, the parts list and every layout as a base64 PDF. */
export async function buildPlanPdf(source: ExportSource, options: PdfOptions): Promise<string> {
  const { project, parts, layouts } = source.report;
  const { task } = options;
  const file = await PdfFile.create(`${project.name}: cutting plan`, options);
  const flow = new PageFlow(file, task);

  const totalRowCount = parts.length + sumBy(layouts, ({ layout }) => layout.cuts.length);
  let rowCount = 0;
  function advanceProgress(addedRowCount: number): Promise<void> {
    rowCount += addedRowCount;
    const share = (DRAWN_FRACTION - FONTS_LOADED_FRACTION) * (rowCount / totalRowCount);
    return task.yieldIfDue(FONTS_LOADED_FRACTION + share);
  }

  await task.yieldIfDue(FONTS_LOADED_FRACTION);
  await addSummary(flow, source, options.date);
  await addPartsList(flow, source);
  await advanceProgress(parts.length);
  for (const [index, layout] of layouts.entries()) {
    const previousLayout = layouts[index - 1];
    const canSharePage = layout.job.kind === 'linear' && previousLayout?.job.kind !== 'sheet';
    await addLayout(flow, layout, source, canSharePage);
    await advanceProgress(layout.layout.cuts.length);
  }
  await flow.addFooters(project.name);
  return file.saveAsBase64();
}
