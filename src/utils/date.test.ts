import { formatRecentDate } from './date';

const NOW = new Date(2026, 2, 1, 0, 30);

it.each([
  ['the same day', new Date(2026, 2, 1, 0, 5), 'Today'],
  ['the day before, in another month', new Date(2026, 1, 28, 23, 50), 'Yesterday'],
  ['an earlier day of the year', new Date(2026, 0, 4), '4 Jan'],
  ['a day of another year', new Date(2025, 11, 28), '28 Dec 2025'],
])('formats %s', (_, date, expected) => {
  expect(formatRecentDate(date.toISOString(), NOW, 'en-GB')).toBe(expected);
});
