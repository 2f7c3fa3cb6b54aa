import { createTestServices } from '../../tests/support';
import { getDefaultSettings, readSettings } from './settings';

const { locale } = createTestServices();

function readStoredText(text: string | null) {
  return readSettings({ getItem: async () => text, setItem: async () => {} }, locale);
}

it.each([
  ['nothing', null],
  ['text that is not JSON', '{"theme":'],
  ['an unknown value', '{"theme":"sepia"}'],
])('gives the defaults when storage holds %s', async (_name, text) => {
  expect(await readStoredText(text)).toEqual(getDefaultSettings(locale));
});

it('gives the default for a setting that is not stored', async () => {
  expect(await readStoredText('{"theme":"dark"}')).toEqual({
    ...getDefaultSettings(locale),
    theme: 'dark',
  });
});
