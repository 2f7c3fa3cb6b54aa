import { buildSolvedReport } from '../../../tests/support/builders/solved';
import type { Layout } from '../../types';
import type { Report } from '../../utils/report';
import {
  findExportProblem,
  MAX_CUT_COUNT,
  MAX_LABEL_COUNT,
  MAX_LAYOUT_COUNT,
} from './exportLimits';

const report = buildSolvedReport();
const [reportLayout] = report.layouts;

function changeLayout(changes: Partial<Layout>): Report {
  return {
    ...report,
    layouts: [{ ...reportLayout, layout: { ...reportLayout.layout, ...changes } }],
  };
}

describe('findExportProblem', () => {
  it('accepts labels up to the limit', () => {
    expect(findExportProblem(changeLayout({ repeatCount: MAX_LABEL_COUNT }), 'labels')).toBeNull();
  });

  it('refuses labels past the limit, with both numbers', () => {
    const largeReport = changeLayout({ repeatCount: MAX_LABEL_COUNT + 1 });
    expect(findExportProblem(largeReport, 'labels')).toMatch(/10,001 labels.* 10,000/);
  });

  it('refuses labels when no part is placed', () => {
    expect(findExportProblem({ ...report, layouts: [] }, 'labels')).toContain('no labels');
  });

  it('refuses a PDF with too many cuts, and offers CSV', () => {
    const cuts = Array(MAX_CUT_COUNT + 1).fill(reportLayout.layout.cuts[0]);
    expect(findExportProblem(changeLayout({ cuts }), 'pdf')).toMatch(/20,001 cuts.*CSV/);
  });

  it.each(['pdf', 'text'] as const)('refuses %s with too many layouts', kind => {
    const layouts = Array(MAX_LAYOUT_COUNT + 1).fill(reportLayout);
    expect(findExportProblem({ ...report, layouts }, kind)).toContain('1,001 layouts');
  });

  it('counts the cuts of a repeated layout once', () => {
    expect(findExportProblem(changeLayout({ repeatCount: MAX_CUT_COUNT }), 'pdf')).toBeNull();
  });
});
