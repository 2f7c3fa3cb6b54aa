import type { Report, ReportLayout } from './types';

/** Says where the replacement in a recut layout is cut from. Returns null for any other layout. */
export function describeRecutSource({ recut, job }: ReportLayout, report: Report): string | null {
  if (recut === null) {
    return null;
  }
  const { source } = recut;
  const noun = job.kind === 'sheet' ? 'sheet' : 'length';
  if (source.kind === 'new-stock') {
    return `From a new ${noun}`;
  }
  if (source.kind === 'rack-offcut') {
    return 'From an offcut on your rack';
  }
  const parent = report.layouts.find(layout => layout.id === source.layoutId)!;
  const copy = parent.layout.repeatCount > 1 ? `, ${noun} ${source.copyIndex + 1}` : '';
  return `From an offcut of Layout ${parent.layoutNumber}${copy}`;
}
