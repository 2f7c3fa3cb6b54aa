/** `Today`, `Yesterday`, `4 Jan`, or with the year when it is not that of `now`. */
export function formatRecentDate(isoDate: string, now: Date, languageTag: string): string {
  const date = new Date(isoDate);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(languageTag, { day: 'numeric', month: 'short', year });
}
