import { METRIC_LOCALE } from '../../tests/support/builders/records';
import { getDefaultSettings, readSettings } from './settings';

function readStoredText(text: string | null) {
  return readSettings({ getItem: async () => text, setItem: async () => {} }, METRIC_LOCALE);
}

it.each([
  ['nothing', null],
  ['text that is not JSON', '{"theme":'],
  ['an unknown value', '{"theme":"sepia"}'],
  ['a size with a missing length', '{"minimumOffcutSize":{"lengthMm":100}}'],
  ['null for a size', '{"minimumOffcutSize":null}'],
])('gives the defaults when storage holds %s', async (_name, text) => {
  expect(await readStoredText(text)).toEqual(getDefaultSettings(METRIC_LOCALE));
});

it('gives the default for a setting that is not stored', async () => {
  expect(await readStoredText('{"theme":"dark"}')).toEqual({
    ...getDefaultSettings(METRIC_LOCALE),
    theme: 'dark',
  });
});
