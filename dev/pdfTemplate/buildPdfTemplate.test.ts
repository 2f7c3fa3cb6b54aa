import { PDF_TEMPLATE } from '../../src/services/export/pdf/template';
import { buildPdfTemplate } from './buildPdfTemplate';

it('matches the committed template, which `npm run pdf-template` writes', async () => {
  expect(await buildPdfTemplate()).toEqual(PDF_TEMPLATE);
});
