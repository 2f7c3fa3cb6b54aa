import { MAX_NAME_LENGTH } from './limits';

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
    // The cut must not leave half of a surrogate pair.
    const stem = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, '');
    if (!existingNames.has(stem + suffix)) {
      return stem + suffix;
    }
  }
}

/** `A`, `A and B`, `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatList(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}
