import { getStockNoun } from '../../utils/jobs';
import type { ReportLayout } from '../../utils/report';
import { useOverlay, type MenuOption } from '../components';
import { formatCopyName } from './wording';

/** A menu renders all of its options, and a layout can have thousands of copies. */
const PAGE_SIZE = 30;

interface CopyPickerOptions {
  selectedCopyIndex?: number;
  describeCopy: (copyIndex: number) => string | undefined;
}

type Choice = number | 'earlier' | 'later';

/** Returns a function that asks for one copy of a layout. It resolves with null when dismissed. */
export function useCopyPicker(
  reportLayout: ReportLayout,
): (options: CopyPickerOptions) => Promise<number | null> {
  const { showMenu } = useOverlay();
  const { repeatCount } = reportLayout.layout;
  const noun = getStockNoun(reportLayout.stock);

  async function showPage(pageIndex: number, picker: CopyPickerOptions): Promise<number | null> {
    const start = pageIndex * PAGE_SIZE;
    const end = Math.min(start + PAGE_SIZE, repeatCount);
    const options: MenuOption<Choice>[] = Array.from({ length: end - start }, (_, offset) => ({
      value: start + offset,
      label: formatCopyName(reportLayout, start + offset),
      description: picker.describeCopy(start + offset),
    }));
    if (start > 0) options.unshift({ value: 'earlier', label: `Earlier ${noun}s…` });
    if (end < repeatCount) options.push({ value: 'later', label: `Later ${noun}s…` });
    const choice = await showMenu<Choice>({
      title: `Which ${noun}?`,
      options,
      selectedValue: picker.selectedCopyIndex,
    });
    if (choice === 'earlier') return showPage(pageIndex - 1, picker);
    if (choice === 'later') return showPage(pageIndex + 1, picker);
    return choice;
  }

  return picker => showPage(Math.floor((picker.selectedCopyIndex ?? 0) / PAGE_SIZE), picker);
}
