import type { RestoreSummary } from '../../services/backup/planRestore';
import { formatCount, formatList } from '../../utils/text';

function describeCount(count: number, singularRest: string, pluralRest: string): string[] {
  return count > 0 ? [formatCount(count, singularRest, pluralRest)] : [];
}

/** Words the outcome of a restore for its dialog. */
export function describeRestore(summary: RestoreSummary): { title: string; message: string } {
  const additions = [
    ...describeCount(summary.addedProjectCount, 'project', 'projects'),
    ...describeCount(summary.addedMaterialCount, 'material', 'materials'),
    ...describeCount(summary.addedBandTypeCount, 'band type', 'band types'),
    ...describeCount(summary.addedOffcutCount, 'offcut', 'offcuts'),
  ];
  const hasAdditions = additions.length > 0;
  const sentences = [
    hasAdditions ? `Added ${formatList(additions)}.` : 'This backup has nothing new to add.',
    ...describeCount(
      summary.copiedProjectCount,
      'project differs from yours, so it came in as a copy marked “restored”.',
      'projects differ from yours, so they came in as copies marked “restored”.',
    ),
    ...describeCount(
      summary.skippedProjectCount,
      'project was already here.',
      'projects were already here.',
    ),
    ...describeCount(
      summary.omittedOffcutCount,
      'offcut was left out, because it has been used or deleted, or the piece it came from is still on your rack.',
      'offcuts were left out, because they have been used or deleted, or the piece they came from is still on your rack.',
    ),
    ...describeCount(
      summary.differingMaterialCount,
      'material or band type differs from yours. Yours was kept.',
      'materials or band types differ from yours. Yours were kept.',
    ),
  ];
  return {
    title: hasAdditions ? 'Backup restored' : 'Nothing to restore',
    message: sentences.join('\n\n'),
  };
}
