import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { summarizeImport } from '../../../bench/import/summarizeImport';

const FIXTURE_DIRECTORY = join(__dirname, '../../../tests/fixtures/import');
const expectedByFileName = JSON.parse(
  readFileSync(join(FIXTURE_DIRECTORY, 'expected.json'), 'utf8'),
);

describe('the proposed mapping', () => {
  it.each(Object.keys(expectedByFileName))('reads %s as expected', fileName => {
    const { units, error, parts, invalidLineNumbers } = expectedByFileName[fileName];

    const summary = summarizeImport(readFileSync(join(FIXTURE_DIRECTORY, fileName)), units);

    expect(summary).toMatchObject(error ? { error } : { parts, invalidLineNumbers });
  });
});
