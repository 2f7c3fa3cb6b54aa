import { MAX_NAME_LENGTH } from './limits';
import { truncateText } from './text';

interface Named {
  name: string;
}

export function sortByName<Item extends Named>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns the first of `Name (label)`, `Name (label 2)` and so on that no record has. */
export function createCopyName(name: string, label: string, existingRecords: Named[]): string {
  const existingNames = new Set(existingRecords.map(record => record.name));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ` (${label})` : ` (${label} ${copyNumber})`;
    const stem = truncateText(name, MAX_NAME_LENGTH - suffix.length);
    if (!existingNames.has(stem + suffix)) {
      return stem + suffix;
    }
  }
}
