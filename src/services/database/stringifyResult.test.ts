import { buildProjectInput } from '../../../tests/support/builders/records';
import { buildSolvedResult } from '../../../tests/support/builders/solved';
import { TimeSlicer } from '../TimeSlicer';
import { stringifyResult } from './stringifyResult';

it.each([
  [
    'several layouts',
    [
      { lengthMm: 2000, widthMm: 1000 },
      { lengthMm: 1900, widthMm: 900 },
    ],
  ],
  ['no layout', [{ lengthMm: 9000 }]],
  ['no plan', []],
])('gives JSON that parses to a result with %s', async (_name, parts) => {
  const result = buildSolvedResult(buildProjectInput({ parts }));
  expect(JSON.parse(await stringifyResult(result, new TimeSlicer()))).toEqual(result);
});
